import {
  completedCommandCountAtom,
  runCommandAtom,
} from "../atoms/commandAtoms";
import type { AppStore } from "../atoms/createAppStore";
import { dependenciesAtom } from "../atoms/dependenciesAtom";
import { lastRunAtom, storedStateAtom } from "../atoms/stateAtoms";
import { getNextDueInstant } from "../core/commands/getNextDueInstant";
import { refreshState } from "../core/commands/lifecycleCommands";
import type { Unsubscribe } from "../core/platform/Clock";
import type { ZonedInstant } from "../core/time/localTime";
import { readCurrentInstant } from "../core/time/readCurrentInstant";

/** React Native reports no change of the clock or the time zone, so both are polled. */
const POLL_INTERVAL_MS = 15_000;

/** Refreshes the state at each due instant, and after a clock or time zone change. */
export function startDueInstantTimer(store: AppStore): Unsubscribe {
  const { clock } = store.get(dependenciesAtom);
  let cancelTimeout: Unsubscribe | undefined;

  function waitUntilDue(previous: ZonedInstant, dueMs: number) {
    const remainingMs = Math.max(0, dueMs - clock.getEpochMs());
    cancelTimeout = clock.startTimeout(
      () => {
        const now = readCurrentInstant(clock);
        const hasClockChanged =
          now.timeZone !== previous.timeZone || now.epochMs < previous.epochMs;
        if (hasClockChanged || now.epochMs >= dueMs) {
          void store.set(runCommandAtom, refreshState());
        } else {
          waitUntilDue(now, dueMs);
        }
      },
      Math.min(remainingMs, POLL_INTERVAL_MS),
    );
  }

  function restartTimer() {
    const lastRun = store.get(lastRunAtom);
    cancelTimeout?.();
    if (lastRun) {
      const state = store.get(storedStateAtom);
      waitUntilDue(lastRun, getNextDueInstant(state, lastRun));
    }
  }

  const unsubscribe = store.sub(completedCommandCountAtom, restartTimer);
  return () => {
    cancelTimeout?.();
    unsubscribe();
  };
}
