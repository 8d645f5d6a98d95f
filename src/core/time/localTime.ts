import { tzOffset } from "@date-fns/tz/tzOffset";
import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
} from "date-fns/constants";

export interface ZonedInstant {
  epochMs: number;
  timeZone: string;
}

/** A local date and time. `dayNumber` counts days since 1970-01-01. */
export interface LocalTime {
  dayNumber: number;
  minuteOfDay: number;
}

/** The UTC offsets of one UTC day, which has at most one transition. */
interface DayOffsets {
  beforeMs: number;
  afterMs: number;
  transitionMs: number;
}

/** By zone and UTC day number, because each `readOffsetMs` formats a date. */
const offsetCache = new Map<string, Map<number, DayOffsets>>();

function readOffsetMs(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new Error(`No UTC offset for timeZone "${timeZone}" at ${epochMs}`);
  }
  return offsetMinutes * millisecondsInMinute;
}

/** Finds the transition, if there is one, by a binary search over the day's minutes. */
function readDayOffsets(utcDayNumber: number, timeZone: string): DayOffsets {
  const toEpochMs = (minute: number) =>
    utcDayNumber * millisecondsInDay + minute * millisecondsInMinute;
  const beforeMs = readOffsetMs(toEpochMs(0), timeZone);
  const afterMs = readOffsetMs(toEpochMs(minutesInDay), timeZone);
  let lowMinute = 0;
  let highMinute = minutesInDay;
  while (beforeMs !== afterMs && highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (readOffsetMs(toEpochMs(middleMinute), timeZone) === beforeMs) {
      lowMinute = middleMinute;
    } else {
      highMinute = middleMinute;
    }
  }
  return { beforeMs, afterMs, transitionMs: toEpochMs(highMinute) };
}

export function getOffsetMs(epochMs: number, timeZone: string): number {
  const utcDayNumber = Math.floor(epochMs / millisecondsInDay);
  let offsets = offsetCache.get(timeZone)?.get(utcDayNumber);
  if (!offsets) {
    offsets = readDayOffsets(utcDayNumber, timeZone);
    const offsetsByDay = offsetCache.get(timeZone) ?? new Map();
    offsetCache.set(timeZone, offsetsByDay.set(utcDayNumber, offsets));
  }
  return epochMs < offsets.transitionMs ? offsets.beforeMs : offsets.afterMs;
}

/**
 * Returns `storedInstant`, in `currentTimeZone` if its own zone is unknown. Hermes
 * rejects some names, such as Asia/Kolkata, unless they are the device's zone.
 */
export function withSupportedTimeZone(
  { epochMs, timeZone }: ZonedInstant,
  currentTimeZone: string,
): ZonedInstant {
  const isSupported =
    offsetCache.has(timeZone) ||
    !Number.isNaN(tzOffset(timeZone, new Date(epochMs)));
  return { epochMs, timeZone: isSupported ? timeZone : currentTimeZone };
}

/** Returns the instant whose UTC fields equal the local fields of `instant`. */
export function getWallClockMs({ epochMs, timeZone }: ZonedInstant): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

/** Formats the local time as `yyyy-MM-ddTHH:mm:ss`, which sorts chronologically. */
export function formatLocalDateTime(instant: ZonedInstant): string {
  return new Date(getWallClockMs(instant)).toISOString().slice(0, 19);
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
 * Returns the instant of a local time. A skipped or repeated local time uses the
 * UTC offset before the transition, so a skipped 02:30 becomes 03:30. `minuteOfDay`
 * may be negative or exceed one day.
 */
export function resolveLocalTime(
  { dayNumber, minuteOfDay }: LocalTime,
  timeZone: string,
): number {
  const wallClockMs =
    dayNumber * millisecondsInDay + minuteOfDay * millisecondsInMinute;
  const offsetBeforeMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  if (offsetBeforeMs === offsetAfterMs) {
    return wallClockMs - offsetBeforeMs;
  }
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

export function getDayStartMs(dayNumber: number, timeZone: string): number {
  return resolveLocalTime({ dayNumber, minuteOfDay: 0 }, timeZone);
}
