import {
  millisecondsInMinute,
  millisecondsInSecond,
  millisecondsInWeek,
  minutesInDay,
} from "date-fns/constants";

import { MAX_ACTIVITY_COUNT } from "../../../src/core/platform/ScreenTimeGate";
import { evaluateGroupPlan } from "../../../src/core/sync/evaluateGroupPlan";
import {
  getNextOccurrence,
  splitMinuteOfDay,
} from "../../../src/core/time/getNextOccurrence";
import type {
  BlockPlan,
  MonitoredActivity,
} from "../../../src/models/BlockPlan";
import type { PhoneState } from "../PhoneState";
import { setShieldStore } from "./managedSettings";

const MIN_INTERVAL_MINUTES = 15;
const REPEATED_CALLBACK_DELAY_MS = millisecondsInMinute;

function getNextBoundaryMs(
  activity: MonitoredActivity,
  afterMs: number,
  timeZone: string,
): number | null {
  if (activity.kind === "once") {
    const endMs =
      Math.ceil(activity.endMs / millisecondsInSecond) * millisecondsInSecond;
    return endMs > afterMs ? endMs : null;
  }
  const getNextMs = (minuteOfDay: number) =>
    getNextOccurrence(
      { ...splitMinuteOfDay(minuteOfDay), repeatDays: 0 },
      afterMs,
      timeZone,
    );
  return Math.min(
    getNextMs(activity.startMinute),
    getNextMs(activity.endMinute),
  );
}

/** Returns the `MonitoringError` with which iOS refuses `activity`, if any. */
function findMonitoringError(
  state: PhoneState,
  activity: MonitoredActivity,
): string | null {
  if (state.permissions.screenTime !== "granted") {
    return "unauthorized";
  }
  if (state.screenTime.activities.length >= MAX_ACTIVITY_COUNT) {
    return "excessiveActivities";
  }
  if (activity.kind === "once") {
    // The native module backdates the start, so this kind is never too short.
    return activity.endMs - state.epochMs > millisecondsInWeek
      ? "intervalTooLong"
      : null;
  }
  const lengthMinutes =
    (activity.endMinute - activity.startMinute + minutesInDay) % minutesInDay;
  return lengthMinutes < MIN_INTERVAL_MINUTES ? "intervalTooShort" : null;
}

function startMonitoring(state: PhoneState, activity: MonitoredActivity): void {
  const errorName = findMonitoringError(state, activity);
  if (errorName) {
    throw new Error(`Activity "${activity.name}" was refused: ${errorName}`);
  }
  const nextBoundaryMs = getNextBoundaryMs(
    activity,
    state.epochMs,
    state.timeZone,
  );
  state.screenTime.activities.push({ activity, nextBoundaryMs });
}

export function setBlockPlan(state: PhoneState, plan: BlockPlan): void {
  const { screenTime } = state;
  for (const { groupId } of screenTime.plan?.groups ?? []) {
    if (!plan.groups.some((group) => group.groupId === groupId)) {
      setShieldStore(state, groupId, null);
    }
  }
  screenTime.plan = plan;
  screenTime.activities = screenTime.activities.filter(({ activity }) =>
    plan.activities.some(({ name }) => name === activity.name),
  );
  for (const planned of plan.activities) {
    if (
      !screenTime.activities.some(
        ({ activity }) => activity.name === planned.name,
      )
    ) {
      startMonitoring(state, planned);
    }
  }
  if (state.faults.repeatsCallbacks) {
    screenTime.repeatedCallbackMs = state.epochMs;
  }
}

/** Does what the monitor extension does at every callback. */
function runMonitorExtension(state: PhoneState, plan: BlockPlan): void {
  const instant = {
    epochMs: state.epochMs + plan.boundaryToleranceMs,
    timeZone: state.timeZone,
  };
  for (const group of plan.groups) {
    const status = evaluateGroupPlan(group, instant);
    const token = status === "shielded" ? group.selectionToken : null;
    setShieldStore(
      state,
      group.groupId,
      status === "clear" ? null : { token, restrictions: group.restrictions },
    );
  }
}

export function getNextCallbackMs({ screenTime, faults }: PhoneState): number {
  return screenTime.activities.reduce(
    (earliestMs, { nextBoundaryMs }) =>
      Math.min(
        earliestMs,
        (nextBoundaryMs ?? Infinity) + faults.callbackOffsetMs,
      ),
    screenTime.repeatedCallbackMs ?? Infinity,
  );
}

export function runDueCallbacks(state: PhoneState): void {
  const { screenTime, faults, epochMs, timeZone } = state;
  if (!screenTime.plan || getNextCallbackMs(state) > epochMs) {
    return;
  }
  screenTime.repeatedCallbackMs = null;
  const dueThroughMs = epochMs - faults.callbackOffsetMs;
  for (const registration of screenTime.activities) {
    if ((registration.nextBoundaryMs ?? Infinity) <= dueThroughMs) {
      registration.nextBoundaryMs = getNextBoundaryMs(
        registration.activity,
        dueThroughMs,
        timeZone,
      );
      if (faults.repeatsCallbacks) {
        screenTime.repeatedCallbackMs = epochMs + REPEATED_CALLBACK_DELAY_MS;
      }
    }
  }
  runMonitorExtension(state, screenTime.plan);
}

/** A daily boundary that the clock jumped over is skipped. */
export function rescheduleActivities(state: PhoneState): void {
  for (const registration of state.screenTime.activities) {
    if (registration.activity.kind === "daily") {
      registration.nextBoundaryMs = getNextBoundaryMs(
        registration.activity,
        state.epochMs,
        state.timeZone,
      );
    }
  }
}
