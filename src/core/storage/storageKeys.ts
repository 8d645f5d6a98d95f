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

/** Read after the first device sync, because they grow without limit. */
export const HISTORY_KEYS: readonly StorageKey[] = ["wakeEvents", "sessions"];

/** The keys that determine which alarms ring. */
export const ALARM_KEYS: readonly StorageKey[] = ["alarms", "activeState"];

/** The keys that determine which groups are blocked. Alarms hold the sleep blocks. */
export const BLOCK_KEYS: readonly StorageKey[] = [
  ...ALARM_KEYS,
  "blockGroups",
  "schedules",
];

/** The keys that a rule reads to start, pause or end a session. */
export const SESSION_KEYS: readonly StorageKey[] = [...BLOCK_KEYS, "docks"];

/** The keys that determine whether a change needs a scan, and which scan is valid. */
export const LOCK_KEYS: readonly StorageKey[] = [...SESSION_KEYS, "settings"];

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
