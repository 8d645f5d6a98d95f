import type { Occurrence } from "../../models/Occurrence";
import { findById } from "../../models/recordLists";
import { isRefusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { endOccurrences, isRinging } from "../alarms/ringing";
import { isDockAccepted } from "../docks/docks";
import type { ZonedInstant } from "../time/localTime";
import type { Command } from "./Command";
import { liftSleepBlock } from "./liftSleepBlock";
import { requireScannedDock } from "./requireScan";

/** Ends the occurrences that satisfy `predicate`, and lifts their sleep blocks. */
export function dismissOccurrences(
  state: StoredState,
  predicate: (occurrence: Occurrence) => boolean,
  method: "dock" | "pass",
  now: ZonedInstant,
): StoredState {
  let nextState = endOccurrences(state, predicate, method, now.epochMs);
  for (const occurrence of state.activeState.ringingOccurrences) {
    const alarm = findById(state.alarms, occurrence.sourceId);
    if (alarm && predicate(occurrence)) {
      const { firedAt } = occurrence;
      nextState = liftSleepBlock(nextState, alarm, firedAt, method, now);
    }
  }
  return nextState;
}

/** Ends every ringing occurrence that accepts the scanned dock or needs none. */
export function dismissWithDock(): Command {
  return {
    mode: "immediate",
    requiredKeys: ["docks"],
    isInteraction: true,
    applyRule(state, context) {
      if (!isRinging(state)) {
        return state;
      }
      const dock = requireScannedDock(state, context);
      if (isRefusal(dock)) {
        return dock;
      }
      const acceptsDock = (occurrence: Occurrence) =>
        isDockAccepted(occurrence.acceptedDockIds, dock);
      const dockOccurrences = state.activeState.ringingOccurrences.filter(
        ({ requireDock }) => requireDock,
      );
      if (dockOccurrences.length > 0 && !dockOccurrences.some(acceptsDock)) {
        return { code: "dockNotAccepted" };
      }
      return dismissOccurrences(state, acceptsDock, "dock", context.now);
    },
  };
}

/** The Stop button. It never ends an occurrence that requires a dock. */
export function stopRinging(): Command {
  return {
    mode: "immediate",
    requiredKeys: [],
    isInteraction: true,
    applyRule: (state, { now }) =>
      endOccurrences(state, (item) => !item.requireDock, "stop", now.epochMs),
  };
}
