import { StyleSheet } from "react-native";

import { Row } from "./layout";
import { type ChoiceProps, SelectablePill } from "./SelectablePill";
import { spacing } from "./theme/spacing";

/** A single choice among chips that fill each line and wrap. */
export function ChipGroup<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  accessibilityLabel,
  disabled,
}: ChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({ value, ...labels }) => (
        <SelectablePill
          key={value}
          {...labels}
          role="radio"
          checked={value === selectedValue}
          disabled={disabled}
          uncheckedColor="surfaceVariant"
          onPress={() => onChange(value)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.md },
});
