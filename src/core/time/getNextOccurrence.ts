import { millisecondsInHour, minutesInHour } from "date-fns/constants";

import type { AlarmTime } from "../../models/Alarm";
import { getLocalTime, resolveLocalTime } from "./localTime";
import { getWeekday, hasWeekday } from "./weekdays";

const MAX_DST_GAP_MS = 2 * millisecondsInHour;

export function getMinuteOfDay(time: { hour: number; minute: number }): number {
  return time.hour * minutesInHour + time.minute;
}

export function splitMinuteOfDay(minuteOfDay: number) {
  return {
    hour: Math.floor(minuteOfDay / minutesInHour),
    minute: minuteOfDay % minutesInHour,
  };
}

/** Returns the first occurrence strictly after `afterMs`. */
export function getNextOccurrence(
  alarmTime: AlarmTime,
  afterMs: number,
  timeZone: string,
): number {
  const { repeatDays } = alarmTime;
  const minuteOfDay = getMinuteOfDay(alarmTime);
  // A DST gap can move a time of the previous day past midnight.
  const firstDayNumber = getLocalTime({
    epochMs: afterMs - MAX_DST_GAP_MS,
    timeZone,
  }).dayNumber;
  for (let dayNumber = firstDayNumber; ; dayNumber += 1) {
    if (repeatDays === 0 || hasWeekday(repeatDays, getWeekday(dayNumber))) {
      const epochMs = resolveLocalTime({ dayNumber, minuteOfDay }, timeZone);
      if (epochMs > afterMs) {
        return epochMs;
      }
    }
  }
}
