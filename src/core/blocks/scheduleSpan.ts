import type { Schedule } from "../../models/Schedule";

type ScheduleHours = Pick<Schedule, "startMin" | "endMin">;

export const ALL_DAY_HOURS: ScheduleHours = { startMin: 0, endMin: 0 };

export function isAllDay({ startMin, endMin }: ScheduleHours): boolean {
  return startMin === 0 && endMin === 0;
}

/** A window that ends at midnight does not reach into the next day. */
export function isOvernight({ startMin, endMin }: ScheduleHours): boolean {
  return endMin > 0 && endMin < startMin;
}
