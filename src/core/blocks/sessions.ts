import type { Interval } from "../../models/BlockPlan";
import { removeById, upsertById } from "../../models/recordLists";
import type { ActiveSession, EndedSession } from "../../models/Session";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { containsInstant } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { releaseOpenWindow } from "./windows";

export function findGroupSession(
  state: StoredState,
  groupId: string,
): ActiveSession | undefined {
  return state.activeState.sessions.find((item) => item.groupId === groupId);
}

export function findTimerSession(
  state: StoredState,
): ActiveSession | undefined {
  return state.activeState.sessions.find(({ kind }) => kind === "timer");
}

/** Lists the sessions that block a group, which excludes a timer without one. */
export function listBlockingSessions(state: StoredState): ActiveSession[] {
  return state.activeState.sessions.filter(({ groupId }) => groupId !== null);
}

/** Returns the running pause, which ends no later than its session. */
export function findRunningPause(
  session: ActiveSession,
  nowMs: number,
): Interval | undefined {
  const pause = session.pauses.find((item) => containsInstant(item, nowMs));
  return (
    pause && {
      startMs: pause.startMs,
      endMs: Math.min(pause.endMs, session.plannedEnd ?? Infinity),
    }
  );
}

/** Clips the pauses of `session` so that none lasts beyond `epochMs`. */
export function clipPauses(
  session: ActiveSession,
  epochMs: number,
): Interval[] {
  return session.pauses
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, epochMs) }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

export function createSession(
  fields: Pick<ActiveSession, "id" | "kind" | "groupId" | "startedAt">,
): ActiveSession {
  return {
    ...fields,
    state: "active",
    plannedEnd: null,
    pauses: [],
    requireDockToCancel: false,
    ringAtEnd: false,
  };
}

export function upsertSession(
  state: StoredState,
  session: ActiveSession,
): StoredState {
  return updateActiveState(state, {
    sessions: upsertById(state.activeState.sessions, session),
  });
}

export function endSession(
  state: StoredState,
  session: ActiveSession,
  endedBy: EndedSession["endedBy"],
  epochMs: number,
): StoredState {
  const { id, kind, groupId, startedAt, plannedEnd } = session;
  const endedAt = Math.max(startedAt, epochMs);
  const endedSession: EndedSession = {
    id,
    kind,
    groupId,
    startedAt,
    plannedEnd,
    pauses: clipPauses(session, endedAt),
    state: "ended",
    endedAt,
    endedBy,
  };
  return updateActiveState(state, {
    sessions: removeById(state.activeState.sessions, id),
    pendingSessions: [...state.activeState.pendingSessions, endedSession],
  });
}

/**
 * Also releases the group's open window, so that it starts no new session. A Stop
 * that needed no dock does not release a sleep block that the window runs into.
 */
export function endSessionAndRelease(
  state: StoredState,
  session: ActiveSession,
  endedBy: EndedSession["endedBy"],
  now: ZonedInstant,
): StoredState {
  const nextState = endSession(state, session, endedBy, now.epochMs);
  return session.groupId === null
    ? nextState
    : releaseOpenWindow(nextState, session.groupId, now, endedBy !== "cancel");
}

/** The effect of a scan on Home: ends every block and blocking timer. */
export function endBlockingSessionsWithDock(
  state: StoredState,
  now: ZonedInstant,
): StoredState {
  return listBlockingSessions(state).reduce(
    (currentState, session) =>
      endSessionAndRelease(currentState, session, "dock", now),
    state,
  );
}
