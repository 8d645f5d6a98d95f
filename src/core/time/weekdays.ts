/* eslint-disable no-bitwise -- A day mask has bit 0 for Sunday to bit 6 for Saturday. */

export const EVERY_DAY_MASK = 0b1111111;
export const WEEKDAYS_MASK = 0b0111110;
export const WEEKEND_MASK = 0b1000001;

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Day number 0, 1970-01-01, was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dayNumber: number): number {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}

export function hasWeekday(dayMask: number, weekday: number): boolean {
  return (dayMask & (1 << weekday)) !== 0;
}

export function toggleWeekday(dayMask: number, weekday: number): number {
  return dayMask ^ (1 << weekday);
}

export function createDayMask(weekday: number): number {
  return 1 << weekday;
}

/** Lists the weekdays of `dayMask` in a week that starts on `firstWeekday`. */
export function listWeekdays(dayMask: number, firstWeekday = 0): number[] {
  return ALL_WEEKDAYS.map((index) => (firstWeekday + index) % 7).filter(
    (weekday) => hasWeekday(dayMask, weekday),
  );
}
