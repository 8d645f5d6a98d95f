import type { ZonedInstant } from "../../../src/core/time/localTime";
import type { AppProcess } from "../AppProcess";
import type { PhoneState } from "../PhoneState";
import {
  getNextCallbackMs,
  rescheduleActivities,
  runDueCallbacks,
} from "./activityMonitor";
import {
  fireDueAlarms,
  getAlertEndMs,
  getNextAlarmMs,
  rescheduleAlarms,
} from "./alarmManager";
import {
  deliverDueNotifications,
  getNextNotificationMs,
  rescheduleNotifications,
} from "./notificationCenter";

const NOTIFICATION_EVENT_DELAY_MS = 1000;
const MAX_EVENTS_PER_INSTANT = 10_000;

/** Notifee reports its events late. */
export function reportNotificationEvent(process: AppProcess): void {
  process.startTimeout(
    () => process.emit("notification"),
    NOTIFICATION_EVENT_DELAY_MS,
  );
}

/** Sets the wall clock or the time zone. No time elapses. */
export function setWallClock(
  state: PhoneState,
  { epochMs, timeZone }: ZonedInstant,
): void {
  const previousTimeZone = state.timeZone;
  state.epochMs = epochMs;
  state.timeZone = timeZone;
  rescheduleNotifications(state, previousTimeZone);
  rescheduleAlarms(state);
  rescheduleActivities(state);
}

export function getNextSystemEventDelayMs(state: PhoneState): number {
  const eventMs = Math.min(
    getNextAlarmMs(state),
    getAlertEndMs(state),
    getNextNotificationMs(state),
    getNextCallbackMs(state),
  );
  return Math.max(0, eventMs - state.epochMs);
}

function runSystemEvents(state: PhoneState, process: AppProcess | null): void {
  fireDueAlarms(state);
  runDueCallbacks(state);
  const isInForeground = process?.isInForeground ?? false;
  if (
    deliverDueNotifications(state, isInForeground) &&
    process?.isInForeground
  ) {
    reportNotificationEvent(process);
  }
}

function addElapsedTime(state: PhoneState, durationMs: number): void {
  state.elapsedMs += durationMs;
  state.epochMs += durationMs;
}

/**
 * Runs the system events and the app's timeouts of the next `durationMs` in
 * order. At equal times the system goes first. `settle` follows each timeout.
 */
export async function runTimeline(
  state: PhoneState,
  durationMs: number,
  getProcess: () => AppProcess | null,
  settle: () => Promise<void>,
): Promise<void> {
  const endElapsedMs = state.elapsedMs + durationMs;
  let eventCountAtInstant = 0;
  while (eventCountAtInstant < MAX_EVENTS_PER_INSTANT) {
    const process = getProcess();
    const systemDelayMs = getNextSystemEventDelayMs(state);
    const timeoutDelayMs = Math.max(
      0,
      process?.getNextTimeoutDelayMs() ?? Infinity,
    );
    const delayMs = Math.min(systemDelayMs, timeoutDelayMs);
    // Negative if a concurrent call has advanced the time further.
    const remainingMs = endElapsedMs - state.elapsedMs;
    if (delayMs > remainingMs) {
      addElapsedTime(state, Math.max(0, remainingMs));
      return;
    }
    addElapsedTime(state, delayMs);
    eventCountAtInstant = delayMs > 0 ? 0 : eventCountAtInstant + 1;
    if (systemDelayMs <= timeoutDelayMs) {
      runSystemEvents(state, process);
    } else {
      process?.runNextTimeout();
      await settle();
    }
  }
  throw new Error(
    `The app started ${MAX_EVENTS_PER_INSTANT} zero-delay timeouts at ${state.epochMs}`,
  );
}
