import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "./theme/spacing";

/** Returns the space below a screen's last item. A tab bar covers the safe area. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (hasTabBar ? 0 : insets.bottom) + spacing.md;
}
