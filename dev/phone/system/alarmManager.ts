import { millisecondsInMinute } from "date-fns/constants";

import { getNextOccurrence } from "../../../src/core/time/getNextOccurrence";
import type { ZonedInstant } from "../../../src/core/time/localTime";
import { toggleWeekday } from "../../../src/core/time/weekdays";
import type {
  SystemAlarm,
  SystemAlarmSchedule,
} from "../../../src/models/AlarmPlan";
import type { PhoneState } from "../PhoneState";

/** An unattended alert ends after this long, without the stop intent. */
const ALERT_DURATION_MS = 15 * millisecondsInMinute;

function getNextFireMs(
  schedule: SystemAlarmSchedule,
  { epochMs, timeZone }: ZonedInstant,
): number {
  if (schedule.kind === "fixed") {
    return schedule.atMs;
  }
  const repeatDays =
    schedule.kind === "weekly" ? schedule.weekdays.reduce(toggleWeekday, 0) : 0;
  return getNextOccurrence({ ...schedule, repeatDays }, epochMs, timeZone);
}

export function registerAlarm(state: PhoneState, alarm: SystemAlarm): void {
  const nextFireMs = getNextFireMs(alarm.schedule, state);
  if (nextFireMs <= state.epochMs) {
    throw new Error(
      `atMs ${nextFireMs} of alarm "${alarm.id}" is not after ${state.epochMs}`,
    );
  }
  cancelAlarm(state, alarm.id);
  state.systemAlarms.registered.push({ alarm, nextFireMs });
}

export function cancelAlarm({ systemAlarms }: PhoneState, id: string): void {
  if (systemAlarms.alert?.alarm.id === id) {
    systemAlarms.alert = null;
  }
  systemAlarms.registered = systemAlarms.registered.filter(
    ({ alarm }) => alarm.id !== id,
  );
}

/** Deletes an alarm that does not repeat; a weekly one only stops alerting. */
export function stopAlarm(state: PhoneState, id: string): void {
  const { systemAlarms } = state;
  const registration = systemAlarms.registered.find(
    ({ alarm }) => alarm.id === id,
  );
  if (registration?.alarm.schedule.kind !== "weekly") {
    cancelAlarm(state, id);
  } else if (systemAlarms.alert?.alarm.id === id) {
    systemAlarms.alert = null;
  }
}

export function getNextAlarmMs(state: PhoneState): number {
  return state.systemAlarms.registered.reduce(
    (earliestMs, { nextFireMs }) =>
      Math.min(earliestMs, nextFireMs ?? Infinity),
    Infinity,
  );
}

export function getAlertEndMs({
  systemAlarms,
  epochMs,
  elapsedMs,
}: PhoneState): number {
  return epochMs + (systemAlarms.alert?.endElapsedMs ?? Infinity) - elapsedMs;
}

function startAlert(state: PhoneState, alarm: SystemAlarm): void {
  const overlappedAlert = state.systemAlarms.alert;
  if (overlappedAlert) {
    stopAlarm(state, overlappedAlert.alarm.id);
  }
  state.systemAlarms.alert = {
    alarm,
    endElapsedMs: state.elapsedMs + ALERT_DURATION_MS,
    isMuted: overlappedAlert !== null && state.faults.silencesOverlappingAlarms,
  };
}

export function fireDueAlarms(state: PhoneState): void {
  const { alert } = state.systemAlarms;
  if (alert && alert.endElapsedMs <= state.elapsedMs) {
    stopAlarm(state, alert.alarm.id);
  }
  for (const registration of state.systemAlarms.registered) {
    const { alarm, nextFireMs } = registration;
    if (nextFireMs !== null && nextFireMs <= state.epochMs) {
      registration.nextFireMs =
        alarm.schedule.kind === "weekly"
          ? getNextFireMs(alarm.schedule, state)
          : null;
      startAlert(state, alarm);
    }
  }
}

/** A wall-clock time that the clock jumped over is skipped; a fixed one fires late. */
export function rescheduleAlarms(state: PhoneState): void {
  for (const registration of state.systemAlarms.registered) {
    if (registration.nextFireMs !== null) {
      registration.nextFireMs = getNextFireMs(
        registration.alarm.schedule,
        state,
      );
    }
  }
}
