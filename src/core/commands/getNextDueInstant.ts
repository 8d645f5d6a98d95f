import type { StoredState } from "../../models/StoredState";
import { getMissedDeadline, getNextFiringInstant } from "../alarms/occurrences";
import { findRunningPause } from "../blocks/sessions";
import { findCurrentOrNextWindow } from "../blocks/windows";
import type { ZonedInstant } from "../time/localTime";

/** Returns the next instant after `now` at which the state changes by itself. */
export function getNextDueInstant(
  state: StoredState,
  now: ZonedInstant,
): number {
  const { ringingOccurrences, sessions } = state.activeState;
  const instants = [
    getNextFiringInstant(state),
    ...state.alarms.map(({ skippedOccurrenceAt }) => skippedOccurrenceAt),
    ...ringingOccurrences.map(getMissedDeadline),
    ...sessions.map(({ plannedEnd }) => plannedEnd),
    ...sessions.map((session) => findRunningPause(session, now.epochMs)?.endMs),
    ...state.blockGroups.map(
      ({ id }) => findCurrentOrNextWindow(state, id, now)?.startMs,
    ),
  ];
  return Math.min(
    ...instants.map((instant) =>
      instant && instant > now.epochMs ? instant : Infinity,
    ),
  );
}
