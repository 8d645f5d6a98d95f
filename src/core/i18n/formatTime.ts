import { minutesInHour } from "date-fns/constants";

import { getLocalTime, type ZonedInstant } from "../time/localTime";
import { type FigurePart, joinFigureParts, padTwoDigits } from "./figureParts";
import { i18n } from "./i18n";

/** A `minuteOfDay` of 1440 is the midnight that ends the day. */
export function getMinuteOfDayParts(
  minuteOfDay: number,
  uses24HourClock: boolean,
): FigurePart[] {
  const hour = Math.floor(minuteOfDay / minutesInHour) % 24;
  const minuteText = padTwoDigits(minuteOfDay % minutesInHour);
  if (uses24HourClock) {
    return [{ value: `${padTwoDigits(hour)}:${minuteText}` }];
  }
  return [
    {
      value: `${hour % 12 || 12}:${minuteText}`,
      unit: i18n.t(hour < 12 ? "time.am" : "time.pm"),
    },
  ];
}

/** "6:30 AM" or "06:30". */
export function formatMinuteOfDay(
  minuteOfDay: number,
  uses24HourClock: boolean,
): string {
  return joinFigureParts(getMinuteOfDayParts(minuteOfDay, uses24HourClock));
}

/** "9:00 AM – 5:00 PM". */
export function formatMinuteRange(
  startMinute: number,
  endMinute: number,
  uses24HourClock: boolean,
): string {
  return i18n.t("time.range", {
    start: formatMinuteOfDay(startMinute, uses24HourClock),
    end: formatMinuteOfDay(endMinute, uses24HourClock),
  });
}

export function getTimeParts(
  instant: ZonedInstant,
  uses24HourClock: boolean,
): FigurePart[] {
  return getMinuteOfDayParts(
    getLocalTime(instant).minuteOfDay,
    uses24HourClock,
  );
}

export function formatTime(
  instant: ZonedInstant,
  uses24HourClock: boolean,
): string {
  return joinFigureParts(getTimeParts(instant, uses24HourClock));
}
