import { type ReactNode, useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const OFFSETS = [-10, 10, -7, 7, -3, 0];
const STEP_DURATION_MS = 55;

interface ShakeProps {
  /** Each increase shakes the children once. */
  shakeCount: number;
  children: ReactNode;
}

export function Shake({ shakeCount, children }: ShakeProps) {
  const offset = useSharedValue(0);
  const previousCount = useRef(shakeCount);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (shakeCount > previousCount.current) {
      offset.set(
        withSequence(
          ...OFFSETS.map((target) =>
            withTiming(target, { duration: STEP_DURATION_MS }),
          ),
        ),
      );
    }
    previousCount.current = shakeCount;
  }, [offset, shakeCount]);

  return <Animated.View style={offsetStyle}>{children}</Animated.View>;
}
