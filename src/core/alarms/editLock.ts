import { millisecondsInMinute } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { StoredState } from "../../models/StoredState";
import { listScheduledAlarms } from "./occurrences";

const CORRECTION_PERIOD_MS = 2 * millisecondsInMinute;

/** Tests whether a change to `alarm` first needs a scan of a dock that it accepts. */
export function isAlarmEditLocked(
  state: StoredState,
  alarm: Alarm,
  nowMs: number,
): boolean {
  return (
    alarm.requireDock &&
    alarm.nextFireAt !== null &&
    alarm.nextFireAt - nowMs <=
      state.settings.editLock * millisecondsInMinute &&
    nowMs - alarm.savedAt >= CORRECTION_PERIOD_MS
  );
}

/** Returns the edit-locked alarm that fires first. */
export function findEditLockedAlarm(
  state: StoredState,
  nowMs: number,
): Alarm | undefined {
  return listScheduledAlarms(state.alarms).find((alarm) =>
    isAlarmEditLocked(state, alarm, nowMs),
  );
}
