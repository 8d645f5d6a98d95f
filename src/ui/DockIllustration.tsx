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

import { DockDisc, type DockDiscProps } from "./DockDisc";
import { dockColors } from "./theme/colors";
import { radius } from "./theme/spacing";

const PULSE_TIMING = { duration: 900, easing: Easing.inOut(Easing.sin) };

interface HaloProps {
  color: string;
  /** The resting diameter, as a fraction of the illustration's size. */
  scale: number;
  opacity: number;
  pulsing: boolean;
}

function Halo({ color, scale, opacity, pulsing }: HaloProps) {
  const phase = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: opacity * (1 + 0.7 * phase.get()),
    transform: [{ scale: scale * (1 - 0.1 * phase.get()) }],
  }));

  useEffect(() => {
    phase.set(
      pulsing
        ? withRepeat(withTiming(1, PULSE_TIMING), -1, true)
        : withTiming(0),
    );
  }, [phase, pulsing]);

  return (
    <Animated.View
      style={[styles.halo, { backgroundColor: color }, pulseStyle]}
    />
  );
}

export interface DockIllustrationProps extends Partial<DockDiscProps> {
  pulsing?: boolean;
}

/** The lit disc with two halos. Decorative: DockButton is the control. */
export function DockIllustration({
  tone = "primary",
  glyph,
  size = 234,
  pulsing = false,
}: DockIllustrationProps) {
  const isMotionReduced = useReducedMotion();
  const haloProps = {
    color: dockColors[tone].base,
    pulsing: pulsing && !isMotionReduced,
  };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Halo {...haloProps} scale={1} opacity={0.08} />
      <Halo {...haloProps} scale={0.82} opacity={0.14} />
      <View>
        <DockDisc tone={tone} glyph={glyph} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: "absolute", inset: 0, borderRadius: radius.pill },
});
