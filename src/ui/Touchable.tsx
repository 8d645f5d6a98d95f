import type { ReactNode } from "react";
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  children: ReactNode;
  disabled?: boolean;
  /** False keeps the content legible while `disabled`. */
  dimsWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point target and pressed feedback. */
export function Touchable({
  onPress,
  children,
  role = "button",
  disabled = false,
  dimsWhenDisabled = true,
  style,
  ...accessibilityProps
}: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      {...accessibilityProps}
      borderless
      role={role}
      disabled={disabled}
      onPress={() => {
        onPress();
      }}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      style={[
        styles.target,
        disabled && dimsWhenDisabled && styles.disabled,
        style,
      ]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
