import { useAtomValue } from "jotai";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { dismissalSummaryAtom } from "../atoms/dismissalSummaryAtom";
import { isLaunchedAtom, isRingingAtom } from "../atoms/stateAtoms";
import { useAppTheme } from "../ui/theme/theme";
import { MainStack } from "./MainStack";
import { NavigationLayer } from "./NavigationLayer";
import { RingingLayer } from "./RingingLayer";

function NavigationLayers() {
  const isRinging = useAtomValue(isRingingAtom);
  const isConfirming = useAtomValue(dismissalSummaryAtom) !== null;
  const showsRingingLayer = isRinging || isConfirming;
  // A launch into Ringing renders nothing else. Once mounted, the main layer stays,
  // so that an alarm does not discard a half-filled form.
  const [isMainNeeded, setIsMainNeeded] = useState(!isRinging);
  if (!isRinging && !isMainNeeded) {
    setIsMainNeeded(true);
  }
  // Deferred, so that mounting it does not delay the render that stops the sound.
  const isMainMounted = useDeferredValue(isMainNeeded);

  return (
    <>
      {isMainMounted && (
        <NavigationLayer isCovered={showsRingingLayer}>
          <MainStack />
        </NavigationLayer>
      )}
      {showsRingingLayer && <RingingLayer />}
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
