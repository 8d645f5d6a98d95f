import { minutesInDay } from "date-fns/constants";

import type { Interval, WeeklyRange } from "../../models/BlockPlan";
import { getLocalTime, resolveLocalTime } from "./localTime";
import { getWeekday } from "./weekdays";

/**
 * Resolves each instance of `ranges` that starts on a local date from the day
 * before `period` to its last day. A range lasts at most one day, so the result
 * covers `period`. The intervals are not clipped to it.
 */
export function resolveWeeklyRanges(
  ranges: readonly WeeklyRange[],
  period: Interval,
  timeZone: string,
): Interval[] {
  const getDayNumber = (epochMs: number) =>
    getLocalTime({ epochMs, timeZone }).dayNumber;
  const firstDayNumber = getDayNumber(period.startMs) - 1;
  const lastDayNumber = getDayNumber(period.endMs);
  const firstSunday = firstDayNumber - getWeekday(firstDayNumber);

  const intervals: Interval[] = [];
  for (let sunday = firstSunday; sunday <= lastDayNumber; sunday += 7) {
    const resolveMinute = (minuteOfDay: number) =>
      resolveLocalTime({ dayNumber: sunday, minuteOfDay }, timeZone);
    for (const { startMinute, endMinute } of ranges) {
      const startDayNumber = sunday + Math.floor(startMinute / minutesInDay);
      if (firstDayNumber <= startDayNumber && startDayNumber <= lastDayNumber) {
        intervals.push({
          startMs: resolveMinute(startMinute),
          endMs: resolveMinute(endMinute),
        });
      }
    }
  }
  return intervals;
}
