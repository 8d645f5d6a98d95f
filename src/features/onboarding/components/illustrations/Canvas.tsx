import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import {
  DockIllustration,
  type DockIllustrationProps,
} from "../../../../ui/DockIllustration";
import { spacing } from "../../../../ui/theme/spacing";

const CANVAS_WIDTH = 340;
const CANVAS_HEIGHT = 240;
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

interface CanvasProps {
  /** SVG elements in a coordinate system of 340 by 240. */
  children: ReactNode;
  /** Drawn above `children`. `x` and `y` are its center, in the same coordinates. */
  dock?: DockIllustrationProps & { x: number; y: number; size: number };
}

/** Scales an illustration to the window and the text size, so that its text fits below it. */
export function Canvas({ children, dock }: CanvasProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(
    (width - 2 * spacing.base) / CANVAS_WIDTH,
    (height * MAX_WINDOW_HEIGHT_FRACTION) /
      (CANVAS_HEIGHT * Math.max(1, fontScale)),
  );
  return (
    <View aria-hidden>
      <Svg
        width={CANVAS_WIDTH * scale}
        height={CANVAS_HEIGHT * scale}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
      {dock && (
        <View
          style={[
            styles.dock,
            {
              left: (dock.x - dock.size / 2) * scale,
              top: (dock.y - dock.size / 2) * scale,
            },
          ]}
        >
          <DockIllustration {...dock} size={dock.size * scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute" },
});
