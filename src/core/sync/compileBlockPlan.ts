import type { BlockGroup } from "../../models/BlockGroup";
import type { BlockPlan, GroupPlan, Interval } from "../../models/BlockPlan";
import type { StoredState } from "../../models/StoredState";
import { listScheduleRanges } from "../blocks/scheduleRanges";
import { findGroupSession, findRunningPause } from "../blocks/sessions";
import { listSleepAlarms, listSleepRanges } from "../blocks/sleepWindows";
import { getPlanningPeriod, listWindows } from "../blocks/windows";
import { subtractIntervals } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { resolveWeeklyRanges } from "../time/weeklyRanges";
import { type IrregularBoundaries, planActivities } from "./planActivities";

const BOUNDARY_TOLERANCE_MS = 15_000;

function compileGroup(
  state: StoredState,
  group: BlockGroup,
  selectionToken: string,
  { epochMs: nowMs, timeZone }: ZonedInstant,
): { plan: GroupPlan } & IrregularBoundaries {
  const sleepRanges = listSleepAlarms(state, group.id).flatMap(listSleepRanges);
  const weeklyRanges = [
    ...listScheduleRanges(state.schedules, group.id),
    ...sleepRanges,
  ];
  // `actualWindows` differ from `weeklyWindows` by releases, skips and dismissals.
  const period = getPlanningPeriod(nowMs, nowMs);
  const weeklyWindows = resolveWeeklyRanges(weeklyRanges, period, timeZone);
  const actualWindows = listWindows(state, group.id, period, timeZone);
  const isCurrent = ({ endMs }: Interval) => endMs > nowMs;
  const isIrregular = (epochMs: number) =>
    epochMs > nowMs &&
    !weeklyWindows.some(
      ({ startMs, endMs }) => startMs === epochMs || endMs === epochMs,
    );

  const session = findGroupSession(state, group.id);
  const pause = (session && findRunningPause(session, nowMs)) ?? null;
  // Starts at 0, so that a clock set back does not precede the session.
  const sessionIntervals =
    session && session.kind !== "scheduled"
      ? [{ startMs: 0, endMs: session.plannedEnd }]
      : [];

  const { denyRemoval, denyInstall, denyPurchases, denyMature } = group;
  const requireAutomaticTime =
    group.requireDockToUnlock ||
    sleepRanges.length > 0 ||
    session?.requireDockToCancel === true;
  return {
    plan: {
      groupId: group.id,
      selectionToken,
      restrictions: {
        denyRemoval,
        denyInstall,
        denyPurchases,
        denyMature,
        requireAutomaticTime,
      },
      weeklyRanges,
      blockedIntervals: [
        ...sessionIntervals,
        ...subtractIntervals(actualWindows, weeklyWindows).filter(isCurrent),
      ],
      releasedIntervals: subtractIntervals(weeklyWindows, actualWindows).filter(
        isCurrent,
      ),
      pause,
    },
    liftInstants: [
      ...sessionIntervals.flatMap(({ endMs }) => endMs ?? []),
      ...actualWindows.map(({ endMs }) => endMs).filter(isIrregular),
    ],
    shieldInstants: [
      ...(pause ? [pause.endMs] : []),
      ...actualWindows.map(({ startMs }) => startMs).filter(isIrregular),
    ],
  };
}

export function compileBlockPlan(
  state: StoredState,
  now: ZonedInstant,
): BlockPlan {
  const results = state.blockGroups.flatMap((group) =>
    group.selection
      ? compileGroup(state, group, group.selection.token, now)
      : [],
  );
  const groups = results.map(({ plan }) => plan);
  return {
    groups,
    activities: planActivities(
      groups.flatMap(({ weeklyRanges }) => weeklyRanges),
      {
        liftInstants: results.flatMap(({ liftInstants }) => liftInstants),
        shieldInstants: results.flatMap(({ shieldInstants }) => shieldInstants),
      },
    ),
    boundaryToleranceMs: BOUNDARY_TOLERANCE_MS,
  };
}
