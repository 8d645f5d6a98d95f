import type { Occurrence } from "../../models/Occurrence";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import type { WakeEvent } from "../../models/WakeEvent";
import { getMissedDeadline, getOccurrenceId } from "./occurrences";

export function isRinging(state: StoredState): boolean {
  return state.activeState.ringingOccurrences.length > 0;
}

export function createWakeEvent(
  occurrence: Occurrence,
  method: WakeEvent["method"],
  endedAt: number,
): WakeEvent {
  const { sourceId, label, firedAt } = occurrence;
  return {
    id: getOccurrenceId(occurrence),
    alarmId: sourceId,
    label,
    firedAt,
    dismissedAt: method === "missed" ? null : Math.max(firedAt, endedAt),
    method,
    earlyDismissal: false,
  };
}

/** Ends the ringing occurrences that satisfy `predicate`. Only alarms are recorded. */
export function endOccurrences(
  state: StoredState,
  predicate: (occurrence: Occurrence) => boolean,
  method: WakeEvent["method"],
  endedAt: number,
): StoredState {
  const { ringingOccurrences, pendingWakeEvents } = state.activeState;
  const wakeEvents = ringingOccurrences
    .filter(predicate)
    .filter(({ source }) => source === "alarm")
    .filter((item) => method !== "missed" || !item.repeatsAfterZoneChange)
    .map((occurrence) => createWakeEvent(occurrence, method, endedAt));
  return updateActiveState(state, {
    ringingOccurrences: ringingOccurrences.filter((item) => !predicate(item)),
    pendingWakeEvents: [...pendingWakeEvents, ...wakeEvents],
  });
}

/** Moves the missed deadline of every ringing occurrence. */
export function recordInteraction(
  state: StoredState,
  epochMs: number,
): StoredState {
  return updateActiveState(state, {
    ringingOccurrences: state.activeState.ringingOccurrences.map((item) => ({
      ...item,
      lastInteractionAt: Math.max(item.lastInteractionAt, epochMs),
    })),
  });
}

/** Starts the test alarm if it is due, and ends what has passed its missed deadline. */
export function advanceRinging(state: StoredState, nowMs: number): StoredState {
  const { ringingOccurrences, testOccurrence } = state.activeState;
  const isTestDue = testOccurrence !== null && testOccurrence.firedAt <= nowMs;
  // An occurrence fires twice if the clock is set back while it rings.
  const occurrencesById = new Map(
    [...ringingOccurrences, ...(isTestDue ? [testOccurrence] : [])].map(
      (item) => [getOccurrenceId(item), item],
    ),
  );
  const nextState = updateActiveState(state, {
    testOccurrence: isTestDue ? null : testOccurrence,
    ringingOccurrences: [...occurrencesById.values()]
      .map((item) => ({
        ...item,
        // A clock that was set back must not postpone the missed deadline.
        lastInteractionAt: Math.min(item.lastInteractionAt, nowMs),
      }))
      .sort((first, second) => first.firedAt - second.firedAt),
  });
  const isMissed = (item: Occurrence) => getMissedDeadline(item) <= nowMs;
  return endOccurrences(nextState, isMissed, "missed", nowMs);
}
