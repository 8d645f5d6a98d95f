import { parseLocalDateTime } from "../../dev/phone/localDateTime";
import type { ZonedInstant } from "../../src/core/time/localTime";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DEFAULT_TIME_ZONE = "Europe/Berlin";
const DEFAULT_DATE = "2027-01-11";

/** Milliseconds since the Unix epoch, or a text for `toEpochMs`. */
export type TimeInput = number | string;

/**
 * Parses a local time: "06:00", "06:00:15" or "2027-03-28 06:00". The default
 * date is Monday 2027-01-11. A number is returned unchanged.
 */
export function toEpochMs(
  time: TimeInput,
  timeZone = DEFAULT_TIME_ZONE,
): number {
  if (typeof time === "number") {
    return time;
  }
  const dateTime = time.includes(" ") ? time : `${DEFAULT_DATE} ${time}`;
  return parseLocalDateTime(dateTime.replace(" ", "T"), timeZone);
}

/** Returns the `now` argument of a rule. */
export function toZonedInstant(
  time: TimeInput,
  timeZone = DEFAULT_TIME_ZONE,
): ZonedInstant {
  return { epochMs: toEpochMs(time, timeZone), timeZone };
}
