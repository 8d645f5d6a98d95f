import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { darkColors } from "./theme/colors";
import { useAppTheme } from "./theme/theme";

/** A sun on the horizon, for empty states about alarms. */
export function SunriseIllustration({ width = 150 }: { width?: number }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.4} viewBox="0 0 150 60">
        <Path
          d="M19 57a56 56 0 0 1 112 0z"
          fill={darkColors.wakeGraphic}
          opacity={0.22}
        />
        <Path d="M35 57a40 40 0 0 1 80 0z" fill={darkColors.wakeGraphic} />
        <Rect
          y={56}
          width={150}
          height={3}
          rx={1.5}
          fill={colors.outlineVariant}
        />
      </Svg>
    </View>
  );
}
