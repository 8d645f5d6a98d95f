import type { Interval } from "../../models/BlockPlan";

export function containsInstant(interval: Interval, epochMs: number): boolean {
  return interval.startMs <= epochMs && epochMs < interval.endMs;
}

/** Returns the union, ascending. Intervals that touch become one. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals: Interval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}

/** Returns the parts of `intervals` outside `removedIntervals`, ascending. */
export function subtractIntervals(
  intervals: readonly Interval[],
  removedIntervals: readonly Interval[],
): Interval[] {
  const gaps = mergeIntervals(removedIntervals);
  return mergeIntervals(intervals).flatMap(({ startMs, endMs }) => {
    const parts: Interval[] = [];
    let partStartMs = startMs;
    for (const gap of gaps) {
      if (gap.endMs > startMs && gap.startMs < endMs) {
        parts.push({ startMs: partStartMs, endMs: gap.startMs });
        partStartMs = gap.endMs;
      }
    }
    parts.push({ startMs: partStartMs, endMs });
    return parts.filter((part) => part.startMs < part.endMs);
  });
}
