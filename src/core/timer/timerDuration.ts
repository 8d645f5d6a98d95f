import type { Refusal } from "../../models/Refusal";
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from "../../models/Session";

export function validateTimerDuration(durationMin: number): Refusal | null {
  const isValid =
    Number.isInteger(durationMin) &&
    durationMin >= MIN_TIMER_MINUTES &&
    durationMin <= MAX_TIMER_MINUTES;
  return isValid ? null : { code: "timerDurationOutOfRange" };
}
