import { useFormContext, useWatch } from "react-hook-form";

import { removeById, upsertById } from "../../../models/recordLists";
import type { Schedule } from "../../../models/Schedule";
import type { GroupFormValues } from "../groupForm";

/** Edits the schedules of the group form. Nothing is stored until the group is saved. */
export function useDraftSchedules() {
  const { control, setValue } = useFormContext<GroupFormValues>();
  const schedules = useWatch({ control, name: "schedules" });
  const setSchedules = (nextSchedules: Schedule[]) =>
    setValue("schedules", nextSchedules, { shouldDirty: true });

  return {
    schedules,
    upsertSchedule: (schedule: Schedule) =>
      setSchedules(upsertById(schedules, schedule)),
    removeSchedule: (scheduleId: string) =>
      setSchedules(removeById(schedules, scheduleId)),
  };
}
