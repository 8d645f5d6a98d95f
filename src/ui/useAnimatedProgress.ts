import { useEffect } from "react";
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DEFAULT_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/**
 * Follows `progress`, clamped to 0–1, starting from 0. `linearDurationMs`
 * replaces the easing, so that values that arrive at that interval join up.
 * Under Reduce Motion, Reanimated jumps to each value.
 */
export function useAnimatedProgress(
  progress: number,
  linearDurationMs?: number,
): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    const timing =
      linearDurationMs === undefined
        ? DEFAULT_TIMING
        : { duration: linearDurationMs, easing: Easing.linear };
    animatedProgress.set(withTiming(clamp(progress, 0, 1), timing));
  }, [animatedProgress, linearDurationMs, progress]);
  return animatedProgress;
}

/** A graphic without a label repeats the text beside it, and is skipped. */
export function getProgressAccessibilityProps(
  progress: number,
  label: string | undefined,
) {
  return label === undefined
    ? {}
    : ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.round(clamp(progress, 0, 1) * 100),
      } as const);
}
