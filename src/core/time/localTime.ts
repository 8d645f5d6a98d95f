import { tzOffset } from "@date-fns/tz/tzOffset";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

export interface ZonedInstant {
  epochMs: number;
  timeZone: string;
}

/** A local date and time. `dayNumber` counts days since 1970-01-01. */
export interface LocalTime {
  dayNumber: number;
  minuteOfDay: number;
}

/** Memoizes `readOffsetMs` at UTC midnights, because each call formats a date. */
const midnightOffsetCache = new Map<string, number>();

function readOffsetMs(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new Error(`No UTC offset for timeZone "${timeZone}" at ${epochMs}`);
  }
  return offsetMinutes * millisecondsInMinute;
}

function getMidnightOffsetMs(utcDayNumber: number, timeZone: string): number {
  const cacheKey = `${timeZone}@${utcDayNumber}`;
  let offsetMs = midnightOffsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(utcDayNumber * millisecondsInDay, timeZone);
    midnightOffsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const utcDayNumber = Math.floor(epochMs / millisecondsInDay);
  const offsetMs = getMidnightOffsetMs(utcDayNumber, timeZone);
  const hasTransition =
    offsetMs !== getMidnightOffsetMs(utcDayNumber + 1, timeZone);
  return hasTransition ? readOffsetMs(epochMs, timeZone) : offsetMs;
}

/** Returns the instant whose UTC fields equal the local fields of `instant`. */
export function getWallClockMs({ epochMs, timeZone }: ZonedInstant): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

export function getLocalTime(instant: ZonedInstant): LocalTime {
  const wallClockMs = getWallClockMs(instant);
  const dayNumber = Math.floor(wallClockMs / millisecondsInDay);
  const millisecondOfDay = wallClockMs - dayNumber * millisecondsInDay;
  return {
    dayNumber,
    minuteOfDay: Math.floor(millisecondOfDay / millisecondsInMinute),
  };
}

/**
 * Returns the instant of a local time. A time inside a DST gap moves forward by
 * the gap, and a repeated time resolves to its first instant. `minuteOfDay` may
 * be negative or exceed one day.
 */
export function resolveLocalTime(
  { dayNumber, minuteOfDay }: LocalTime,
  timeZone: string,
): number {
  const wallClockMs =
    dayNumber * millisecondsInDay + minuteOfDay * millisecondsInMinute;
  const offsetBeforeMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

export function getDayStartMs(dayNumber: number, timeZone: string): number {
  return resolveLocalTime({ dayNumber, minuteOfDay: 0 }, timeZone);
}
