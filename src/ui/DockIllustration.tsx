import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { DOCK_SVG_PROPS, DockDisc, type DockDiscProps } from "./DockDisc";
import { dockColors } from "./theme/colors";

const PULSE_TIMING = { duration: 900, easing: Easing.inOut(Easing.sin) };

interface HaloProps {
  color: string;
  radius: number;
  opacity: number;
  pulsing: boolean;
}

function Halo({ color, radius, opacity, pulsing }: HaloProps) {
  const phase = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: opacity * (1 + 0.7 * phase.get()),
    transform: [{ scale: 1 - 0.1 * phase.get() }],
  }));

  useEffect(() => {
    phase.set(
      pulsing
        ? withRepeat(withTiming(1, PULSE_TIMING), -1, true)
        : withTiming(0),
    );
  }, [phase, pulsing]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <Svg {...DOCK_SVG_PROPS}>
        <Circle r={radius} fill={color} />
      </Svg>
    </Animated.View>
  );
}

export interface DockIllustrationProps extends DockDiscProps {
  size?: number;
  /** Lets it take the free height of a column, from `minSize` up to `size`. */
  minSize?: number;
  pulsing?: boolean;
}

/** The lit disc with two halos. Decorative: DockButton is the control. */
export function DockIllustration({
  tone = "primary",
  glyph,
  size = 234,
  minSize,
  pulsing = false,
}: DockIllustrationProps) {
  const isMotionReduced = useReducedMotion();
  const haloProps = {
    color: dockColors[tone].base,
    pulsing: pulsing && !isMotionReduced,
  };
  return (
    <View
      aria-hidden
      style={[
        { width: size, minHeight: minSize ?? size, maxHeight: size },
        minSize !== undefined && styles.grow,
      ]}
    >
      <Halo {...haloProps} radius={117} opacity={0.08} />
      <Halo {...haloProps} radius={96} opacity={0.14} />
      <View style={StyleSheet.absoluteFill}>
        <DockDisc tone={tone} glyph={glyph} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
