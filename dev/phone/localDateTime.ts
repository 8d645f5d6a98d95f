import { millisecondsInMinute } from "date-fns/constants";

import { getLocalTime, resolveLocalTime } from "../../src/core/time/localTime";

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
