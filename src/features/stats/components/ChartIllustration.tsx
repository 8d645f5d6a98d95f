import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { darkColors } from "../../../ui/theme/colors";
import { radius } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";

const WIDTH = 196;
const HEIGHT = 140;
const BAR_WIDTH = 28;
const BAR_PITCH = 42;
const BARS = [
  { height: 24, color: "outlineVariant" },
  { height: 48, color: "outlineVariant" },
  { height: 40, color: "primaryMuted" },
  { height: 80, color: "primaryMuted" },
  { height: 116, color: "primary" },
] as const;

/** A sun above rising bars. */
export function ChartIllustration() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle
          cx={50}
          cy={38}
          r={38}
          fill={darkColors.wakeGraphic}
          opacity={0.22}
        />
        <Circle cx={50} cy={38} r={24} fill={darkColors.wakeGraphic} />
        {BARS.map(({ height, color }, index) => (
          <Rect
            key={index}
            x={index * BAR_PITCH}
            y={HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={radius.sm}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}
