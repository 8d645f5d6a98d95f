import { useStore } from "jotai";
import { useCallback, useState } from "react";

import { lastRunAtom } from "../atoms/stateAtoms";
import type { Unsubscribe } from "../core/platform/Clock";
import type { ZonedInstant } from "../core/time/localTime";
import { readCurrentInstant } from "../core/time/readCurrentInstant";
import { useDependencies } from "./useDependencies";
import { useVisibleEffect } from "./useVisibleEffect";

/**
 * Returns the current instant, refreshed at each multiple of `intervalMs` and at
 * each command while the screen is visible. Requires a navigator above the caller.
 */
export function useCurrentInstant(intervalMs: number): ZonedInstant {
  const { appLifecycle, clock } = useDependencies();
  const store = useStore();
  const [instant, setInstant] = useState(() => readCurrentInstant(clock));

  useVisibleEffect(
    useCallback(() => {
      let cancelTimeout: Unsubscribe | undefined;

      function refreshInstant() {
        const now = readCurrentInstant(clock);
        const intervalStartMs = now.epochMs - (now.epochMs % intervalMs);
        // A record that a command wrote must not be newer than the instant.
        const earliestMs = Math.max(
          intervalStartMs,
          store.get(lastRunAtom)?.epochMs ?? 0,
        );
        const isCurrent = ({ epochMs, timeZone }: ZonedInstant) =>
          timeZone === now.timeZone &&
          earliestMs <= epochMs &&
          epochMs <= now.epochMs;
        setInstant((previous) => (isCurrent(previous) ? previous : now));
        cancelTimeout?.();
        cancelTimeout = clock.startTimeout(
          refreshInstant,
          intervalStartMs + intervalMs - now.epochMs,
        );
      }

      refreshInstant();
      const unsubscribeForeground = appLifecycle.onForeground(refreshInstant);
      const unsubscribeLastRun = store.sub(lastRunAtom, refreshInstant);
      return () => {
        cancelTimeout?.();
        unsubscribeForeground();
        unsubscribeLastRun();
      };
    }, [appLifecycle, clock, intervalMs, store]),
  );

  return instant;
}
