import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { ColorName } from "./theme/colors";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import {
  getProgressAccessibilityProps,
  useAnimatedProgress,
} from "./useAnimatedProgress";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel?: string;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
}: ProgressBarProps) {
  const { colors } = useAppTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedProgress.get() * 100}%`,
  }));
  return (
    <View
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors.primary }, widthStyle]}
      />
    </View>
  );
}

interface RangeBarProps {
  /** Each bound is a fraction of the track, from 0 to 1. */
  ranges: { start: number; end: number }[];
  color?: ColorName;
}

/** Marks ranges on a track, such as hours of a day. Decorative. */
export function RangeBar({ ranges, color = "primary" }: RangeBarProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      {ranges.map(({ start, end }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor: colors[color],
              left: `${start * 100}%`,
              width: `${(end - start) * 100}%`,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radius.pill, overflow: "hidden" },
  bar: { position: "absolute", height: "100%", borderRadius: radius.pill },
});
