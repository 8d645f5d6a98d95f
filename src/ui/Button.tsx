import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "onSurface", background: "surfaceVariant" },
  light: { foreground: "onLight", background: "light" },
  destructiveTonal: { foreground: "error", background: "errorContainer" },
  text: { foreground: "primary", background: null },
  lightText: { foreground: "light", background: null },
  destructive: { foreground: "error", background: null },
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

const SIZES = {
  small: {
    height: MIN_TOUCH_SIZE,
    padding: spacing.md,
    iconSize: 18,
    textVariant: "bodyStrong",
  },
  medium: {
    height: 56,
    padding: spacing.lg,
    iconSize: 22,
    textVariant: "button",
  },
  large: {
    height: 68,
    padding: spacing.lg,
    iconSize: 26,
    textVariant: "cardTitle",
  },
} as const;

/** What a container needs to draw a button of its own choice. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** Defaults to "small" for the variants without a background. */
  size?: keyof typeof SIZES;
  /** Shares the free width of a row. */
  grow?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line; this one wraps at large text sizes. */
export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size,
  disabled = false,
  loading = false,
  grow,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANTS[variant];
  const { height, padding, iconSize, textVariant } =
    SIZES[size ?? (background ? "medium" : "small")];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      accessibilityHint={accessibilityHint}
      disabled={disabled || loading}
      dimsWhenDisabled={!loading}
      onPress={onPress}
      style={[
        styles.button,
        {
          minHeight: height,
          borderRadius: height / 2,
          paddingHorizontal: padding,
        },
        background && { backgroundColor: colors[background] },
        grow && styles.grow,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <AppText
        centered
        variant={textVariant}
        weight={background ? "semiBold" : "medium"}
        color={foreground}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    maxWidth: "100%",
  },
  grow: { flexGrow: 1 },
});
