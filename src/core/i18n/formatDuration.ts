import {
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";

import { type FigurePart, joinFigureParts, padTwoDigits } from "./figureParts";
import { i18n } from "./i18n";

/** Returns the largest non-zero unit, and the next unit unless that is zero. */
function splitSeconds(
  totalSeconds: number,
  zeroUnit: "minute" | "second",
): FigurePart[] {
  const amounts = [
    { unit: "day", amount: Math.floor(totalSeconds / secondsInDay) },
    {
      unit: "hour",
      amount: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    },
    {
      unit: "minute",
      amount: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    },
    { unit: "second", amount: totalSeconds % secondsInMinute },
  ] as const;
  const firstIndex = amounts.findIndex(({ amount }) => amount > 0);
  if (firstIndex === -1) {
    return [{ value: "0", unit: i18n.t(`time.units.${zeroUnit}`) }];
  }
  return amounts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ amount }) => amount > 0)
    .map(({ unit, amount }) => ({
      value: String(amount),
      unit: i18n.t(`time.units.${unit}`),
    }));
}

/** Rounds to the nearest second. A negative `durationMs` reads as zero. */
export function getDurationParts(durationMs: number): FigurePart[] {
  return splitSeconds(Math.round(durationMs / millisecondsInSecond), "second");
}

/** "1 min 12 s", "25 min" or "8 h". */
export function formatDuration(durationMs: number): string {
  return joinFigureParts(getDurationParts(durationMs));
}

/** Rounds up to a minute, so that "0 min" never shows while time remains. */
export function getRemainingTimeParts(remainingMs: number): FigurePart[] {
  const minuteCount = Math.ceil(remainingMs / millisecondsInMinute);
  return splitSeconds(minuteCount * secondsInMinute, "minute");
}

/** "7 h 48 min". */
export function formatRemainingTime(remainingMs: number): string {
  return joinFigureParts(getRemainingTimeParts(remainingMs));
}

/** "17:32" or "1:05:00", rounded up to a second. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(
    0,
    Math.ceil(remainingMs / millisecondsInSecond),
  );
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const secondsText = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
