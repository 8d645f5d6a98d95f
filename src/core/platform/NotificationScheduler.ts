import type { PermissionStatus } from "../../models/Permissions";
import type { Unsubscribe } from "./Clock";

/** iOS keeps at most this many pending notifications, and reports no overflow. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface ScheduledNotification {
  /** Derived from the other fields: equal ids are equal notifications. */
  id: string;
  /** After a time zone change, iOS delivers at the same local time, not at this instant. */
  fireAtMs: number;
  title: string;
  body: string;
  /** A file in the app bundle or in Library/Sounds; null is the system sound. */
  soundFileName: string | null;
  interruptionLevel: "active" | "timeSensitive" | "critical";
  /** Whether it also sounds and appears while the app is open. */
  presentInForeground: boolean;
}

export interface NotificationPermission {
  status: PermissionStatus;
  criticalAlertsGranted: boolean;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Also requests critical alerts. */
  requestPermission(): Promise<NotificationPermission>;
  getPendingIds(): Promise<string[]>;
  /** Rejects if `fireAtMs` is not in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Removes every delivered notification, which also stops its sound. */
  clearDelivered(): Promise<void>;
  /** Calls `listener` on a press, and on a delivery while the app is open. */
  onDeliveredOrPressed(listener: () => void): Unsubscribe;
}
