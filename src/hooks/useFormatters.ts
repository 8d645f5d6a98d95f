import { useMemo } from "react";

import {
  formatDateWithYear,
  formatLongDate,
  formatMonthDay,
  formatRelativeDay,
  formatShortDate,
  formatTimeAndDay,
} from "../core/i18n/formatDate";
import {
  formatCountdown,
  formatDuration,
  formatRemainingTime,
  getDurationParts,
  getRemainingTimeParts,
} from "../core/i18n/formatDuration";
import { formatList } from "../core/i18n/formatList";
import {
  formatMinuteOfDay,
  formatMinuteRange,
  formatTime,
  getMinuteOfDayParts,
  getTimeParts,
} from "../core/i18n/formatTime";
import { formatDayMask, formatWeekday } from "../core/i18n/formatWeekdays";
import type { AppDependencies } from "../core/platform/AppDependencies";
import type { ZonedInstant } from "../core/time/localTime";
import { useDependencies } from "./useDependencies";

/** The settings are read at each call, because they change while the app runs. */
function createFormatters({ clock, localeSettings }: AppDependencies) {
  const uses24HourClock = () => localeSettings.uses24HourClock();
  const toInstant = (epochMs: number) => ({
    epochMs,
    timeZone: clock.getTimeZone(),
  });
  return {
    getFirstWeekday: () => localeSettings.getFirstWeekday(),
    getMinuteOfDayParts: (minuteOfDay: number) =>
      getMinuteOfDayParts(minuteOfDay, uses24HourClock()),
    formatMinuteOfDay: (minuteOfDay: number) =>
      formatMinuteOfDay(minuteOfDay, uses24HourClock()),
    formatMinuteRange: (startMinute: number, endMinute: number) =>
      formatMinuteRange(startMinute, endMinute, uses24HourClock()),
    getTimeParts: (epochMs: number) =>
      getTimeParts(toInstant(epochMs), uses24HourClock()),
    formatTime: (epochMs: number) =>
      formatTime(toInstant(epochMs), uses24HourClock()),
    formatTimeAndDay: (epochMs: number, now: ZonedInstant) =>
      formatTimeAndDay(epochMs, now, uses24HourClock()),
    formatLongDate: (epochMs: number) => formatLongDate(toInstant(epochMs)),
    formatMonthDay: (epochMs: number) => formatMonthDay(toInstant(epochMs)),
    formatShortDate: (epochMs: number) => formatShortDate(toInstant(epochMs)),
    formatDateWithYear: (epochMs: number) =>
      formatDateWithYear(toInstant(epochMs)),
    formatDayMask: (dayMask: number) =>
      formatDayMask(dayMask, localeSettings.getFirstWeekday()),
    formatRelativeDay,
    formatWeekday,
    getDurationParts,
    formatDuration,
    getRemainingTimeParts,
    formatRemainingTime,
    formatCountdown,
    formatList,
  };
}

/** Returns the formatters, bound to the phone's locale settings and time zone. */
export function useFormatters() {
  const dependencies = useDependencies();
  return useMemo(() => createFormatters(dependencies), [dependencies]);
}
