import type { Alarm } from "../../models/Alarm";
import type { WeeklyRange } from "../../models/BlockPlan";
import type { StoredState } from "../../models/StoredState";
import { mergeIntervals } from "../time/intervals";
import {
  getDayStartMs,
  getLocalTime,
  type ZonedInstant,
} from "../time/localTime";
import { resolveWeeklyRanges } from "../time/weeklyRanges";
import { listScheduleRanges } from "./scheduleRanges";
import { createSleepRanges, listSleepAlarms } from "./sleepWindows";

/** Each bound is a fraction of the local day, from 0 to 1. */
interface DayRange {
  start: number;
  end: number;
}

/** Unlike `listSleepRanges`, assumes that the alarm is dismissed on time. */
function listExpectedSleepRanges(alarm: Alarm): WeeklyRange[] {
  return createSleepRanges(alarm, alarm.sleepBlock?.extraMin ?? 0);
}

/** Lists the parts of today that the group's schedules and sleep blocks cover. */
export function listDayRanges(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): DayRange[] {
  const { dayNumber } = getLocalTime(now);
  const day = {
    startMs: getDayStartMs(dayNumber, now.timeZone),
    endMs: getDayStartMs(dayNumber + 1, now.timeZone),
  };
  const weeklyRanges = [
    ...listScheduleRanges(state.schedules, groupId),
    ...listSleepAlarms(state, groupId).flatMap(listExpectedSleepRanges),
  ];
  const clippedWindows = resolveWeeklyRanges(
    weeklyRanges,
    day,
    now.timeZone,
  ).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, day.startMs),
    endMs: Math.min(endMs, day.endMs),
  }));
  const toFraction = (epochMs: number) =>
    (epochMs - day.startMs) / (day.endMs - day.startMs);
  return mergeIntervals(clippedWindows).map(({ startMs, endMs }) => ({
    start: toFraction(startMs),
    end: toFraction(endMs),
  }));
}
