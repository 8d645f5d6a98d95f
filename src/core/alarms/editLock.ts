import { millisecondsInMinute } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { StoredState } from "../../models/StoredState";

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

/**
 * Returns the ids of the docks that all edit-locked `alarms` accept: empty for any
 * dock, and null if no alarm is locked. If two alarms share no dock, the one saved
 * first takes precedence, so that adding an alarm cannot make another dock valid.
 */
export function getEditLockDockIds(
  state: StoredState,
  alarms: readonly Alarm[],
  nowMs: number,
): string[] | null {
  const lockedAlarms = alarms
    .filter((alarm) => isAlarmEditLocked(state, alarm, nowMs))
    .sort((first, second) => first.savedAt - second.savedAt);
  if (lockedAlarms.length === 0) {
    return null;
  }
  let dockIds: string[] = [];
  for (const { acceptedDockIds } of lockedAlarms) {
    const sharedDockIds = acceptedDockIds.filter(
      (dockId) => dockIds.length === 0 || dockIds.includes(dockId),
    );
    if (sharedDockIds.length > 0) {
      dockIds = sharedDockIds;
    }
  }
  return dockIds;
}
