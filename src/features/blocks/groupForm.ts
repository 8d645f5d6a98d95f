import { v4 as createId } from "uuid";
import { z } from "zod/v3";

import { validateSchedule } from "../../core/blocks/scheduleRanges";
import { validateSelection } from "../../core/blocks/selection";
import { WEEKDAYS_MASK } from "../../core/time/weekdays";
import { blockGroupSchema } from "../../models/BlockGroup";
import { nameInputSchema } from "../../models/fields";
import { findById } from "../../models/recordLists";
import { type Schedule, scheduleSchema } from "../../models/Schedule";
import type { StoredState } from "../../models/StoredState";

/** The pages of the group editor, which share one form. */
export type GroupEditorParamList = {
  GroupForm: undefined;
  ScheduleEditor: { schedule: Schedule; isNew: boolean };
};

export const DEFAULT_SCHEDULE_HOURS = { startMin: 9 * 60, endMin: 17 * 60 };

export const groupFormSchema = blockGroupSchema.extend({
  name: nameInputSchema,
  selection: blockGroupSchema.shape.selection.superRefine(
    (selection, context) => {
      const refusal = validateSelection(selection);
      if (refusal) {
        context.addIssue({ code: "custom", message: refusal.code });
      }
    },
  ),
  schedules: z.array(scheduleSchema),
});

export const scheduleFormSchema = scheduleSchema.superRefine(
  (schedule, context) => {
    const refusal = validateSchedule(schedule);
    if (refusal) {
      const path = [refusal.code === "windowTooShort" ? "endMin" : "days"];
      context.addIssue({ code: "custom", message: refusal.code, path });
    }
  },
);

export type GroupFormValues = z.infer<typeof groupFormSchema>;

/** Returns the values of a new group if `groupId` names no stored one. */
export function createGroupFormValues(
  state: StoredState,
  groupId: string | null,
): GroupFormValues {
  const group = findById(state.blockGroups, groupId) ?? {
    id: createId(),
    name: "",
    selection: null,
    denyRemoval: true,
    denyInstall: false,
    denyPurchases: false,
    denyMature: false,
    requireDockToUnlock: true,
  };
  const schedules = state.schedules.filter((item) => item.groupId === group.id);
  return { ...group, schedules };
}

export function createSchedule(groupId: string): Schedule {
  return {
    id: createId(),
    groupId,
    days: WEEKDAYS_MASK,
    ...DEFAULT_SCHEDULE_HOURS,
    enabled: true,
  };
}
