import { AppState, Linking } from "react-native";

import type { AppLifecycle } from "../core/platform/AppLifecycle";

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () =>
      AppState.currentState === "active" ||
      AppState.currentState === "inactive",
    onForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") {
          listener();
        }
      });
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
