import { NavigationContainer } from "@react-navigation/native";
import { type PropsWithChildren, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { DialogHost } from "../ui/DialogHost";
import { createNavigationTheme, useAppTheme } from "../ui/theme/theme";

interface NavigationLayerProps extends PropsWithChildren {
  /** A covered layer keeps its state, and is out of reach of touches and VoiceOver. */
  isCovered?: boolean;
}

/** Fills the window with a navigator that has its own history and its own dialogs. */
export function NavigationLayer({ isCovered, children }: NavigationLayerProps) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
    >
      <NavigationContainer theme={navigationTheme}>
        <DialogHost>{children}</DialogHost>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: "none" },
});
