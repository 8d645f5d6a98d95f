export interface KeyValueStore {
  /** Resolves to null if `key` has no value. */
  getItem(key: string): Promise<string | null>;
  /** Writes all entries in one transaction, or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
}
