import { tz } from "@date-fns/tz/tz";
import { getDate } from "date-fns/getDate";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { Interval } from "../../models/BlockPlan";
import { getDayStartMs, getLocalTime, type ZonedInstant } from "./localTime";

/** Returns the local calendar month that contains `now`. */
export function getMonthInterval(now: ZonedInstant): Interval {
  const zoneOptions = { in: tz(now.timeZone) };
  const firstDayNumber =
    getLocalTime(now).dayNumber - getDate(now.epochMs, zoneOptions) + 1;
  const dayCount = getDaysInMonth(now.epochMs, zoneOptions);
  return {
    startMs: getDayStartMs(firstDayNumber, now.timeZone),
    endMs: getDayStartMs(firstDayNumber + dayCount, now.timeZone),
  };
}
