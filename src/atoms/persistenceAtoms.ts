import isEqual from "fast-deep-equal";
import { atom } from "jotai";

import { saveChanges } from "../core/storage/repository";
import { listChangedKeys } from "../core/storage/storageKeys";
import type { StorageKey, StoredState } from "../models/StoredState";
import { dependenciesAtom } from "./dependenciesAtom";
import { reuseEqualValues } from "./reuseEqualValues";
import {
  hasSaveFailedAtom,
  storedStateAtom,
  unsavedKeysAtom,
} from "./stateAtoms";

// The caller of each of these atoms holds `stateMutexAtom`.

/** Publishes `nextState` without marking anything as unsaved. */
export const publishStateAtom = atom(
  null,
  (get, set, nextState: StoredState) => {
    const state = get(storedStateAtom);
    const activeState = reuseEqualValues(
      state.activeState,
      nextState.activeState,
    );
    const sharedState = reuseEqualValues(state, { ...nextState, activeState });
    if (!isEqual(state, sharedState)) {
      set(storedStateAtom, sharedState);
    }
  },
);

function listKeysToSave(
  state: StoredState,
  nextState: StoredState,
  unsavedKeys: readonly StorageKey[],
) {
  return [...new Set([...unsavedKeys, ...listChangedKeys(state, nextState)])];
}

/** Publishes `nextState` at once, and leaves its changes for the next save. */
export const applyUnsavedStateAtom = atom(
  null,
  (get, set, nextState: StoredState) => {
    const state = get(storedStateAtom);
    // Publishes first, so that the unchanged keys compare by identity.
    set(publishStateAtom, nextState);
    set(
      unsavedKeysAtom,
      listKeysToSave(state, get(storedStateAtom), get(unsavedKeysAtom)),
    );
  },
);

/**
 * Writes the changes of `nextState` and all unsaved ones in one transaction, and
 * publishes `nextState` only on success. Resolves to whether the write succeeded.
 */
export const saveStateAtom = atom(
  null,
  async (get, set, nextState: StoredState) => {
    const isSaved = await saveChanges(
      get(dependenciesAtom).keyValueStore,
      nextState,
      listKeysToSave(get(storedStateAtom), nextState, get(unsavedKeysAtom)),
    );
    if (isSaved) {
      set(unsavedKeysAtom, []);
      set(publishStateAtom, nextState);
    }
    set(hasSaveFailedAtom, get(unsavedKeysAtom).length > 0);
    return isSaved;
  },
);
