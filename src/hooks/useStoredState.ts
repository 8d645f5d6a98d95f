import { useStore } from "jotai";
import { useCallback, useState } from "react";

import { storedStateAtom } from "../atoms/stateAtoms";
import type { StoredState } from "../models/StoredState";
import { useVisibleEffect } from "./useVisibleEffect";

/**
 * Returns the whole state, for a rule that needs it. Every command changes it, so
 * a change renders the caller only while its screen is visible.
 */
export function useStoredState(): StoredState {
  const store = useStore();
  const [, setNotifiedState] = useState(() => store.get(storedStateAtom));

  useVisibleEffect(
    useCallback(() => {
      const notify = () => setNotifiedState(store.get(storedStateAtom));
      notify();
      return store.sub(storedStateAtom, notify);
    }, [store]),
  );

  // A hidden screen that renders for another reason must agree with its other atoms.
  return store.get(storedStateAtom);
}
