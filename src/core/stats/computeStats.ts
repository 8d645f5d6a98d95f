import type { StorageKey, StoredState } from "../../models/StoredState";
import { listEndedSessions, listWakeEvents } from "../storage/history";
import { containsInstant } from "../time/intervals";
import {
  getDayStartMs,
  getLocalTime,
  type ZonedInstant,
} from "../time/localTime";
import {
  type BlockedDay,
  computeBlockedDays,
  type LocalDay,
} from "./blockedTime";
import { listRecentRecords } from "./listRecentRecords";
import { computeWakeStats, countWakeStreak, type WakeStats } from "./wakeStats";

export const STATS_DAY_COUNTS = [7, 30] as const;

/** The figures are wrong unless all of these are readable. */
export const STATS_KEYS: readonly StorageKey[] = [
  "wakeEvents",
  "sessions",
  "passUses",
  "activeState",
];

export interface Stats extends WakeStats {
  /** Whether any alarm, block or pass was ever recorded, also before the period. */
  hasHistory: boolean;
  /** Not limited to the period. */
  wakeStreak: number;
  passCount: number;
  /** Oldest first. The last one is today. */
  blockedDays: BlockedDay[];
  averageBlockedMs: number;
  /** The next local midnight, at which the period moves. */
  periodEndMs: number;
}

/** Tests by identity whether two states hold the same records for `computeStats`. */
export function hasSameStatsRecords(
  first: StoredState,
  second: StoredState,
): boolean {
  return (
    first.wakeEvents === second.wakeEvents &&
    first.sessions === second.sessions &&
    first.passUses === second.passUses &&
    first.activeState.sessions === second.activeState.sessions &&
    first.activeState.pendingWakeEvents ===
      second.activeState.pendingWakeEvents &&
    first.activeState.pendingSessions === second.activeState.pendingSessions
  );
}

function createLocalDay(dayNumber: number, timeZone: string): LocalDay {
  return {
    dayNumber,
    startMs: getDayStartMs(dayNumber, timeZone),
    endMs: getDayStartMs(dayNumber + 1, timeZone),
  };
}

/** Computes the figures of today and the `dayCount - 1` local days before it. */
export function computeStats(
  state: StoredState,
  dayCount: number,
  now: ZonedInstant,
): Stats {
  const firstDayNumber = getLocalTime(now).dayNumber - dayCount + 1;
  const period = {
    startMs: getDayStartMs(firstDayNumber, now.timeZone),
    endMs: getDayStartMs(firstDayNumber + dayCount, now.timeZone),
  };
  const days = Array.from({ length: dayCount }, (_item, index) =>
    createLocalDay(firstDayNumber + index, now.timeZone),
  );
  const wakeEvents = listWakeEvents(state);
  const endedSessions = listEndedSessions(state);
  const activeSessions = state.activeState.sessions;
  const blockedDays = computeBlockedDays(
    [
      ...listRecentRecords(
        endedSessions,
        (session) => session.endedAt,
        period.startMs,
      ),
      ...activeSessions,
    ],
    days,
    now.epochMs,
  );
  return {
    ...computeWakeStats(wakeEvents, period),
    hasHistory:
      wakeEvents.length > 0 ||
      state.passUses.length > 0 ||
      [activeSessions, endedSessions].some((sessions) =>
        sessions.some(({ groupId }) => groupId !== null),
      ),
    wakeStreak: countWakeStreak(wakeEvents),
    passCount: state.passUses.filter(
      ({ isRevocation, usedAt }) =>
        !isRevocation && containsInstant(period, usedAt),
    ).length,
    blockedDays,
    averageBlockedMs:
      blockedDays.reduce((totalMs, day) => totalMs + day.blockedMs, 0) /
      dayCount,
    periodEndMs: period.endMs,
  };
}
