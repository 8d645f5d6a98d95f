import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { Interval } from "../../models/BlockPlan";
import { findById } from "../../models/recordLists";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { containsInstant, subtractIntervals } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { resolveWeeklyRanges } from "../time/weeklyRanges";
import { listScheduleRanges } from "./scheduleRanges";
import { listSleepAlarms, listSleepWindows } from "./sleepWindows";

export const MAX_RELEASE_MS = millisecondsInDay;

/** Returns the period from `startMs` that includes every weekly range after `nowMs`. */
export function getPlanningPeriod(startMs: number, nowMs: number): Interval {
  return { startMs, endMs: nowMs + millisecondsInWeek };
}

function subtractReleases(
  state: StoredState,
  groupId: string,
  windows: Interval[],
): Interval[] {
  // A group whose selection was invalidated has nothing to block.
  if (!findById(state.blockGroups, groupId)?.selection) {
    return [];
  }
  return subtractIntervals(
    windows,
    state.activeState.releasedWindows.filter(
      (release) => release.groupId === groupId,
    ),
  );
}

/**
 * Lists when the schedules and sleep blocks of a group block it around `period`:
 * merged, ascending, and without the released parts.
 */
export function listWindows(
  state: StoredState,
  groupId: string,
  period: Interval,
  timeZone: string,
): Interval[] {
  const scheduleRanges = listScheduleRanges(state.schedules, groupId);
  return subtractReleases(state, groupId, [
    ...resolveWeeklyRanges(scheduleRanges, period, timeZone),
    ...listSleepAlarms(state, groupId).flatMap((alarm) =>
      listSleepWindows(state, alarm, period, timeZone),
    ),
  ]);
}

/** Returns the open window of a group, else its next one. */
export function findCurrentOrNextWindow(
  state: StoredState,
  groupId: string,
  { epochMs, timeZone }: ZonedInstant,
): Interval | undefined {
  const period = getPlanningPeriod(epochMs, epochMs);
  return listWindows(state, groupId, period, timeZone).find(
    (window) => window.endMs > epochMs,
  );
}

export function findOpenWindow(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): Interval | undefined {
  const window = findCurrentOrNextWindow(state, groupId, now);
  return window && containsInstant(window, now.epochMs) ? window : undefined;
}

export function isSleepBlockActive(
  state: StoredState,
  alarm: Alarm,
  { epochMs, timeZone }: ZonedInstant,
): boolean {
  if (alarm.sleepBlock === null) {
    return false;
  }
  const period = { startMs: epochMs, endMs: epochMs };
  return subtractReleases(
    state,
    alarm.sleepBlock.groupId,
    listSleepWindows(state, alarm, period, timeZone),
  ).some((window) => containsInstant(window, epochMs));
}

/** Returns the alarm whose sleep block currently blocks the group. */
export function findActiveSleepAlarm(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): Alarm | undefined {
  return listSleepAlarms(state, groupId).find((alarm) =>
    isSleepBlockActive(state, alarm, now),
  );
}

/** Returns what ending a session of the group at `now` releases. */
function getReleaseInterval(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): Interval | undefined {
  const window = findOpenWindow(state, groupId, now);
  return (
    window && {
      startMs: now.epochMs,
      endMs: Math.min(window.endMs, now.epochMs + MAX_RELEASE_MS),
    }
  );
}

export function releaseOpenWindow(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
  includesSleepBlocks: boolean,
): StoredState {
  const interval = getReleaseInterval(state, groupId, now);
  if (!interval) {
    return state;
  }
  const keptWindows = includesSleepBlocks
    ? []
    : listSleepAlarms(state, groupId).flatMap((alarm) =>
        listSleepWindows(state, alarm, interval, now.timeZone),
      );
  const releases = subtractIntervals([interval], keptWindows);
  return updateActiveState(state, {
    releasedWindows: [
      ...state.activeState.releasedWindows,
      ...releases.map((release) => ({ groupId, ...release })),
    ],
  });
}

export function clearReleases(
  state: StoredState,
  groupId: string,
): StoredState {
  return updateActiveState(state, {
    releasedWindows: state.activeState.releasedWindows.filter(
      (release) => release.groupId !== groupId,
    ),
  });
}
