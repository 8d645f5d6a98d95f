import type { KeyValueStore } from "../../src/core/platform/KeyValueStore";

export class InMemoryKeyValueStore implements KeyValueStore {
  constructor(readonly entries: Record<string, string> = {}) {}

  async getItem(key: string): Promise<string | null> {
    return this.entries[key] ?? null;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    Object.assign(this.entries, entries);
  }
}
