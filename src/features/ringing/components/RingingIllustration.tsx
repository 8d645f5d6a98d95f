import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DockIllustration } from "../../../ui/DockIllustration";
import { Shake } from "../../../ui/Shake";

const MIN_SIZE = 96;
const MAX_SIZE = 276;

interface RingingIllustrationProps {
  requireDock: boolean;
  shakeCount: number;
}

/** Takes the height that the text and the banners leave free. */
export function RingingIllustration({
  requireDock,
  shakeCount,
}: RingingIllustrationProps) {
  const [availableHeight, setAvailableHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setAvailableHeight(nativeEvent.layout.height)
      }
      style={styles.frame}
    >
      {availableHeight !== undefined && (
        <View style={styles.content}>
          <Shake shakeCount={shakeCount}>
            <DockIllustration
              pulsing
              tone="wake"
              glyph={requireDock ? "waves" : "sun"}
              size={Math.min(availableHeight, MAX_SIZE)}
            />
          </Shake>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_SIZE },
  // Out of the flow, so that its size does not feed back into the frame's height.
  content: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
