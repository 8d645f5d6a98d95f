import { StyleSheet } from "react-native";

import { Row } from "./layout";
import { type ChoiceProps, SelectablePill } from "./SelectablePill";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";

export function SegmentedControl<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  accessibilityLabel,
  disabled,
}: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map(({ value, ...labels }) => (
        <SelectablePill
          key={value}
          {...labels}
          role="radio"
          checked={value === selectedValue}
          disabled={disabled}
          uncheckedColor="surfaceVariant"
          onPress={() => onChange(value)}
          style={[styles.segment, { borderColor: colors.surfaceVariant }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  // A border in the track's color insets the pill and stays part of the target.
  segment: { flex: 1, borderWidth: spacing.xs },
});
