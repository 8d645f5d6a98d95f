import type { GroupPlan, Interval } from "../../models/BlockPlan";
import { containsInstant } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { resolveWeeklyRanges } from "../time/weeklyRanges";

/** "paused" keeps the restrictions and lifts the shields. */
export type GroupStatus = "clear" | "paused" | "shielded";

/**
 * Evaluates a group's plan at exactly `now`; callers add the plan's boundary
 * tolerance. DaydockKit repeats this function for the monitor extension, and
 * both pass the same fixtures.
 */
export function evaluateGroupPlan(
  plan: GroupPlan,
  { epochMs, timeZone }: ZonedInstant,
): GroupStatus {
  const containsNow = (interval: Interval) =>
    containsInstant(interval, epochMs);
  const isBlocked = plan.blockedIntervals.some(({ startMs, endMs }) =>
    containsNow({ startMs, endMs: endMs ?? Infinity }),
  );
  const isInWeeklyRange = resolveWeeklyRanges(
    plan.weeklyRanges,
    { startMs: epochMs, endMs: epochMs },
    timeZone,
  ).some(containsNow);
  const isReleased = plan.releasedIntervals.some(containsNow);

  if (!isBlocked && (!isInWeeklyRange || isReleased)) {
    return "clear";
  }
  return plan.pause && containsNow(plan.pause) ? "paused" : "shielded";
}
