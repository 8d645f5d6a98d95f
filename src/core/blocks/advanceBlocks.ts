import type { Interval } from "../../models/BlockPlan";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { MAX_CATCH_UP_MS } from "../alarms/advanceAlarms";
import { listTimerOccurrences } from "../alarms/occurrences";
import { areKeysReadable, BLOCK_KEYS } from "../storage/storageKeys";
import { containsInstant } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import {
  createSession,
  endSession,
  findGroupSession,
  findTimerSession,
  upsertSession,
} from "./sessions";
import { isOverrideCurrent } from "./sleepWindows";
import { getPlanningPeriod, listWindows, MAX_RELEASE_MS } from "./windows";

/** Keeps a clock that was set back from lengthening a timer, a pause or a release. */
function compensateClockChange(
  state: StoredState,
  offsetMs: number,
  nowMs: number,
): StoredState {
  const { sessions, releasedWindows } = state.activeState;
  return updateActiveState(state, {
    sessions: sessions.map((session) => ({
      ...session,
      startedAt: session.startedAt + offsetMs,
      plannedEnd:
        session.plannedEnd === null ? null : session.plannedEnd + offsetMs,
      pauses: session.pauses.map(({ startMs, endMs }) => ({
        startMs: startMs + offsetMs,
        endMs: endMs + offsetMs,
      })),
    })),
    releasedWindows: releasedWindows.map((release) => ({
      ...release,
      startMs: Math.min(release.startMs, nowMs),
      endMs: Math.min(release.endMs, nowMs + MAX_RELEASE_MS),
    })),
  });
}

function expireTimer(state: StoredState, nowMs: number): StoredState {
  const timer = findTimerSession(state);
  if (!timer || timer.plannedEnd === null || timer.plannedEnd > nowMs) {
    return state;
  }
  const { groupId, startedAt: startMs, plannedEnd: endMs } = timer;
  const nextState = endSession(state, timer, "expiry", endMs);
  return updateActiveState(nextState, {
    // The group's windows may be derived later, and must not overlap the timer.
    releasedWindows: [
      ...state.activeState.releasedWindows,
      ...(groupId === null ? [] : [{ groupId, startMs, endMs }]),
    ],
    ringingOccurrences: [
      ...nextState.activeState.ringingOccurrences,
      ...listTimerOccurrences(timer),
    ],
  });
}

/** Starts and ends the scheduled sessions of one group from `cursorMs` to `now`. */
function advanceGroup(
  state: StoredState,
  groupId: string,
  cursorMs: number,
  now: ZonedInstant,
  createId: () => string,
): StoredState {
  let session = findGroupSession(state, groupId);
  if (session && session.kind !== "scheduled") {
    return state;
  }
  const listDueWindows = (period: Interval) =>
    listWindows(state, groupId, period, now.timeZone).filter(
      (window) => window.endMs > cursorMs && window.startMs <= now.epochMs,
    );
  // Only the end of a session needs the week ahead, which is costly to resolve.
  const elapsedPeriod = { startMs: cursorMs, endMs: now.epochMs };
  if (!session && listDueWindows(elapsedPeriod).length === 0) {
    return state;
  }
  const period = getPlanningPeriod(cursorMs, now.epochMs);
  const windows = listDueWindows(period);

  let nextState = state;
  if (session && !windows.some((item) => containsInstant(item, cursorMs))) {
    // An edit or a time zone change closed the window, or catch-up starts after it.
    const endedAt = Math.min(cursorMs, session.plannedEnd ?? cursorMs);
    nextState = endSession(nextState, session, "scheduleEnd", endedAt);
    session = undefined;
  }
  for (const { startMs, endMs } of windows) {
    session ??= createSession({
      id: createId(),
      kind: "scheduled",
      groupId,
      startedAt: Math.max(startMs, cursorMs),
    });
    // A window that lasts the whole planning period repeats without a gap.
    session = { ...session, plannedEnd: endMs < period.endMs ? endMs : null };
    if (endMs > now.epochMs) {
      return upsertSession(nextState, session);
    }
    nextState = endSession(nextState, session, "scheduleEnd", endMs);
    session = undefined;
  }
  return nextState;
}

/** Ends the timer and starts and ends the scheduled sessions that were due up to `now`. */
export function advanceBlocks(
  state: StoredState,
  now: ZonedInstant,
  createId: () => string,
): StoredState {
  const nowMs = now.epochMs;
  if (!areKeysReadable(state, BLOCK_KEYS)) {
    return expireTimer(state, nowMs);
  }
  const advancedTo = state.activeState.blocksAdvancedTo ?? nowMs;
  const cursorMs = Math.max(
    Math.min(advancedTo, nowMs),
    nowMs - MAX_CATCH_UP_MS,
  );
  let nextState =
    advancedTo > nowMs
      ? compensateClockChange(state, nowMs - advancedTo, nowMs)
      : state;
  nextState = expireTimer(nextState, nowMs);

  for (const { id } of state.blockGroups) {
    nextState = advanceGroup(nextState, id, cursorMs, now, createId);
  }

  const { releasedWindows, sleepWindowOverrides } = nextState.activeState;
  return updateActiveState(nextState, {
    blocksAdvancedTo: nowMs,
    releasedWindows: releasedWindows.filter(({ endMs }) => endMs > nowMs),
    sleepWindowOverrides: sleepWindowOverrides.filter((override) =>
      isOverrideCurrent(state, override, nowMs),
    ),
  });
}
