import { NavigationContainer } from "@react-navigation/native";
import { atom, useSetAtom } from "jotai";
import { type PropsWithChildren, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IsLayerCoveredContext } from "../hooks/useVisibleEffect";
import { DialogHost } from "../ui/DialogHost";
import { createNavigationTheme, useAppTheme } from "../ui/theme/theme";

interface NavigationLayerProps extends PropsWithChildren {
  /** A covered layer keeps its state, and is out of reach of touches and VoiceOver. */
  isCovered?: boolean;
}

/** Fills the window with a navigator that has its own history and its own dialogs. */
export function NavigationLayer({
  isCovered = false,
  children,
}: NavigationLayerProps) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isCoveredAtom] = useState(() => atom(isCovered));
  const setIsCovered = useSetAtom(isCoveredAtom);
  useEffect(() => setIsCovered(isCovered), [isCovered, setIsCovered]);

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
    >
      <NavigationContainer theme={navigationTheme}>
        <IsLayerCoveredContext value={isCoveredAtom}>
          <DialogHost>{children}</DialogHost>
        </IsLayerCoveredContext>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: "none" },
});
