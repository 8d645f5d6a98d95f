import type { AlarmPlan } from "../../models/AlarmPlan";
import type { StoredState } from "../../models/StoredState";
import { isRinging } from "../alarms/ringing";
import type { AppDependencies } from "../platform/AppDependencies";
import { areKeysReadable } from "../storage/storageKeys";
import { applyAlarmPlan, storeAlarmPlan } from "./applyAlarmPlan";
import { createAlarmPlan } from "./compileAlarmPlan";
import { hasOccurrenceFired } from "./notificationIds";
import type { SyncInput } from "./SyncInput";

/** While `activeState` is unreadable, `lastFirings` has only the firings since the launch. */
function hasRingingEnded(state: StoredState, { ringing }: AlarmPlan): boolean {
  return (
    ringing !== null &&
    !isRinging(state) &&
    (areKeysReadable(state, ["activeState"]) ||
      Object.values(state.activeState.lastFirings).some(
        ({ firedAt }) => firedAt === ringing.firedAtMs,
      ))
  );
}

/**
 * Replaces the alarm sync while the alarms are unreadable. It keeps every pending
 * alarm, and only follows up on or silences the occurrences in memory.
 */
export async function syncRingingOnly(
  { systemAlarmScheduler, notificationScheduler }: AppDependencies,
  { state, now, permissions }: SyncInput,
): Promise<void> {
  const storedPlan = await systemAlarmScheduler.getAlarmPlan();
  if (!storedPlan) {
    return;
  }
  const hasEnded = hasRingingEnded(state, storedPlan);
  if (!hasEnded && !isRinging(state)) {
    return;
  }
  if (hasEnded) {
    const pendingIds = await notificationScheduler.getPendingIds();
    await notificationScheduler.cancel(
      pendingIds.filter((id) => hasOccurrenceFired(id, now)),
    );
  }

  const scheduledAlarms = await systemAlarmScheduler.getScheduledAlarms();
  const pendingAlarms = storedPlan.alarms.filter(
    ({ id, role, schedule }) =>
      role === "occurrence" &&
      scheduledAlarms.some(
        (alarm) =>
          alarm.id === id && (schedule.kind === "weekly" || !alarm.isAlerting),
      ),
  );
  const { ringingOccurrences } = state.activeState;
  const plan = createAlarmPlan(pendingAlarms, ringingOccurrences, now.epochMs);
  await storeAlarmPlan(systemAlarmScheduler, plan, storedPlan, now.timeZone);
  if (permissions.systemAlarms === "granted") {
    await applyAlarmPlan(systemAlarmScheduler, plan, scheduledAlarms);
  }
}
