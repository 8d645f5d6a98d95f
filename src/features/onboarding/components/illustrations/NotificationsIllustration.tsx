import { Circle, G, Path, Rect } from "react-native-svg";

import { dockColors } from "../../../../ui/theme/colors";
import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { MoonShape, PhoneShape, WavesShape } from "./shapes";

export function NotificationsIllustration() {
  const { colors } = useAppTheme();
  const { base, glyph } = dockColors.wake;
  return (
    <Canvas>
      <PhoneShape transform="translate(110 6)">
        <MoonShape transform="translate(60 54) scale(0.7)" />
      </PhoneShape>
      <Rect
        x={86}
        y={132}
        width={168}
        height={52}
        rx={18}
        fill={colors.outlineVariant}
      />
      <Rect
        x={72}
        y={114}
        width={196}
        height={56}
        rx={20}
        fill={colors.primaryMuted}
      />
      <G transform="translate(58 92)">
        <Rect width={224} height={64} rx={22} fill={colors.primaryContainer} />
        <Circle cx={34} cy={32} r={21} fill={base} />
        <Path
          d="M24 38l3-5v-4a7 7 0 0 1 14 0v4l3 5zM32 43h4"
          fill={glyph}
          stroke={glyph}
          strokeWidth={2.5}
        />
        <Path d="M72 24h72" stroke={colors.primary} strokeWidth={8} />
        <Path d="M72 42h124" stroke={colors.primaryMuted} strokeWidth={6} />
      </G>
      <WavesShape transform="translate(310 124)" color={colors.wakeGraphic} />
      <WavesShape
        transform="translate(30 124) rotate(180)"
        color={colors.wakeGraphic}
      />
    </Canvas>
  );
}
