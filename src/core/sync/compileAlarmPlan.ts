import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type {
  AlarmPlan,
  RingingSummary,
  SystemAlarm,
  SystemAlarmSchedule,
} from "../../models/AlarmPlan";
import type { Occurrence } from "../../models/Occurrence";
import { findById } from "../../models/recordLists";
import type { StoredState } from "../../models/StoredState";
import {
  createAlarmOccurrence,
  getMissedDeadline,
  listFixedOccurrences,
  listScheduledAlarms,
  MISSED_TIMEOUT_MS,
  selectPrimary,
} from "../alarms/occurrences";
import { getMinuteOfDay, splitMinuteOfDay } from "../time/getNextOccurrence";
import {
  getLocalTime,
  resolveLocalTime,
  type ZonedInstant,
} from "../time/localTime";
import { getWeekday } from "../time/weekdays";
import { createContentId } from "./createContentId";
import { getNextScheduleInstant } from "./getNextScheduleInstant";
import { PLAIN_ID_PREFIX } from "./notificationIds";
import { getSystemAlarmContent } from "./occurrenceText";
import { planAlarmSchedules } from "./planAlarmSchedules";

const FOLLOW_UP_AFTER_STOP_MS = 15_000;
const FOLLOW_UP_AFTER_INTERACTION_MS = 75_000;
const BACKUP_DELAY_MINUTES = 20;
const BACKUP_DELAY_MS = BACKUP_DELAY_MINUTES * millisecondsInMinute;
/** A weekly backup repeats while the app stays closed, so it is checked this far ahead. */
const BACKUP_WEEK_INDEXES = [0, 1, 2, 3, 4];

function createSystemAlarm(
  role: SystemAlarm["role"],
  occurrence: Occurrence,
  schedule: SystemAlarmSchedule,
): SystemAlarm {
  const fields = { role, schedule, ...getSystemAlarmContent(occurrence) };
  return { id: createContentId(fields), ...fields };
}

function planOccurrences(state: StoredState, now: ZonedInstant): SystemAlarm[] {
  return [
    ...planAlarmSchedules(state.alarms, now).map(({ alarm, schedule }) =>
      createSystemAlarm(
        "occurrence",
        createAlarmOccurrence(alarm, now.epochMs),
        schedule,
      ),
    ),
    ...listFixedOccurrences(state).map((occurrence) =>
      createSystemAlarm("occurrence", occurrence, {
        kind: "fixed",
        atMs: occurrence.firedAt,
      }),
    ),
  ];
}

/** Tests whether `backup` stays `BACKUP_DELAY_MS` after `alarm`, across DST changes too. */
function followsAlarmTime(alarm: Alarm, backup: ZonedInstant): boolean {
  const { dayNumber, minuteOfDay } = getLocalTime(backup);
  const alarmMinute = minuteOfDay - BACKUP_DELAY_MINUTES;
  const resolveMinute = (weekIndex: number, minute: number) =>
    resolveLocalTime(
      { dayNumber: dayNumber + 7 * weekIndex, minuteOfDay: minute },
      backup.timeZone,
    );
  return (
    (alarmMinute + minutesInDay) % minutesInDay === getMinuteOfDay(alarm) &&
    BACKUP_WEEK_INDEXES.every(
      (weekIndex) =>
        resolveMinute(weekIndex, minuteOfDay) -
          resolveMinute(weekIndex, alarmMinute) ===
        BACKUP_DELAY_MS,
    )
  );
}

function getBackupSchedule(
  state: StoredState,
  occurrence: Occurrence,
  backup: ZonedInstant,
): SystemAlarmSchedule {
  const alarm = findById(state.alarms, occurrence.sourceId);
  const { dayNumber, minuteOfDay } = getLocalTime(backup);
  if (!alarm || !followsAlarmTime(alarm, backup)) {
    return { kind: "fixed", atMs: backup.epochMs };
  }
  const time = splitMinuteOfDay(minuteOfDay);
  // A single weekday can be set a week ahead; "once" only a day ahead.
  return alarm.repeatDays !== 0
    ? { kind: "weekly", ...time, weekdays: [getWeekday(dayNumber)] }
    : { kind: "once", ...time };
}

/** iOS sometimes skips the stop intent, and then schedules no follow-up. */
function planBackup(
  state: StoredState,
  now: ZonedInstant,
  plannedAlarms: readonly SystemAlarm[],
): SystemAlarm[] {
  const [occurrence] = [
    ...state.activeState.ringingOccurrences,
    ...listFixedOccurrences(state),
    ...listScheduledAlarms(state.alarms).map((alarm) =>
      createAlarmOccurrence(alarm, alarm.nextFireAt),
    ),
  ]
    .filter(({ requireDock }) => requireDock)
    .filter(({ firedAt }) => firedAt + BACKUP_DELAY_MS > now.epochMs)
    // `firedAt` is later than the missed deadline only after the clock was set back.
    .filter((item) => item.firedAt + BACKUP_DELAY_MS < getMissedDeadline(item))
    .sort((first, second) => first.firedAt - second.firedAt);
  if (!occurrence) {
    return [];
  }
  const epochMs = occurrence.firedAt + BACKUP_DELAY_MS;
  const schedule = getBackupSchedule(state, occurrence, { ...now, epochMs });
  const firesAtBackupInstant = (item: SystemAlarmSchedule) =>
    getNextScheduleInstant(item, now) === epochMs;
  const isOverlapping = plannedAlarms.some((alarm) =>
    firesAtBackupInstant(alarm.schedule),
  );
  return firesAtBackupInstant(schedule) && !isOverlapping
    ? [createSystemAlarm("backup", occurrence, schedule)]
    : [];
}

/** Completes a plan for `alarms` with the follow-up of what rings at `nowMs`. */
export function createAlarmPlan(
  alarms: SystemAlarm[],
  ringingOccurrences: readonly Occurrence[],
  nowMs: number,
): AlarmPlan {
  const plan: AlarmPlan = {
    alarms,
    endedThroughMs: nowMs,
    ringing: null,
    followUpDelayMs: FOLLOW_UP_AFTER_STOP_MS,
    missedTimeoutMs: MISSED_TIMEOUT_MS,
    plainNotificationIdPrefix: PLAIN_ID_PREFIX,
  };
  const occurrence = selectPrimary(ringingOccurrences);
  if (!occurrence) {
    return plan;
  }
  const ringing: RingingSummary = {
    ...getSystemAlarmContent(occurrence),
    firedAtMs: occurrence.firedAt,
    lastInteractionMs: occurrence.lastInteractionAt,
  };
  // In-app audio follows the media volume, which can be zero.
  const followUp = createSystemAlarm("followUp", occurrence, {
    kind: "fixed",
    atMs: nowMs + FOLLOW_UP_AFTER_INTERACTION_MS,
  });
  return { ...plan, alarms: [followUp, ...alarms], ringing };
}

export function compileAlarmPlan(
  state: StoredState,
  now: ZonedInstant,
): AlarmPlan {
  const alarms = planOccurrences(state, now);
  return createAlarmPlan(
    [...alarms, ...planBackup(state, now, alarms)],
    state.activeState.ringingOccurrences,
    now.epochMs,
  );
}
