export type PermissionStatus = "notDetermined" | "granted" | "denied";

/** The permissions that iOS prompts for. Reading NFC tags needs none. */
export type PermissionName = "notifications" | "systemAlarms" | "screenTime";

export interface Permissions extends Record<PermissionName, PermissionStatus> {
  criticalAlertsGranted: boolean;
  dockReadingSupported: boolean;
}
