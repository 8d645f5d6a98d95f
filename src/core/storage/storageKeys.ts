import isEqual from "fast-deep-equal";

import type { StorageKey, StoredState } from "../../models/StoredState";

/** Read before the first render. */
export const LAUNCH_KEYS: readonly StorageKey[] = [
  "docks",
  "sounds",
  "alarms",
  "blockGroups",
  "schedules",
  "passUses",
  "settings",
  "activeState",
];

/** Read after the first render, because they grow without limit. */
export const HISTORY_KEYS: readonly StorageKey[] = ["wakeEvents", "sessions"];

/** Determine which alarms ring. */
export const ALARM_KEYS: readonly StorageKey[] = ["alarms", "activeState"];

/** Determine which groups are blocked. Alarms hold the sleep blocks. */
export const BLOCK_KEYS: readonly StorageKey[] = [
  ...ALARM_KEYS,
  "blockGroups",
  "schedules",
];

/** Determine whether a change needs a scan, and which scan is valid. */
export const LOCK_KEYS: readonly StorageKey[] = [
  ...BLOCK_KEYS,
  "docks",
  "settings",
];

export function areKeysReadable(
  state: StoredState,
  keys: readonly StorageKey[],
): boolean {
  return keys.every((key) => !state.unreadableKeys.includes(key));
}

export function listChangedKeys(
  previousState: StoredState,
  nextState: StoredState,
): StorageKey[] {
  return [...LAUNCH_KEYS, ...HISTORY_KEYS].filter(
    (key) => !isEqual(previousState[key], nextState[key]),
  );
}
