import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import type { ColorName } from "./theme/colors";
import { radius } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { MAX_TITLE_SCALE } from "./theme/typography";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  disabled?: boolean;
}

interface SelectablePillProps {
  label: string;
  accessibilityLabel?: string;
  role: "radio" | "checkbox";
  checked: boolean;
  disabled?: boolean;
  uncheckedColor: ColorName;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** One option of a SegmentedControl, a ChipGroup or a WeekdaySelector. */
export function SelectablePill({
  label,
  accessibilityLabel = label,
  checked,
  uncheckedColor,
  style,
  ...touchableProps
}: SelectablePillProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      aria-checked={checked}
      style={[
        styles.pill,
        { backgroundColor: colors[checked ? "primary" : uncheckedColor] },
        style,
      ]}
    >
      <AppText
        centered
        variant="bodyStrong"
        color={checked ? "onPrimary" : "onSurfaceVariant"}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
