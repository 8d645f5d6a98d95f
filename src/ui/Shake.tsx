import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const OFFSETS = [-10, 10, -7, 7, -3, 0];
const STEP_DURATION_MS = 55;

interface ShakeProps extends Pick<ViewProps, "children" | "style"> {
  /** Each new value above 0 shakes the children once. */
  shakeCount: number;
}

export function Shake({ shakeCount, children, style }: ShakeProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (shakeCount > 0) {
      const steps = OFFSETS.map((target) =>
        withTiming(target, { duration: STEP_DURATION_MS }),
      );
      offset.set(withSequence(...steps));
    }
  }, [offset, shakeCount]);

  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
