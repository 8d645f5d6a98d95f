import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import { dockColors } from "./theme/colors";

/** Stroked paths in a coordinate system whose origin is the disc's center. */
const GLYPH_PATHS = {
  waves: "M-19-8q5 8 0 16M-9-14q8 14 0 28M2-19q10 19 0 38M13-24q13 24 0 48",
  lock: "M-17-6h34v27h-34zM-10-6v-8a10 10 0 0 1 20 0v8M0 6a1.5 1.5 0 1 0 .01 0",
  unlock:
    "M-22-5h34v27h-34zM4-5v-9a10 10 0 0 1 20 0v3M-5 7a1.5 1.5 0 1 0 .01 0",
  sun: "M0-13a13 13 0 1 0 .01 0M0-30v7M0 23v7M-30 0h7M23 0h7M-21-21l5 5M16 16l5 5M21-21l-5 5M-16 16l-5 5",
  check: "M-21 2l14 14l28-31",
};

/** Fits a drawing with the dock's coordinates into the center of the parent. */
export const DOCK_SVG_PROPS = {
  width: "100%",
  height: "100%",
  viewBox: "-117 -117 234 234",
};

export interface DockDiscProps {
  /** Indigo for blocking, amber for waking, grey while no dock is paired. */
  tone?: keyof typeof dockColors;
  glyph?: keyof typeof GLYPH_PATHS;
}

/** The dock without its halos, for which it leaves a margin. Fills its parent. */
export function DockDisc({ tone = "primary", glyph = "waves" }: DockDiscProps) {
  const gradientId = useId();
  const colors = dockColors[tone];
  return (
    <Svg testID={`dock-${glyph}`} {...DOCK_SVG_PROPS}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colors.highlight} />
          <Stop offset={1} stopColor={colors.base} />
        </LinearGradient>
      </Defs>
      <Circle cy={7} r={74} fill={colors.edge} />
      <Circle r={75} fill={`url(#${gradientId})`} />
      <Circle
        r={59}
        fill="none"
        stroke="white"
        strokeOpacity={0.4}
        strokeWidth={1.5}
      />
      <Path
        d={GLYPH_PATHS[glyph]}
        fill="none"
        stroke={colors.glyph}
        strokeWidth={glyph === "check" ? 8 : 5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
