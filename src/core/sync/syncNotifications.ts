import type { AppDependencies } from "../platform/AppDependencies";
import { planNotifications } from "./planNotifications";
import { settleAll } from "./settleAll";
import type { SyncInput } from "./SyncInput";

export async function syncNotifications(
  { notificationScheduler: scheduler, clock }: AppDependencies,
  input: SyncInput,
): Promise<void> {
  const pendingIds = new Set(await scheduler.getPendingIds());
  const notifications = planNotifications(input);
  const plannedIds = new Set(notifications.map(({ id }) => id));

  // Cancels first, so that the pending count never exceeds the limit.
  const obsoleteIds = [...pendingIds].filter((id) => !plannedIds.has(id));
  if (obsoleteIds.length > 0) {
    await scheduler.cancel(obsoleteIds);
  }
  if (input.permissions.notifications !== "granted") {
    return;
  }
  await settleAll(
    notifications
      .filter(({ id }) => !pendingIds.has(id))
      .map((notification) =>
        scheduler.schedule(notification).catch((error: unknown) => {
          // An alert that became due during the sync is rejected as past.
          if (notification.fireAtMs > clock.getEpochMs()) {
            throw error;
          }
        }),
      ),
  );
}
