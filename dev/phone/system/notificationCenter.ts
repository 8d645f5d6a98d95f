import { millisecondsInMinute } from "date-fns/constants";

import {
  MAX_PENDING_NOTIFICATION_COUNT,
  type ScheduledNotification,
} from "../../../src/core/platform/NotificationScheduler";
import {
  getLocalTime,
  resolveLocalTime,
} from "../../../src/core/time/localTime";
import type { PhoneState } from "../PhoneState";

const SOUND_DURATION_MS = 10_000;
const MAX_DELIVERED_COUNT = 100;

export function areCriticalAlertsGranted(state: PhoneState): boolean {
  return (
    state.permissions.notifications === "granted" &&
    state.settings.areCriticalAlertsAllowed
  );
}

export function addNotification(
  state: PhoneState,
  notification: ScheduledNotification,
): void {
  const { id, fireAtMs } = notification;
  if (fireAtMs <= state.epochMs) {
    throw new Error(
      `fireAtMs ${fireAtMs} of notification "${id}" is not after ${state.epochMs}`,
    );
  }
  const { notifications } = state;
  notifications.pending = notifications.pending.filter(
    (pending) => pending.id !== id,
  );
  notifications.pending.push({ ...notification });
  if (notifications.pending.length > MAX_PENDING_NOTIFICATION_COUNT) {
    notifications.pending.shift();
    notifications.overflowCount += 1;
  }
}

export function getNextNotificationMs(state: PhoneState): number {
  return state.notifications.pending.reduce(
    (earliestMs, { fireAtMs }) => Math.min(earliestMs, fireAtMs),
    Infinity,
  );
}

function removeDueNotifications({
  notifications,
  epochMs,
}: PhoneState): ScheduledNotification[] {
  const { pending } = notifications;
  notifications.pending = pending.filter(({ fireAtMs }) => fireAtMs > epochMs);
  return pending.filter(({ fireAtMs }) => fireAtMs <= epochMs);
}

/** Returns whether any notification was delivered. */
export function deliverDueNotifications(
  state: PhoneState,
  isAppInForeground: boolean,
): boolean {
  const dueNotifications = removeDueNotifications(state);
  if (state.permissions.notifications !== "granted") {
    return false;
  }
  const { delivered } = state.notifications;
  for (const notification of dueNotifications) {
    const isCritical =
      notification.interruptionLevel === "critical" &&
      areCriticalAlertsGranted(state);
    const hasSound = isCritical || !state.settings.isSilent;
    if (!isAppInForeground || notification.presentInForeground) {
      delivered.push({
        ...notification,
        soundEndElapsedMs: hasSound
          ? state.elapsedMs + SOUND_DURATION_MS
          : null,
      });
    }
  }
  delivered.splice(0, delivered.length - MAX_DELIVERED_COUNT);
  return dueNotifications.length > 0;
}

/** Keeps each wall-clock time, and drops those that the clock has jumped over. */
export function rescheduleNotifications(
  state: PhoneState,
  previousTimeZone: string,
): void {
  if (previousTimeZone !== state.timeZone) {
    for (const notification of state.notifications.pending) {
      const epochMs = notification.fireAtMs;
      const localTime = getLocalTime({ epochMs, timeZone: previousTimeZone });
      notification.fireAtMs =
        resolveLocalTime(localTime, state.timeZone) +
        (epochMs % millisecondsInMinute);
    }
  }
  removeDueNotifications(state);
}
