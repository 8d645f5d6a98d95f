import { Circle, G, Path, Rect } from "react-native-svg";

import { dockColors } from "../../../../ui/theme/colors";
import { useAppTheme } from "../../../../ui/theme/theme";
import { Canvas } from "./Canvas";
import { WavesShape } from "./shapes";

/** A card and a key fob on either side of a round tag. */
export function TagsIllustration() {
  const { colors } = useAppTheme();
  const { base, highlight, glyph } = dockColors.primary;
  return (
    <Canvas dock={{ x: 176, y: 126, size: 176, tone: "wake" }}>
      <G transform="translate(58 124) rotate(-14)">
        <Rect x={-40} y={-60} width={80} height={120} rx={14} fill={base} />
        <WavesShape transform="translate(0 -16)" color={colors.light} />
        <Path d="M-24 30h40M-24 42h22" stroke={highlight} strokeWidth={5} />
      </G>
      <G transform="translate(292 142) rotate(14)">
        <Circle cy={-70} r={21} stroke={colors.primaryMuted} strokeWidth={5} />
        <Path
          d="M-17-50a18 18 0 0 1 34 0l17 40a36 36 0 1 1-68 0z"
          fill={highlight}
        />
        <Circle cy={-47} r={6} fill={colors.background} />
        <WavesShape transform="translate(0 3) scale(0.85)" color={glyph} />
      </G>
    </Canvas>
  );
}
