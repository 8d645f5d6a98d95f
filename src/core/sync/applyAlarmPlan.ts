import isEqual from "fast-deep-equal";

import type { AlarmPlan, SystemAlarm } from "../../models/AlarmPlan";
import { findById } from "../../models/recordLists";
import type {
  ScheduledSystemAlarm,
  SystemAlarmScheduler,
} from "../platform/SystemAlarmScheduler";
import { getNextScheduleInstant } from "./getNextScheduleInstant";
import { settleAll } from "./settleAll";

/**
 * Writes `plan` if it differs from `storedPlan`. A later `endedThroughMs` alone counts
 * only if it has passed an occurrence, which the stop intent would treat as ringing.
 */
export async function storeAlarmPlan(
  scheduler: SystemAlarmScheduler,
  plan: AlarmPlan,
  storedPlan: AlarmPlan | null,
  timeZone: string,
): Promise<void> {
  const hasOccurrenceSince = (epochMs: number) =>
    plan.alarms.some(
      ({ schedule }) =>
        getNextScheduleInstant(schedule, { epochMs, timeZone }) <=
        plan.endedThroughMs,
    );
  const isCurrent =
    storedPlan !== null &&
    storedPlan.endedThroughMs <= plan.endedThroughMs &&
    !hasOccurrenceSince(storedPlan.endedThroughMs) &&
    isEqual(plan, { ...storedPlan, endedThroughMs: plan.endedThroughMs });
  if (!isCurrent) {
    await scheduler.setAlarmPlan(plan);
  }
}

/** Schedules what is missing, then silences and cancels what iOS should not hold. */
export async function applyAlarmPlan(
  scheduler: SystemAlarmScheduler,
  plan: AlarmPlan,
  scheduledAlarms: readonly ScheduledSystemAlarm[],
): Promise<void> {
  const missingAlarms = plan.alarms.filter(
    ({ id }) => !findById(scheduledAlarms, id),
  );
  const failedAlarms: SystemAlarm[] = [];
  await Promise.all(
    missingAlarms.map((alarm) =>
      scheduler.scheduleAlarm(alarm).catch(() => failedAlarms.push(alarm)),
    ),
  );
  // Without its follow-up, silencing an alarm would leave only in-app audio.
  const followUp = failedAlarms.find(({ role }) => role === "followUp");
  if (followUp) {
    await scheduler.scheduleAlarm(followUp);
  }

  await settleAll(
    scheduledAlarms.map(async ({ id, isAlerting }) => {
      const alarm = findById(plan.alarms, id);
      if (!alarm) {
        await scheduler.cancelAlarm(id);
      } else if (isAlerting) {
        await scheduler.stopAlarm(id);
        // Stopping removes an alarm that does not repeat, but the plan has its id again.
        if (alarm.schedule.kind === "once") {
          await scheduler.scheduleAlarm(alarm);
        }
      }
    }),
  );
  // iOS has an undocumented maximum count, so a retry can succeed after the cancellations.
  await settleAll(
    failedAlarms
      .filter((alarm) => alarm !== followUp)
      .map((alarm) => scheduler.scheduleAlarm(alarm)),
  );
}
