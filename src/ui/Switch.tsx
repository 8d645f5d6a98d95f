import { Pressable, StyleSheet, View } from "react-native";
import { Switch as PaperSwitch } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

interface SwitchIndicatorProps {
  value: boolean;
  disabled?: boolean;
}

/**
 * The native switch, without its own touch handling. It moves only when `value`
 * changes, so a change that is refused never flips it back and forth.
 */
export function SwitchIndicator({ value, disabled }: SwitchIndicatorProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.indicator}>
      <PaperSwitch
        value={value}
        disabled={disabled}
        color={colors.light}
        thumbColor={colors.light}
        trackColor={{ true: colors.switchTrack, false: colors.outlineVariant }}
        ios_backgroundColor={colors.outlineVariant}
      />
    </View>
  );
}

interface SwitchProps extends SwitchIndicatorProps {
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
}

export function Switch({
  value,
  disabled,
  onValueChange,
  accessibilityLabel,
}: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        onValueChange(!value);
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <SwitchIndicator value={value} disabled={disabled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
  target: {
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: 0.7 },
});
