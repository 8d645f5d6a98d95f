import { useStore } from "jotai";
import { useRef } from "react";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { isRingingAtom } from "../../../atoms/stateAtoms";
import { reportInteraction } from "../../../core/commands/lifecycleCommands";
import { useDependencies } from "../../../hooks/useDependencies";

/** Each report writes the state and reschedules the alerts. */
const THROTTLE_INTERVAL_MS = 5_000;

/** Returns a throttled function that reports input as an interaction with what rings. */
export function useInteractionReporter(): () => void {
  const store = useStore();
  const { clock } = useDependencies();
  const lastReportAtRef = useRef(-Infinity);

  return function reportInput() {
    const epochMs = clock.getEpochMs();
    // The difference is negative after the clock is set back.
    const elapsedMs = Math.abs(epochMs - lastReportAtRef.current);
    if (store.get(isRingingAtom) && elapsedMs >= THROTTLE_INTERVAL_MS) {
      lastReportAtRef.current = epochMs;
      void store.set(runCommandAtom, reportInteraction());
    }
  };
}
