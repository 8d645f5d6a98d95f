import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { useAppTheme } from "../../../../ui/theme/theme";

interface ShapeProps {
  transform: string;
}

/** 120 by 228, from its top left corner. `children` share those coordinates. */
export function PhoneShape({
  transform,
  children,
}: ShapeProps & { children?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Rect
        width={120}
        height={228}
        rx={26}
        fill={colors.surface}
        stroke={colors.primaryMuted}
        strokeWidth={5}
      />
      <Path d="M48 15h24" stroke={colors.primaryMuted} strokeWidth={9} />
      <Path d="M44 216h32" stroke={colors.outlineVariant} strokeWidth={4} />
      {children}
    </G>
  );
}

/** Centered on the origin, with a radius of 22. */
export function MoonShape({ transform }: ShapeProps) {
  const { colors } = useAppTheme();
  return (
    <Path
      transform={transform}
      d="M-2-22a22 22 0 1 0 23 29a19 19 0 0 1-23-29z"
      fill={colors.primary}
    />
  );
}

/** Centered on the origin, with a radius of 10. */
export function SparkleShape({
  transform,
  color,
}: ShapeProps & { color: string }) {
  return (
    <Path
      transform={transform}
      d="M0-10q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z"
      fill={color}
    />
  );
}

/** Three arcs that radiate to the right, centered on the origin and 40 high. */
export function WavesShape({
  transform,
  color,
}: ShapeProps & { color: string }) {
  return (
    <Path
      transform={transform}
      d="M-13-8q5 8 0 16M-3-14q8 14 0 28M8-20q10 20 0 40"
      stroke={color}
      strokeWidth={5}
    />
  );
}
