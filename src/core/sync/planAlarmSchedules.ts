import type { Alarm } from "../../models/Alarm";
import type { SystemAlarmSchedule } from "../../models/AlarmPlan";
import { isOccurrenceSkipped, selectPrimary } from "../alarms/occurrences";
import {
  getMinuteOfDay,
  getNextOccurrence,
  splitMinuteOfDay,
} from "../time/getNextOccurrence";
import type { ZonedInstant } from "../time/localTime";
import {
  createDayMask,
  EVERY_DAY_MASK,
  hasWeekday,
  listWeekdays,
} from "../time/weekdays";

/** How many fixed alarms replace a weekly one whose next date is an exception. */
const REPLACEMENT_ALARM_COUNT = 4;

export interface AlarmSchedule {
  alarm: Alarm;
  schedule: SystemAlarmSchedule;
}

/** Plans the alarms that share `minuteOfDay`, with one of them on each weekday. */
function planMinute(
  alarms: Alarm[],
  minuteOfDay: number,
  now: ZonedInstant,
): AlarmSchedule[] {
  const time = splitMinuteOfDay(minuteOfDay);
  const weekdaysByAlarm = new Map<Alarm, number[]>();
  const exceptions: AlarmSchedule[] = [];

  for (const weekday of listWeekdays(EVERY_DAY_MASK)) {
    const weeklyTime = { ...time, repeatDays: createDayMask(weekday) };
    let atMs = getNextOccurrence(weeklyTime, now.epochMs, now.timeZone);
    const repeatingAlarms = alarms.filter(({ repeatDays }) =>
      hasWeekday(repeatDays, weekday),
    );
    const weeklyAlarm = selectPrimary(repeatingAlarms);
    const nextAlarm = selectPrimary([
      ...repeatingAlarms.filter((alarm) => !isOccurrenceSkipped(alarm, atMs)),
      ...alarms.filter(
        ({ repeatDays, nextFireAt }) => repeatDays === 0 && nextFireAt === atMs,
      ),
    ]);

    if (weeklyAlarm && nextAlarm === weeklyAlarm) {
      const weekdays = weekdaysByAlarm.get(weeklyAlarm) ?? [];
      weekdaysByAlarm.set(weeklyAlarm, [...weekdays, weekday]);
      continue;
    }
    if (nextAlarm) {
      const schedule: SystemAlarmSchedule =
        nextAlarm.repeatDays === 0
          ? { kind: "once", ...time }
          : { kind: "fixed", atMs };
      exceptions.push({ alarm: nextAlarm, schedule });
    }
    // A weekly system alarm cannot omit one date.
    for (
      let index = 0;
      weeklyAlarm && index < REPLACEMENT_ALARM_COUNT;
      index += 1
    ) {
      atMs = getNextOccurrence(weeklyTime, atMs, now.timeZone);
      exceptions.push({
        alarm: weeklyAlarm,
        schedule: { kind: "fixed", atMs },
      });
    }
  }

  const weeklySchedules = [...weekdaysByAlarm].map(
    ([alarm, weekdays]): AlarmSchedule => ({
      alarm,
      schedule: { kind: "weekly", ...time, weekdays },
    }),
  );
  return [...weeklySchedules, ...exceptions];
}

/**
 * Plans one system alarm per weekday and minute, because overlapping system alarms
 * can silence each other. An alarm that requires a dock takes precedence.
 */
export function planAlarmSchedules(
  alarms: readonly Alarm[],
  now: ZonedInstant,
): AlarmSchedule[] {
  const enabledAlarms = alarms.filter((alarm) => alarm.enabled);
  return [...new Set(enabledAlarms.map(getMinuteOfDay))].flatMap(
    (minuteOfDay) =>
      planMinute(
        enabledAlarms.filter((alarm) => getMinuteOfDay(alarm) === minuteOfDay),
        minuteOfDay,
        now,
      ),
  );
}
