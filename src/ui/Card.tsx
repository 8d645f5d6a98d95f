import type { ReactNode } from "react";
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";

import { GradientFill } from "./GradientFill";
import {
  CARD_PADDING,
  radius,
  spacing,
  type SpacingName,
} from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { Touchable } from "./Touchable";

const GRADIENT_COLORS = {
  wake: "wakeContainer",
  block: "primaryContainer",
} as const;

/**
 * VoiceOver cannot reach a control inside a button, so a card with `onPress`
 * takes its other controls through `cornerControl` and `footer`.
 */
interface CardProps
  extends AccessibilityProps, Pick<ViewProps, "onAccessibilityAction"> {
  children: ReactNode;
  variant?: "plain" | "wake" | "block";
  gap?: SpacingName;
  padded?: boolean;
  /** Takes an equal share of a row. */
  fill?: boolean;
  onPress?: () => void;
  /** Overlays the top right corner. */
  cornerControl?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = "plain",
  gap,
  padded = true,
  fill,
  onPress,
  cornerControl,
  footer,
  style,
  ...accessibilityProps
}: CardProps) {
  const { colors } = useAppTheme();
  const contentStyle = [padded && styles.padded, gap && { gap: spacing[gap] }];
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        fill && styles.fill,
        style,
      ]}
    >
      {variant !== "plain" && (
        <GradientFill
          direction="diagonal"
          stops={[
            { offset: 0, color: colors[GRADIENT_COLORS[variant]] },
            { offset: 0.7, color: colors.surface },
          ]}
        />
      )}
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={onPress}
          style={contentStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {children}
        </View>
      )}
      {cornerControl ? (
        <View style={styles.corner}>{cornerControl}</View>
      ) : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
  fill: { flex: 1 },
  padded: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.base },
  corner: { position: "absolute", top: CARD_PADDING, right: CARD_PADDING },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: spacing.base,
  },
});
