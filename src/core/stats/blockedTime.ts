import type { Interval } from "../../models/BlockPlan";
import type { Session } from "../../models/Session";
import { mergeIntervals, subtractIntervals } from "../time/intervals";

/** A local calendar day, which lasts 23 or 25 hours at a DST transition. */
export interface LocalDay extends Interval {
  dayNumber: number;
}

export interface BlockedDay extends LocalDay {
  blockedMs: number;
}

function listBlockedIntervals(session: Session, nowMs: number): Interval[] {
  if (session.groupId === null) {
    return [];
  }
  const endMs =
    session.state === "ended"
      ? session.endedAt
      : Math.min(nowMs, session.plannedEnd ?? nowMs);
  // Subtracted per session, because another group stays blocked during a pause.
  return subtractIntervals(
    [{ startMs: session.startedAt, endMs }],
    session.pauses,
  );
}

/** Returns, for each of `days`, how long at least one group was blocked. */
export function computeBlockedDays(
  sessions: readonly Session[],
  days: readonly LocalDay[],
  nowMs: number,
): BlockedDay[] {
  const intervals = mergeIntervals(
    sessions.flatMap((session) => listBlockedIntervals(session, nowMs)),
  );
  return days.map((day) => ({
    ...day,
    blockedMs: intervals.reduce((totalMs, { startMs, endMs }) => {
      const overlapMs =
        Math.min(endMs, day.endMs) - Math.max(startMs, day.startMs);
      return totalMs + Math.max(0, overlapMs);
    }, 0),
  }));
}
