import type { Interval } from "../../models/BlockPlan";
import type { ActiveSession } from "../../models/Session";

/** `plannedEnd` is null only for sessions of another kind than "timer". */
export function getTimerInterval({
  startedAt,
  plannedEnd,
}: ActiveSession): Interval {
  return { startMs: startedAt, endMs: plannedEnd ?? startedAt };
}
