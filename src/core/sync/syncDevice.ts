import type { SystemAlarm } from "../../models/AlarmPlan";
import { findById } from "../../models/recordLists";
import { isRinging } from "../alarms/ringing";
import type { AppDependencies } from "../platform/AppDependencies";
import {
  ALARM_KEYS,
  areKeysReadable,
  BLOCK_KEYS,
} from "../storage/storageKeys";
import { settleAll } from "./settleAll";
import { type BlockSyncResult, syncBlocks } from "./syncBlocks";
import type { SyncInput } from "./SyncInput";
import { syncLiveActivities } from "./syncLiveActivities";
import { syncNotifications } from "./syncNotifications";
import { syncRingingOnly } from "./syncRingingOnly";
import { syncSystemAlarms } from "./syncSystemAlarms";

/** What iOS reports as scheduled, read back after a sync. */
export interface ScheduledDelivery {
  systemAlarms: SystemAlarm[];
  notificationIds: string[];
}

export interface SyncReport extends BlockSyncResult, ScheduledDelivery {
  /** Whether iOS refused to schedule or cancel an alarm or a notification. */
  hasAlarmSyncFailed: boolean;
}

export const EMPTY_SYNC_REPORT: SyncReport = {
  hasAlarmSyncFailed: false,
  hasPlanFailed: false,
  failedGroupIds: [],
  systemAlarms: [],
  notificationIds: [],
};

async function syncAlarmDelivery(
  dependencies: AppDependencies,
  input: SyncInput,
): Promise<void> {
  // Until the user reacts in the app, iOS rings on as it does with the app closed.
  if (isRinging(input.state) && !input.hasInteraction) {
    return;
  }
  await settleAll(
    areKeysReadable(input.state, ALARM_KEYS)
      ? [
          syncSystemAlarms(dependencies, input),
          syncNotifications(dependencies, input),
        ]
      : [syncRingingOnly(dependencies, input)],
  );
  if (input.hasInteraction) {
    await dependencies.notificationScheduler.clearDelivered();
  }
}

async function readScheduledDelivery({
  systemAlarmScheduler,
  notificationScheduler,
}: AppDependencies): Promise<ScheduledDelivery> {
  const [plan, scheduledAlarms, notificationIds] = await Promise.all([
    systemAlarmScheduler.getAlarmPlan().catch(() => null),
    systemAlarmScheduler.getScheduledAlarms().catch(() => []),
    notificationScheduler.getPendingIds().catch(() => []),
  ]);
  const systemAlarms = (plan?.alarms ?? []).filter(({ id }) =>
    findById(scheduledAlarms, id),
  );
  return { systemAlarms, notificationIds };
}

/**
 * Makes iOS hold what `input.state` implies, by applying only the difference. It is
 * idempotent, so the next run repairs an interrupted one. A failure of one channel
 * stops no other, and is reported instead of thrown.
 */
export async function syncDevice(
  dependencies: AppDependencies,
  input: SyncInput,
): Promise<SyncReport> {
  const { state, now } = input;
  const areBlocksReadable = areKeysReadable(state, BLOCK_KEYS);
  const [blockResult, [alarmResult]] = await Promise.all([
    areBlocksReadable
      ? syncBlocks(dependencies.screenTimeGate, state, now)
      : { hasPlanFailed: false, failedGroupIds: [] },
    Promise.allSettled([syncAlarmDelivery(dependencies, input)]),
  ]);
  if (areBlocksReadable) {
    // The Lock Screen only mirrors the sessions, so its failure needs no banner.
    await Promise.allSettled([
      syncLiveActivities(dependencies, input, blockResult.failedGroupIds),
    ]);
  }
  return {
    ...blockResult,
    ...(await readScheduledDelivery(dependencies)),
    hasAlarmSyncFailed: alarmResult.status === "rejected",
  };
}
