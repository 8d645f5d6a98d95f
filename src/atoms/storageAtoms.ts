import { atom } from "jotai";

import { refreshState } from "../core/commands/lifecycleCommands";
import { appendPendingRecords } from "../core/storage/history";
import { mergeReadResult } from "../core/storage/mergeReadResult";
import { backUpRawValues, readValues } from "../core/storage/repository";
import { HISTORY_KEYS, LAUNCH_KEYS } from "../core/storage/storageKeys";
import type { StorageKey } from "../models/StoredState";
import { runCommandAtom } from "./commandAtoms";
import { dependenciesAtom } from "./dependenciesAtom";
import { stateMutexAtom } from "./mutexAtoms";
import { publishStateAtom, saveStateAtom } from "./persistenceAtoms";
import {
  isHistoryLoadedAtom,
  storedStateAtom,
  unreadableKeysAtom,
  unsavedKeysAtom,
} from "./stateAtoms";

/** The caller holds `stateMutexAtom`. */
const loadKeysAtom = atom(
  null,
  async (get, set, keys: readonly StorageKey[]) => {
    const result = await readValues(get(dependenciesAtom), keys);
    set(publishStateAtom, mergeReadResult(get(storedStateAtom), result));
  },
);

export const loadLaunchStateAtom = atom(null, (get, set) =>
  get(stateMutexAtom).runExclusive(() => set(loadKeysAtom, LAUNCH_KEYS)),
);

/** Reads outside `stateMutexAtom`, so that a long history delays no command. */
export const loadHistoryAtom = atom(null, async (get, set) => {
  const result = await readValues(get(dependenciesAtom), HISTORY_KEYS);
  await get(stateMutexAtom).runExclusive(() => {
    set(publishStateAtom, mergeReadResult(get(storedStateAtom), result));
    set(isHistoryLoadedAtom, true);
  });
});

/** Records that fail to be appended stay in `activeState` for the next attempt. */
export const appendHistoryAtom = atom(null, (get, set) =>
  get(stateMutexAtom).runExclusive(async () => {
    if (get(isHistoryLoadedAtom) && get(unsavedKeysAtom).length === 0) {
      await set(saveStateAtom, appendPendingRecords(get(storedStateAtom)));
    }
  }),
);

/** "Try again": reads the unreadable keys and writes the unsaved ones. */
export const retryStorageAtom = atom(null, async (get, set) => {
  await get(stateMutexAtom).runExclusive(() =>
    set(loadKeysAtom, get(unreadableKeysAtom)),
  );
  await set(runCommandAtom, refreshState());
});

/**
 * "Start over": backs up the unreadable keys, then replaces them with their values
 * in memory. Resolves to false, having changed nothing, if the backup fails.
 */
export const resetUnreadableKeysAtom = atom(null, async (get, set) => {
  const { keyValueStore, clock } = get(dependenciesAtom);
  const isBackedUp = await get(stateMutexAtom).runExclusive(async () => {
    const keys = get(unreadableKeysAtom);
    if (!(await backUpRawValues(keyValueStore, keys, clock.getEpochMs()))) {
      return false;
    }
    set(unsavedKeysAtom, [...get(unsavedKeysAtom), ...keys]);
    set(publishStateAtom, { ...get(storedStateAtom), unreadableKeys: [] });
    return true;
  });
  await set(runCommandAtom, refreshState());
  return isBackedUp;
});
