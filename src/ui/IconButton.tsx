import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { radius } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
  surface: { foreground: "onSurface", background: "surface" },
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "onSurface", background: "surfaceVariant" },
  plain: { foreground: "primary", background: null },
  muted: { foreground: "onSurfaceVariant", background: null },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  variant = "surface",
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
