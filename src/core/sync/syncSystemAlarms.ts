import isEqual from "fast-deep-equal";

import type { StopLogEntry } from "../../models/AlarmPlan";
import { getNextFiringInstant } from "../alarms/occurrences";
import type { AppDependencies } from "../platform/AppDependencies";
import type { SystemAlarmScheduler } from "../platform/SystemAlarmScheduler";
import { applyAlarmPlan, storeAlarmPlan } from "./applyAlarmPlan";
import { compileAlarmPlan } from "./compileAlarmPlan";
import type { SyncInput } from "./SyncInput";

async function trimStopLog(
  scheduler: SystemAlarmScheduler,
  savedStopLog: readonly StopLogEntry[],
): Promise<void> {
  if (savedStopLog.length === 0) {
    return;
  }
  // The log may have been trimmed or extended since `savedStopLog` was read.
  const savedEntries = (await scheduler.readStopLog()).filter((entry) =>
    savedStopLog.some((savedEntry) => isEqual(savedEntry, entry)),
  );
  await scheduler.trimStopLog(savedEntries.length);
}

export async function syncSystemAlarms(
  { systemAlarmScheduler: scheduler, clock }: AppDependencies,
  { state, now, permissions, savedStopLog }: SyncInput,
): Promise<void> {
  const [storedPlan, scheduledAlarms] = await Promise.all([
    scheduler.getAlarmPlan(),
    scheduler.getScheduledAlarms(),
  ]);
  // An occurrence became due after `now`, and this outdated plan would silence it.
  if (clock.getEpochMs() >= getNextFiringInstant(state)) {
    return;
  }
  const plan = compileAlarmPlan(state, now);
  await storeAlarmPlan(scheduler, plan, storedPlan, now.timeZone);
  // The stop intent derives missed deadlines from the log until the plan has them.
  await trimStopLog(scheduler, savedStopLog);
  if (permissions.systemAlarms === "granted") {
    await applyAlarmPlan(scheduler, plan, scheduledAlarms);
  }
}
