import { validateTimerDuration } from "../../core/timer/timerDuration";

/** Returns the minutes, or null unless `text` is a whole number in the allowed range. */
export function parseDurationText(text: string): number | null {
  const durationMin = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return validateTimerDuration(durationMin) ? null : durationMin;
}
