import type { EndedSession } from "../../models/Session";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import type { WakeEvent } from "../../models/WakeEvent";
import { areKeysReadable } from "./storageKeys";

/**
 * Lists the stored and the pending wake events. An occurrence fires again if the
 * clock is set back; it keeps its first event, unless that one was a miss.
 */
export function listWakeEvents(state: StoredState): WakeEvent[] {
  const { pendingWakeEvents } = state.activeState;
  if (pendingWakeEvents.length === 0) {
    return state.wakeEvents;
  }
  const eventsById = new Map<string, WakeEvent>();
  for (const event of [...state.wakeEvents, ...pendingWakeEvents]) {
    const previousEvent = eventsById.get(event.id);
    if (!previousEvent || previousEvent.method === "missed") {
      eventsById.set(event.id, event);
    }
  }
  return [...eventsById.values()];
}

/** Lists the stored and the pending ended sessions. */
export function listEndedSessions(state: StoredState): EndedSession[] {
  const { pendingSessions } = state.activeState;
  return pendingSessions.length === 0
    ? state.sessions
    : [...state.sessions, ...pendingSessions];
}

/** Moves pending records to their history keys, which must have been loaded. */
export function appendPendingRecords(state: StoredState): StoredState {
  let nextState = state;
  if (areKeysReadable(state, ["wakeEvents"])) {
    nextState = {
      ...updateActiveState(nextState, { pendingWakeEvents: [] }),
      wakeEvents: listWakeEvents(state),
    };
  }
  if (areKeysReadable(state, ["sessions"])) {
    nextState = {
      ...updateActiveState(nextState, { pendingSessions: [] }),
      sessions: listEndedSessions(state),
    };
  }
  return nextState;
}
