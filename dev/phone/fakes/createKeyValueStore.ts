import type { KeyValueStore } from "../../../src/core/platform/KeyValueStore";
import type { AppProcess } from "../AppProcess";

/** Adds the phone's storage faults to `backingStore`. */
export function createKeyValueStore(
  process: AppProcess,
  backingStore: KeyValueStore,
): KeyValueStore {
  const { faults } = process.state;
  return {
    getItem: (key) =>
      process.call("keyValueStore.getItem", () => {
        if (faults.unreadableKeys.includes(key)) {
          throw new Error(`Simulated read failure of key "${key}"`);
        }
        return backingStore.getItem(key);
      }),
    setMany: (entries) =>
      process.call("keyValueStore.setMany", () => {
        const unwritableKey = faults.unwritableKeys.find(
          (key) => key in entries,
        );
        if (unwritableKey) {
          throw new Error(`Simulated write failure of key "${unwritableKey}"`);
        }
        return backingStore.setMany(entries);
      }),
  };
}
