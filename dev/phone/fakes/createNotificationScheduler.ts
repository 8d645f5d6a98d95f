import type { NotificationScheduler } from "../../../src/core/platform/NotificationScheduler";
import type { AppProcess } from "../AppProcess";
import {
  addNotification,
  areCriticalAlertsGranted,
} from "../system/notificationCenter";
import { requestPermission } from "../system/permissions";

export function createNotificationScheduler(
  process: AppProcess,
): NotificationScheduler {
  const { state } = process;
  const { notifications } = state;
  const getPermission = () => ({
    status: state.permissions.notifications,
    criticalAlertsGranted: areCriticalAlertsGranted(state),
  });
  return {
    getPermission: () =>
      process.call("notificationScheduler.getPermission", getPermission),
    requestPermission: () =>
      process.call("notificationScheduler.requestPermission", async () => {
        await requestPermission(process, "notifications");
        return getPermission();
      }),
    getPendingIds: () =>
      process.call("notificationScheduler.getPendingIds", () =>
        notifications.pending.map(({ id }) => id),
      ),
    schedule: (notification) =>
      process.call("notificationScheduler.schedule", () =>
        addNotification(state, notification),
      ),
    cancel: (ids) =>
      process.call("notificationScheduler.cancel", () => {
        notifications.pending = notifications.pending.filter(
          ({ id }) => !ids.includes(id),
        );
      }),
    clearDelivered: () =>
      process.call("notificationScheduler.clearDelivered", () => {
        notifications.delivered = [];
      }),
    onDeliveredOrPressed: (listener) =>
      process.subscribe("notification", listener),
  };
}
