import isEqual from "fast-deep-equal";

import { type BlockGroup, MAX_GROUP_COUNT } from "../../models/BlockGroup";
import { nameInputSchema } from "../../models/fields";
import { findById, removeById, upsertById } from "../../models/recordLists";
import { isRefusal, parseTextInput, type Refusal } from "../../models/Refusal";
import { MAX_SCHEDULE_COUNT, type Schedule } from "../../models/Schedule";
import type { StoredState } from "../../models/StoredState";
import { isGroupLocked } from "../blocks/locks";
import { countSchedules } from "../blocks/scheduleLimits";
import { validateSchedule } from "../blocks/scheduleRanges";
import { validateSelection } from "../blocks/selection";
import { listSleepAlarms } from "../blocks/sleepWindows";
import { clearReleases } from "../blocks/windows";
import { LOCK_KEYS } from "../storage/storageKeys";
import type { Command } from "./Command";
import { validateEditLock } from "./requireScan";

function validateLimits(state: StoredState): Refusal | null {
  if (state.blockGroups.length > MAX_GROUP_COUNT) {
    return { code: "groupLimitReached" };
  }
  return countSchedules(state) > MAX_SCHEDULE_COUNT
    ? { code: "scheduleLimitReached" }
    : null;
}

function upsertGroup(
  state: StoredState,
  group: BlockGroup,
  schedules: Schedule[],
): StoredState {
  const nextState = {
    ...state,
    blockGroups: upsertById(state.blockGroups, group),
    schedules: [
      ...state.schedules.filter(({ groupId }) => groupId !== group.id),
      ...schedules,
    ],
  };
  const hasChangedSchedule = schedules.some(
    (schedule) => !isEqual(schedule, findById(state.schedules, schedule.id)),
  );
  return hasChangedSchedule ? clearReleases(nextState, group.id) : nextState;
}

/** Adds or replaces the group with `group.id`, and replaces all of its schedules. */
export function saveGroup(group: BlockGroup, schedules: Schedule[]): Command {
  return {
    mode: "blockEdit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, { now, permissions }) {
      if (isGroupLocked(state, group.id, now)) {
        return { code: "groupLocked" };
      }
      if (permissions.screenTime !== "granted") {
        return { code: "screenTimeRequired" };
      }
      const name = parseTextInput(nameInputSchema, group.name);
      if (isRefusal(name)) {
        return name;
      }
      const nextState = upsertGroup(state, { ...group, name }, schedules);
      return (
        validateSelection(group.selection) ??
        schedules.map(validateSchedule).find(isRefusal) ??
        validateLimits(nextState) ??
        nextState
      );
    },
  };
}

/** Also removes its schedules and sleep blocks, and ends its session. */
export function deleteGroup(groupId: string): Command {
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      if (isGroupLocked(state, groupId, context.now)) {
        return { code: "groupLocked" };
      }
      // Removing a sleep block is an edit of its alarm.
      return (
        validateEditLock(state, context, listSleepAlarms(state, groupId)) ?? {
          ...state,
          blockGroups: removeById(state.blockGroups, groupId),
        }
      );
    },
  };
}
