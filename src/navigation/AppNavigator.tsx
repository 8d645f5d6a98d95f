import { useAtomValue } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { isLaunchedAtom, isRingingAtom } from "../atoms/stateAtoms";
import { useAppTheme } from "../ui/theme/theme";
import { MainStack } from "./MainStack";
import { NavigationLayer } from "./NavigationLayer";
import { RingingLayer } from "./RingingLayer";

function NavigationLayers() {
  const isRinging = useAtomValue(isRingingAtom);
  // A launch into Ringing renders nothing else. Once mounted, the main layer stays,
  // so that an alarm does not discard a half-filled form.
  const [isMainMounted, setIsMainMounted] = useState(!isRinging);
  if (!isRinging && !isMainMounted) {
    setIsMainMounted(true);
  }

  return (
    <>
      {isMainMounted && (
        <NavigationLayer isCovered={isRinging}>
          <MainStack />
        </NavigationLayer>
      )}
      {isRinging && <RingingLayer />}
    </>
  );
}

export function AppNavigator() {
  const { colors } = useAppTheme();
  const isLaunched = useAtomValue(isLaunchedAtom);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isLaunched && <NavigationLayers />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
