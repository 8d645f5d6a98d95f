import notifee, {
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  type NotificationIOS,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";

import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from "../core/platform/NotificationScheduler";
import type { PermissionStatus } from "../models/Permissions";

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: "notDetermined",
  [AuthorizationStatus.DENIED]: "denied",
  [AuthorizationStatus.AUTHORIZED]: "granted",
  // Provisional notifications are silent, and iOS can still show the prompt.
  [AuthorizationStatus.PROVISIONAL]: "notDetermined",
};

function parsePermission(
  settings: NotificationSettings,
): NotificationPermission {
  return {
    status: PERMISSION_STATUSES[settings.authorizationStatus],
    criticalAlertsGranted:
      settings.ios.criticalAlert === IOSNotificationSetting.ENABLED,
  };
}

function buildIosOptions({
  soundFileName,
  interruptionLevel,
  presentInForeground,
}: ScheduledNotification): NotificationIOS {
  return {
    // Without `sound`, the notification is silent.
    sound: soundFileName ?? "default",
    interruptionLevel,
    ...(interruptionLevel === "critical" && {
      critical: true,
      criticalVolume: 1,
    }),
    // An omitted option defaults to true, even the deprecated `alert`.
    foregroundPresentationOptions: {
      alert: presentInForeground,
      banner: presentInForeground,
      list: presentInForeground,
      sound: presentInForeground,
      badge: false,
    },
  };
}

/** Notifee truncates to seconds, which would deliver early or in the past. */
function roundUpToSecond(instantMs: number): number {
  return Math.ceil(instantMs / 1000) * 1000;
}

export function createNotificationScheduler(): NotificationScheduler {
  return {
    getPermission: async () =>
      parsePermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      parsePermission(await notifee.requestPermission({ criticalAlert: true })),
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    async schedule(notification) {
      const { id, title, body, fireAtMs } = notification;
      await notifee.createTriggerNotification(
        { id, title, body, ios: buildIosOptions(notification) },
        { type: TriggerType.TIMESTAMP, timestamp: roundUpToSecond(fireAtMs) },
      );
    },
    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    clearDelivered: () => notifee.cancelDisplayedNotifications(),
    onDeliveredOrPressed: (listener) =>
      notifee.onForegroundEvent(({ type }) => {
        if (type === EventType.DELIVERED || type === EventType.PRESS) {
          listener();
        }
      }),
  };
}
