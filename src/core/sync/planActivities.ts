import { minutesInDay } from "date-fns/constants";

import type { MonitoredActivity, WeeklyRange } from "../../models/BlockPlan";
import { MAX_ACTIVITY_COUNT } from "../platform/ScreenTimeGate";

/** Instants at which a group's status changes and no weekly range starts or ends. */
export interface IrregularBoundaries {
  liftInstants: number[];
  shieldInstants: number[];
}

function createDailyActivity(range: WeeklyRange): MonitoredActivity {
  const startMinute = range.startMinute % minutesInDay;
  // A whole day needs only the callback at its start, and iOS refuses an empty interval.
  const durationMin =
    (range.endMinute - range.startMinute) % minutesInDay || 60;
  const endMinute = (startMinute + durationMin) % minutesInDay;
  const name = `daily.${startMinute}.${endMinute}`;
  return { kind: "daily", name, startMinute, endMinute };
}

/**
 * Plans at most `MAX_ACTIVITY_COUNT` activities. The schedule limit reserves one each
 * for a timer, a pause and both sleep blocks. On overflow the latest `shieldInstants`
 * are dropped first; the next callback or foreground then applies those shields.
 */
export function planActivities(
  weeklyRanges: readonly WeeklyRange[],
  { liftInstants, shieldInstants }: IrregularBoundaries,
): MonitoredActivity[] {
  const createOnceActivities = (instants: number[]) =>
    [...instants]
      .sort((first, second) => first - second)
      .map((endMs): MonitoredActivity => ({
        kind: "once",
        name: `once.${endMs}`,
        endMs,
      }));
  const activities = [
    ...weeklyRanges.map(createDailyActivity),
    ...createOnceActivities(liftInstants),
    ...createOnceActivities(shieldInstants),
  ];
  const activitiesByName = new Map(activities.map((item) => [item.name, item]));
  return [...activitiesByName.values()].slice(0, MAX_ACTIVITY_COUNT);
}
