import { useFocusEffect } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { useStore } from "jotai";
import { useCallback, useState } from "react";

import { storedStateAtom } from "../atoms/stateAtoms";
import type { Unsubscribe } from "../core/platform/Clock";
import type { ZonedInstant } from "../core/time/localTime";
import { readCurrentInstant } from "../core/time/readCurrentInstant";
import { useDependencies } from "./useDependencies";

/**
 * Returns the current instant, refreshed at each multiple of `intervalMs` while
 * the screen is focused. Requires a navigator above the caller.
 */
export function useCurrentInstant(intervalMs: number): ZonedInstant {
  const { appLifecycle, clock } = useDependencies();
  const store = useStore();
  const [instant, setInstant] = useState(() => readCurrentInstant(clock));

  useFocusEffect(
    useCallback(() => {
      let cancelTimeout: Unsubscribe | undefined;

      function refreshInstant() {
        const now = readCurrentInstant(clock);
        setInstant((previous) => (isEqual(previous, now) ? previous : now));
        cancelTimeout?.();
        cancelTimeout = clock.startTimeout(
          refreshInstant,
          intervalMs - (now.epochMs % intervalMs),
        );
      }

      refreshInstant();
      const unsubscribeForeground = appLifecycle.onForeground(refreshInstant);
      // A record that was just written must not be newer than the instant.
      const unsubscribeState = store.sub(storedStateAtom, refreshInstant);
      return () => {
        cancelTimeout?.();
        unsubscribeForeground();
        unsubscribeState();
      };
    }, [appLifecycle, clock, intervalMs, store]),
  );

  return instant;
}
