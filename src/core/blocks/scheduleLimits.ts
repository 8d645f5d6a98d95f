import { minutesInHour } from "date-fns/constants";

import { type AlarmInput, MAX_SLEEP_BLOCK_COUNT } from "../../models/Alarm";
import { findById, removeById } from "../../models/recordLists";
import type { Refusal } from "../../models/Refusal";
import { MAX_SCHEDULE_COUNT, MIN_WINDOW_MINUTES } from "../../models/Schedule";
import type { StoredState } from "../../models/StoredState";
import { getSleepMinutes, MAX_SLEEP_HOURS } from "./sleepWindows";

function countSleepBlocks(alarms: readonly AlarmInput[]): number {
  return alarms.filter((alarm) => alarm.sleepBlock !== null).length;
}

/** Counts toward `MAX_SCHEDULE_COUNT`, whether enabled or not. */
export function countSchedules({
  schedules,
  alarms,
}: Pick<StoredState, "schedules" | "alarms">): number {
  return schedules.length + countSleepBlocks(alarms);
}

export function validateSleepBlock(
  state: StoredState,
  alarm: AlarmInput,
): Refusal | null {
  if (alarm.sleepBlock === null) {
    return null;
  }
  if (!alarm.requireDock || alarm.repeatDays === 0) {
    return { code: "sleepBlockNeedsDockAlarm" };
  }
  if (!findById(state.blockGroups, alarm.sleepBlock.groupId)) {
    return { code: "groupRequired" };
  }
  const sleepMinutes = getSleepMinutes(alarm, alarm.sleepBlock);
  if (
    sleepMinutes < MIN_WINDOW_MINUTES ||
    sleepMinutes > MAX_SLEEP_HOURS * minutesInHour
  ) {
    return { code: "bedtimeOutOfRange" };
  }
  const alarms = removeById(state.alarms, alarm.id);
  if (countSleepBlocks(alarms) >= MAX_SLEEP_BLOCK_COUNT) {
    return { code: "sleepBlockLimitReached" };
  }
  return countSchedules({ ...state, alarms }) >= MAX_SCHEDULE_COUNT
    ? { code: "scheduleLimitReached" }
    : null;
}
