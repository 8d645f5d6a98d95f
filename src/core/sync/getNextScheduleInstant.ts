import type { SystemAlarmSchedule } from "../../models/AlarmPlan";
import { getNextOccurrence } from "../time/getNextOccurrence";
import type { ZonedInstant } from "../time/localTime";
import { createDayMask } from "../time/weekdays";

/** Returns when `schedule` first fires if it is scheduled at `now`. */
export function getNextScheduleInstant(
  schedule: SystemAlarmSchedule,
  { epochMs, timeZone }: ZonedInstant,
): number {
  if (schedule.kind === "fixed") {
    return schedule.atMs;
  }
  const weekdays = schedule.kind === "weekly" ? schedule.weekdays : [];
  const repeatDays = weekdays.reduce(
    (dayMask, weekday) => dayMask + createDayMask(weekday),
    0,
  );
  return getNextOccurrence({ ...schedule, repeatDays }, epochMs, timeZone);
}
