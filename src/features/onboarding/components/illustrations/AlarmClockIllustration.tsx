import { Circle, G, Path } from "react-native-svg";

import { dockColors } from "../../../../ui/theme/colors";
import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { MoonShape, WavesShape } from "./shapes";

const BELL_PATH = "M-27-74a27 24 0 0 1 54 0z";

/** A ringing clock between the symbols of a Focus and of silent mode. */
export function AlarmClockIllustration() {
  const { colors } = useAppTheme();
  const { base, highlight, edge, glyph } = dockColors.wake;
  return (
    <Canvas>
      <Path d="M43 216h254" stroke={colors.outlineVariant} strokeWidth={3} />
      <G transform="translate(170 130)">
        <Path
          d="M-36 58l-14 22M36 58l14 22M0-68v-14M-8-83h16"
          stroke={edge}
          strokeWidth={9}
        />
        <Path transform="rotate(-38)" d={BELL_PATH} fill={base} />
        <Path transform="rotate(38)" d={BELL_PATH} fill={base} />
        <Circle r={63} fill={highlight} stroke={base} strokeWidth={12} />
        <Path
          d="M0-47v5M47 0h-5M0 47v-5M-47 0h5"
          stroke={edge}
          strokeWidth={4}
        />
        <Path d="M0-32v32l-14 22" stroke={glyph} strokeWidth={7} />
        <WavesShape transform="translate(98 6)" color={colors.wakeGraphic} />
        <WavesShape
          transform="translate(-98 6) rotate(180)"
          color={colors.wakeGraphic}
        />
      </G>
      <Circle cx={44} cy={56} r={26} fill={colors.primaryContainer} />
      <MoonShape transform="translate(44 56) scale(0.6)" />
      <G transform="translate(296 56)">
        <Circle r={26} fill={colors.primaryContainer} />
        <Path
          d="M-13-4h5l7-7v22l-7-7h-5zM6-4l8 8M14-4l-8 8"
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={3}
        />
      </G>
    </Canvas>
  );
}
