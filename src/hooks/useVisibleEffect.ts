import { useFocusEffect } from "@react-navigation/native";
import { type Atom, atom, useStore } from "jotai";
import { createContext, useCallback, useContext } from "react";

import type { Unsubscribe } from "../core/platform/Clock";

/** Holds an atom, so that covering a navigation layer renders none of its screens. */
export const IsLayerCoveredContext = createContext<Atom<boolean>>(atom(false));

/**
 * Runs `startEffect` while the screen is focused and Ringing does not cover it.
 * `startEffect` must be memoized. Requires a navigator above the caller.
 */
export function useVisibleEffect(startEffect: () => Unsubscribe): void {
  const store = useStore();
  const isCoveredAtom = useContext(IsLayerCoveredContext);

  useFocusEffect(
    useCallback(() => {
      let stopEffect: Unsubscribe | undefined;

      function restartEffect() {
        stopEffect?.();
        stopEffect = store.get(isCoveredAtom) ? undefined : startEffect();
      }

      restartEffect();
      const unsubscribe = store.sub(isCoveredAtom, restartEffect);
      return () => {
        stopEffect?.();
        unsubscribe();
      };
    }, [isCoveredAtom, startEffect, store]),
  );
}
