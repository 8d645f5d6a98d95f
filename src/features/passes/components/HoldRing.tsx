import { millisecondsInSecond } from "date-fns/constants";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressRing } from "../../../ui/ProgressRing";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";
import { type Countdown, HOLD_SECONDS } from "../hooks/useHoldCountdown";

const STROKE_WIDTH_RATIO = 1 / 16;

interface HoldRingProps {
  countdown: Countdown | undefined;
  size: number;
  disabled: boolean;
  children: ReactNode;
}

export function HoldRing({
  countdown,
  size,
  disabled,
  children,
}: HoldRingProps) {
  const { colors } = useAppTheme();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const discSize = size - 2 * (strokeWidth + spacing.xs);
  // The arc animates toward the position that it has at the next tick.
  const progress = countdown
    ? 1 - (countdown.remainingSeconds - 1) / HOLD_SECONDS
    : 0;
  return (
    <ProgressRing
      color="wakeGraphic"
      size={size}
      strokeWidth={strokeWidth}
      progress={progress}
      linearDurationMs={countdown && millisecondsInSecond}
    >
      <View
        style={[
          styles.disc,
          {
            width: discSize,
            height: discSize,
            backgroundColor: disabled ? colors.surface : colors.wakeContainer,
          },
        ]}
      >
        {children}
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
