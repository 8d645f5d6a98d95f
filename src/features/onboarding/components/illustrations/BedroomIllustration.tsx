import { Path, Rect } from "react-native-svg";

import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { MoonShape, SparkleShape } from "./shapes";

export function BedroomIllustration() {
  const { colors } = useAppTheme();
  return (
    <Canvas dock={{ x: 264, y: 103, size: 140, tone: "wake" }}>
      <MoonShape transform="translate(60 56)" />
      <SparkleShape
        transform="translate(102 32) scale(0.6)"
        color={colors.primaryMuted}
      />
      <Path
        d="M98 132q18-100 92-70"
        stroke={colors.wakeGraphic}
        strokeWidth={4}
        strokeDasharray="1 11"
      />
      <Path d="M3 216h334" stroke={colors.outlineVariant} strokeWidth={3} />
      <Path
        d="M13 138v73M133 176v35M230 160v52M298 160v52M220 158h88"
        stroke={colors.primaryMuted}
        strokeWidth={8}
      />
      <Rect
        x={13}
        y={174}
        width={124}
        height={26}
        rx={8}
        fill={colors.outlineVariant}
      />
      <Rect
        x={21}
        y={157}
        width={32}
        height={18}
        rx={9}
        fill={colors.light}
        stroke={colors.outlineVariant}
      />
      <Rect
        x={54}
        y={155}
        width={83}
        height={32}
        rx={11}
        fill={colors.switchTrack}
      />
    </Canvas>
  );
}
