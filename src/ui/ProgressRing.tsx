import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "./theme/colors";
import { useAppTheme } from "./theme/theme";
import {
  getProgressAccessibilityProps,
  useAnimatedProgress,
} from "./useAnimatedProgress";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  /** The interval at which `progress` changes, for continuous motion. */
  linearDurationMs?: number;
  /** With a label, VoiceOver reads the ring instead of its children. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 12,
  color = "primary",
  linearDurationMs,
  accessibilityLabel,
  children,
}: ProgressRingProps) {
  const { colors } = useAppTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = {
    cx: center,
    cy: center,
    r: ringRadius,
    strokeWidth,
    fill: "none",
  };
  const animatedProgress = useAnimatedProgress(progress, linearDurationMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // An empty arc would still draw its round cap.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}
    >
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.surfaceVariant} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  graphic: {
    position: "absolute",
    inset: 0,
    transform: [{ rotate: "-90deg" }],
  },
});
