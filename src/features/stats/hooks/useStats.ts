import { useStore } from "jotai";
import { useCallback, useState } from "react";

import { computeStats, type Stats } from "../../../core/stats/computeStats";
import { readCurrentInstant } from "../../../core/time/readCurrentInstant";
import { useDependencies } from "../../../hooks/useDependencies";
import { useVisibleEffect } from "../../../hooks/useVisibleEffect";
import { statsStateAtom } from "../atoms";

/**
 * Computes the figures on focus, on foreground, at midnight and when a record
 * changes, and never while the screen is hidden. Undefined until the first focus.
 */
export function useStats(dayCount: number): Stats | undefined {
  const { appLifecycle, clock } = useDependencies();
  const store = useStore();
  const [stats, setStats] = useState<Stats>();

  useVisibleEffect(
    useCallback(() => {
      let cancelTimeout: (() => void) | undefined;

      function refreshStats() {
        const now = readCurrentInstant(clock);
        const nextStats = computeStats(
          store.get(statsStateAtom),
          dayCount,
          now,
        );
        setStats(nextStats);
        cancelTimeout?.();
        cancelTimeout = clock.startTimeout(
          refreshStats,
          nextStats.periodEndMs - now.epochMs,
        );
      }

      refreshStats();
      const unsubscribeForeground = appLifecycle.onForeground(refreshStats);
      const unsubscribeState = store.sub(statsStateAtom, refreshStats);
      return () => {
        cancelTimeout?.();
        unsubscribeForeground();
        unsubscribeState();
      };
    }, [appLifecycle, clock, dayCount, store]),
  );

  return stats;
}
