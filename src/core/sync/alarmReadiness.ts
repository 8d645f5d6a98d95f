import type { Permissions } from "../../models/Permissions";
import {
  createAlarmOccurrence,
  type ScheduledAlarm,
} from "../alarms/occurrences";
import type { ZonedInstant } from "../time/localTime";
import { getNextScheduleInstant } from "./getNextScheduleInstant";
import { getOccurrenceIdPrefix } from "./notificationIds";
import type { ScheduledDelivery } from "./syncDevice";

export type AlarmReadiness =
  /** iOS holds an alert that rings even in silent mode. */
  | "ready"
  /** iOS holds only notifications, which silent mode mutes. */
  | "mutedWhenSilent"
  | "notificationsDenied"
  /** iOS refused or lost what it was asked to hold. */
  | "notScheduled";

/** Judges the next firing of `alarm` by what iOS reports, not by what was planned. */
export function getAlarmReadiness(
  alarm: ScheduledAlarm,
  permissions: Permissions,
  { systemAlarms, notificationIds }: ScheduledDelivery,
  now: ZonedInstant,
): AlarmReadiness {
  if (permissions.notifications !== "granted") {
    return "notificationsDenied";
  }
  if (permissions.systemAlarms === "granted") {
    const hasSystemAlarm = systemAlarms.some(
      ({ role, schedule }) =>
        role === "occurrence" &&
        getNextScheduleInstant(schedule, now) === alarm.nextFireAt,
    );
    return hasSystemAlarm ? "ready" : "notScheduled";
  }
  const idPrefix = getOccurrenceIdPrefix(
    createAlarmOccurrence(alarm, alarm.nextFireAt),
    now.timeZone,
  );
  if (!notificationIds.some((id) => id.startsWith(idPrefix))) {
    return "notScheduled";
  }
  return permissions.criticalAlertsGranted ? "ready" : "mutedWhenSilent";
}
