import type { PermissionName } from "../../models/Permissions";
import type { IconName } from "../../ui/Icon";

/** Every permission that iOS prompts for, in display order. */
export const PERMISSION_ITEMS: { name: PermissionName; icon: IconName }[] = [
  { name: "notifications", icon: "bell-outline" },
  { name: "systemAlarms", icon: "alarm" },
  { name: "screenTime", icon: "timer-sand" },
];
