import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
} from "date-fns/constants";

import type { Alarm, SleepBlock } from "../../models/Alarm";
import type { Interval, WeeklyRange } from "../../models/BlockPlan";
import { findById } from "../../models/recordLists";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { isOccurrenceSkipped, isSameOccurrence } from "../alarms/occurrences";
import { getMinuteOfDay } from "../time/getNextOccurrence";
import { resolveWeeklyRanges } from "../time/weeklyRanges";
import { createWeeklyRanges } from "./scheduleRanges";

/** The longest time from bedtime to the alarm. */
export const MAX_SLEEP_HOURS = 16;

/** A sleep block whose alarm is not dismissed ends this long after the alarm time. */
const MAX_OVERSLEEP_MINUTES = 180;

/** Returns the minutes from bedtime to the alarm. */
export function getSleepMinutes(
  alarmTime: Pick<Alarm, "hour" | "minute">,
  { bedtimeMin }: Pick<SleepBlock, "bedtimeMin">,
): number {
  return (getMinuteOfDay(alarmTime) - bedtimeMin + minutesInDay) % minutesInDay;
}

export function listSleepAlarms(state: StoredState, groupId: string): Alarm[] {
  return state.alarms.filter((alarm) => alarm.sleepBlock?.groupId === groupId);
}

/** Expresses the sleep block as a schedule from bedtime to after the alarm time. */
export function createSleepRanges(
  alarm: Alarm,
  minutesAfterAlarm: number,
): WeeklyRange[] {
  if (!alarm.enabled || alarm.sleepBlock === null) {
    return [];
  }
  const sleepMinutes = getSleepMinutes(alarm, alarm.sleepBlock);
  return createWeeklyRanges(
    alarm.repeatDays,
    getMinuteOfDay(alarm) - sleepMinutes,
    sleepMinutes + minutesAfterAlarm,
  );
}

/** Lists the ranges up to the latest possible end of the sleep block. */
export function listSleepRanges(alarm: Alarm): WeeklyRange[] {
  return createSleepRanges(alarm, MAX_OVERSLEEP_MINUTES);
}

/** Resolves the sleep ranges around `period`, with dismissals and skips applied. */
export function listSleepWindows(
  state: StoredState,
  alarm: Alarm,
  period: Interval,
  timeZone: string,
): Interval[] {
  const windows = resolveWeeklyRanges(listSleepRanges(alarm), period, timeZone);
  return windows.flatMap((window) => {
    const occurrenceAt =
      window.endMs - MAX_OVERSLEEP_MINUTES * millisecondsInMinute;
    const override = state.activeState.sleepWindowOverrides.find(
      (item) =>
        item.alarmId === alarm.id &&
        isSameOccurrence(item.occurrenceAt, occurrenceAt),
    );
    if (override) {
      const { endMs } = override;
      return endMs === null ? [] : [{ startMs: window.startMs, endMs }];
    }
    // An occurrence before `savedAt` never rang, so no scan would end its block.
    return occurrenceAt <= alarm.savedAt ? [] : [window];
  });
}

/**
 * An override expires one day after `occurrenceAt`. One that is 12 hours or more ahead
 * is current only for a skip; otherwise the clock was set back and the alarm rings again.
 */
export function isOverrideCurrent(
  state: StoredState,
  { alarmId, occurrenceAt }: { alarmId: string; occurrenceAt: number },
  nowMs: number,
): boolean {
  if (occurrenceAt <= nowMs || isSameOccurrence(occurrenceAt, nowMs)) {
    return nowMs < occurrenceAt + millisecondsInDay;
  }
  const alarm = findById(state.alarms, alarmId);
  return alarm !== undefined && isOccurrenceSkipped(alarm, occurrenceAt);
}

export function removeSleepWindowOverride(
  state: StoredState,
  alarmId: string,
  occurrenceAt: number,
): StoredState {
  return updateActiveState(state, {
    sleepWindowOverrides: state.activeState.sleepWindowOverrides.filter(
      (item) =>
        item.alarmId !== alarmId ||
        !isSameOccurrence(item.occurrenceAt, occurrenceAt),
    ),
  });
}

/** Ends the sleep block of one occurrence at `endMs`. Null removes the block. */
export function overrideSleepWindow(
  state: StoredState,
  alarm: Alarm,
  occurrenceAt: number,
  endMs: number | null,
): StoredState {
  if (alarm.sleepBlock === null) {
    return state;
  }
  const nextState = removeSleepWindowOverride(state, alarm.id, occurrenceAt);
  return updateActiveState(nextState, {
    sleepWindowOverrides: [
      ...nextState.activeState.sleepWindowOverrides,
      { alarmId: alarm.id, occurrenceAt, endMs },
    ],
  });
}
