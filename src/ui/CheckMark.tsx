import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { IconCircle } from "./IconCircle";

/** A success mark that springs in when it mounts. */
export function CheckMark({ size = 88 }: { size?: number }) {
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <IconCircle icon="check-bold" tone="success" size={size} />
    </Animated.View>
  );
}
