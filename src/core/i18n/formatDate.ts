import { daysInWeek } from "date-fns/constants";

import {
  getLocalTime,
  getWallClockMs,
  type ZonedInstant,
} from "../time/localTime";
import { formatTime } from "./formatTime";
import { formatWeekday } from "./formatWeekdays";
import { i18n } from "./i18n";

const MONTH_KEYS = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
] as const;
const ADJACENT_DAY_KEYS = ["yesterday", "today", "tomorrow"] as const;

function getDateFields(instant: ZonedInstant, width: "long" | "short") {
  const wallClock = new Date(getWallClockMs(instant));
  const monthKey = MONTH_KEYS[wallClock.getUTCMonth()];
  return {
    weekday: formatWeekday(wallClock.getUTCDay(), width),
    day: wallClock.getUTCDate(),
    month: monthKey && i18n.t(`time.months.${width}.${monthKey}`),
    year: wallClock.getUTCFullYear(),
  };
}

/** "Monday, January 11". */
export function formatLongDate(instant: ZonedInstant): string {
  return i18n.t("time.date.long", getDateFields(instant, "long"));
}

/** "January 11". */
export function formatMonthDay(instant: ZonedInstant): string {
  return i18n.t("time.date.monthDay", getDateFields(instant, "long"));
}

/** "Jan 11". */
export function formatShortDate(instant: ZonedInstant): string {
  return i18n.t("time.date.monthDay", getDateFields(instant, "short"));
}

/** "Jan 11, 2027". */
export function formatDateWithYear(instant: ZonedInstant): string {
  return i18n.t("time.date.withYear", getDateFields(instant, "short"));
}

function getDayOffset(epochMs: number, now: ZonedInstant): number {
  return (
    getLocalTime({ ...now, epochMs }).dayNumber - getLocalTime(now).dayNumber
  );
}

/** "Yesterday", "Today", "Tomorrow", a weekday up to 6 days ahead, or "Jan 18". */
export function formatRelativeDay(epochMs: number, now: ZonedInstant): string {
  const dayOffset = getDayOffset(epochMs, now);
  const adjacentDayKey = ADJACENT_DAY_KEYS[dayOffset + 1];
  if (adjacentDayKey) {
    return i18n.t(`time.relativeDay.${adjacentDayKey}`);
  }
  const instant = { ...now, epochMs };
  return dayOffset > 0 && dayOffset < daysInWeek
    ? getDateFields(instant, "long").weekday
    : formatShortDate(instant);
}

/** "6:30 AM tomorrow", "6:30 AM on Friday" or "6:30 AM on Jan 18". */
export function formatTimeAndDay(
  epochMs: number,
  now: ZonedInstant,
  uses24HourClock: boolean,
): string {
  const dayKey = ADJACENT_DAY_KEYS[getDayOffset(epochMs, now) + 1] ?? "other";
  return i18n.t(`time.timeAndDay.${dayKey}`, {
    time: formatTime({ ...now, epochMs }, uses24HourClock),
    day: formatRelativeDay(epochMs, now),
  });
}
