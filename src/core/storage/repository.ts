import type {
  StorageKey,
  StoredState,
  StoredValues,
} from "../../models/StoredState";
import type { AppDependencies } from "../platform/AppDependencies";
import type { KeyValueStore } from "../platform/KeyValueStore";
import {
  parseListInSlices,
  parseValue,
  serializeEntries,
} from "./storageFormat";
import { areKeysReadable, HISTORY_KEYS } from "./storageKeys";

export interface ReadResult {
  /** Has no entry for a key that is unreadable or has never been written. */
  values: Partial<StoredValues>;
  readableKeys: StorageKey[];
  unreadableKeys: StorageKey[];
}

function pickValues(
  state: StoredState,
  keys: readonly StorageKey[],
): Partial<StoredValues> {
  return Object.fromEntries(keys.map((key) => [key, state[key]]));
}

export async function readValues(
  { keyValueStore, clock }: Pick<AppDependencies, "keyValueStore" | "clock">,
  keys: readonly StorageKey[],
): Promise<ReadResult> {
  const values: Partial<StoredValues> = {};
  async function readValue<Key extends StorageKey>(key: Key) {
    const rawValue = await keyValueStore.getItem(key);
    if (rawValue !== null) {
      values[key] = HISTORY_KEYS.includes(key)
        ? await parseListInSlices(key, rawValue, clock)
        : parseValue(key, rawValue);
    }
  }
  const results = await Promise.allSettled(keys.map(readValue));
  const filterKeys = (status: "fulfilled" | "rejected") =>
    keys.filter((_key, index) => results[index]?.status === status);
  return {
    values,
    readableKeys: filterKeys("fulfilled"),
    unreadableKeys: filterKeys("rejected"),
  };
}

/** Retries a failed write once. Resolves to whether the entries were written. */
async function writeEntries(
  store: KeyValueStore,
  entries: Record<string, string>,
): Promise<boolean> {
  try {
    await store.setMany(entries).catch(() => store.setMany(entries));
    return true;
  } catch {
    return false;
  }
}

/**
 * Writes `keys` in one transaction, and resolves to whether it succeeded. If one
 * of them is unreadable, nothing is written: that would destroy its stored value.
 */
export async function saveChanges(
  store: KeyValueStore,
  state: StoredState,
  keys: readonly StorageKey[],
): Promise<boolean> {
  if (keys.length === 0) {
    return true;
  }
  return (
    areKeysReadable(state, keys) &&
    writeEntries(store, serializeEntries(pickValues(state, keys)))
  );
}

/**
 * Copies each raw value that can be read to `<key>.backup.<epochMs>`. Resolves to
 * whether the copies were written.
 */
export async function backUpRawValues(
  store: KeyValueStore,
  keys: readonly StorageKey[],
  epochMs: number,
): Promise<boolean> {
  const entries: Record<string, string> = {};
  for (const key of keys) {
    const rawValue = await store.getItem(key).catch(() => null);
    if (rawValue !== null) {
      entries[`${key}.backup.${epochMs}`] = rawValue;
    }
  }
  return writeEntries(store, entries);
}
