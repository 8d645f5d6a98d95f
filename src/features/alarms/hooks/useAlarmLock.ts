import { millisecondsInMinute } from "date-fns/constants";

import { isAlarmEditLocked } from "../../../core/alarms/editLock";
import { isSleepBlockActive } from "../../../core/blocks/windows";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useStoredState } from "../../../hooks/useStoredState";
import type { Alarm } from "../../../models/Alarm";

/** "sleepBlock" refuses every change. "editLock" requires a scan first. */
export type AlarmLock = "sleepBlock" | "editLock";

export const LOCK_ICONS = {
  sleepBlock: "shield-moon-outline",
  editLock: "lock-outline",
} as const;

export function useAlarmLock(alarm: Alarm | undefined): AlarmLock | null {
  const state = useStoredState();
  const now = useCurrentInstant(millisecondsInMinute);
  if (!alarm) {
    return null;
  }
  if (isSleepBlockActive(state, alarm, now)) {
    return "sleepBlock";
  }
  return isAlarmEditLocked(state, alarm, now.epochMs) ? "editLock" : null;
}
