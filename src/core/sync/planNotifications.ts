import {
  millisecondsInHour,
  millisecondsInWeek,
  minutesInHour,
} from "date-fns/constants";

import { findById } from "../../models/recordLists";
import type { StoredState } from "../../models/StoredState";
import { listScheduledAlarms, selectPrimary } from "../alarms/occurrences";
import { findTimerSession } from "../blocks/sessions";
import { i18n } from "../i18n/i18n";
import {
  MAX_PENDING_NOTIFICATION_COUNT,
  type ScheduledNotification,
} from "../platform/NotificationScheduler";
import {
  getLocalTime,
  resolveLocalTime,
  type ZonedInstant,
} from "../time/localTime";
import { createContentId } from "./createContentId";
import { createNotificationChain } from "./createNotificationChain";
import { listUpcomingOccurrences } from "./listUpcomingOccurrences";
import type { SyncInput } from "./SyncInput";

const REMINDER_MINUTE_OF_DAY = 19 * minutesInHour;

function createSingleNotification(
  text: Pick<ScheduledNotification, "title" | "body">,
  { epochMs, timeZone }: ZonedInstant,
): ScheduledNotification {
  return {
    // Delivery follows the wall clock, so a zone change must replace it.
    id: `single.${createContentId([text, epochMs, timeZone])}`,
    fireAtMs: epochMs,
    ...text,
    soundFileName: null,
    interruptionLevel: "timeSensitive",
    presentInForeground: true,
  };
}

function planTimerEnd(
  state: StoredState,
  timeZone: string,
): ScheduledNotification[] {
  const timer = findTimerSession(state);
  if (!timer || timer.plannedEnd === null || timer.ringAtEnd) {
    return [];
  }
  const groupName = findById(state.blockGroups, timer.groupId)?.name;
  const text = {
    title: i18n.t("delivery.timerEnd.title"),
    body: groupName
      ? i18n.t("delivery.timerEnd.bodyWithGroup", { groupName })
      : i18n.t("delivery.timerEnd.body"),
  };
  return [
    createSingleNotification(text, { epochMs: timer.plannedEnd, timeZone }),
  ];
}

/** Reminds on the evening before `unplannedAtMs`, or else one hour before it. */
function planReminder(
  unplannedAtMs: number,
  now: ZonedInstant,
): ScheduledNotification[] {
  const { timeZone } = now;
  const { dayNumber } = getLocalTime({ epochMs: unplannedAtMs, timeZone });
  const eveningMs = resolveLocalTime(
    { dayNumber: dayNumber - 1, minuteOfDay: REMINDER_MINUTE_OF_DAY },
    timeZone,
  );
  const epochMs = [eveningMs, unplannedAtMs - millisecondsInHour].find(
    (candidateMs) => candidateMs > now.epochMs,
  );
  const text = {
    title: i18n.t("delivery.reminder.title"),
    body: i18n.t("delivery.reminder.body"),
  };
  return epochMs ? [createSingleNotification(text, { epochMs, timeZone })] : [];
}

/** Returns the notifications that should be pending, most important first. */
export function planNotifications(
  input: Pick<SyncInput, "state" | "now" | "permissions">,
): ScheduledNotification[] {
  const { state, now, permissions } = input;
  // A skip can put the next alarm more than a week ahead.
  const horizonMs = Math.max(
    now.epochMs + millisecondsInWeek,
    listScheduledAlarms(state.alarms)[0]?.nextFireAt ?? 0,
  );
  const occurrences = listUpcomingOccurrences(state, horizonMs, now.timeZone);
  const currentOccurrence =
    selectPrimary(state.activeState.ringingOccurrences) ?? occurrences.shift();
  const essentialNotifications = [
    ...(currentOccurrence
      ? createNotificationChain(currentOccurrence, input)
      : []),
    ...planTimerEnd(state, now.timeZone),
  ];

  const needsReminder = permissions.systemAlarms !== "granted";
  const freeSlotCount =
    MAX_PENDING_NOTIFICATION_COUNT -
    essentialNotifications.length -
    Number(needsReminder);
  const chains = occurrences
    .filter(({ firedAt }) => firedAt <= horizonMs)
    .slice(0, freeSlotCount)
    .map((occurrence) => createNotificationChain(occurrence, input));
  const laterNotifications = [
    ...chains.flatMap((chain) => chain.slice(0, 1)),
    ...chains.flatMap((chain) => chain.slice(1)),
  ].slice(0, freeSlotCount);

  const unplannedOccurrence = occurrences[chains.length];
  return [
    ...essentialNotifications,
    ...laterNotifications,
    ...(needsReminder && unplannedOccurrence
      ? planReminder(unplannedOccurrence.firedAt, now)
      : []),
  ];
}
