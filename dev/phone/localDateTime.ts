import { millisecondsInMinute } from "date-fns/constants";

import {
  getLocalTime,
  getWallClockMs,
  resolveLocalTime,
  type ZonedInstant,
} from "../../src/core/time/localTime";

/** Returns the local time as `yyyy-MM-ddTHH:mm:ss`. */
export function formatLocalDateTime(instant: ZonedInstant): string {
  return new Date(getWallClockMs(instant)).toISOString().slice(0, 19);
}

/** Parses `yyyy-MM-ddTHH:mm`, with optional seconds, as a time in `timeZone`. */
export function parseLocalDateTime(text: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${text}Z`);
  if (Number.isNaN(wallClockMs)) {
    throw new Error(`"${text}" is not in the format yyyy-MM-ddTHH:mm[:ss]`);
  }
  const localTime = getLocalTime({ epochMs: wallClockMs, timeZone: "UTC" });
  return (
    resolveLocalTime(localTime, timeZone) + (wallClockMs % millisecondsInMinute)
  );
}
