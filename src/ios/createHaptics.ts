import { trigger } from "react-native-haptic-feedback";

import type { Haptics } from "../core/platform/Haptics";

const FEEDBACK_TYPES = {
  selection: "selection",
  success: "notificationSuccess",
  error: "notificationError",
} as const;

export function createHaptics(): Haptics {
  return { trigger: (kind) => trigger(FEEDBACK_TYPES[kind]) };
}
