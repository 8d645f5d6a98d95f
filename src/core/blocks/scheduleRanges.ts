import { minutesInDay } from "date-fns/constants";

import type { WeeklyRange } from "../../models/BlockPlan";
import type { Refusal } from "../../models/Refusal";
import { MIN_WINDOW_MINUTES, type Schedule } from "../../models/Schedule";
import { listWeekdays } from "../time/weekdays";

const MINUTES_IN_WEEK = 7 * minutesInDay;

/** From midnight to midnight is a whole day; any other equal pair is 0 minutes. */
export function getWindowMinutes({
  startMin,
  endMin,
}: Pick<Schedule, "startMin" | "endMin">): number {
  const isOvernight = endMin < startMin || endMin === 0;
  return endMin - startMin + (isOvernight ? minutesInDay : 0);
}

/** Returns one range per day of `dayMask`. A negative `startMin` is the day before. */
export function createWeeklyRanges(
  dayMask: number,
  startMin: number,
  durationMin: number,
): WeeklyRange[] {
  return listWeekdays(dayMask).map((weekday) => {
    const startMinute =
      (weekday * minutesInDay + startMin + MINUTES_IN_WEEK) % MINUTES_IN_WEEK;
    return { startMinute, endMinute: startMinute + durationMin };
  });
}

export function listScheduleRanges(
  schedules: readonly Schedule[],
  groupId: string,
): WeeklyRange[] {
  return schedules
    .filter((schedule) => schedule.enabled && schedule.groupId === groupId)
    .flatMap((schedule) =>
      createWeeklyRanges(
        schedule.days,
        schedule.startMin,
        getWindowMinutes(schedule),
      ),
    );
}

export function validateSchedule(
  schedule: Pick<Schedule, "days" | "startMin" | "endMin">,
): Refusal | null {
  if (schedule.days === 0) {
    return { code: "scheduleDaysRequired" };
  }
  return getWindowMinutes(schedule) < MIN_WINDOW_MINUTES
    ? { code: "windowTooShort" }
    : null;
}
