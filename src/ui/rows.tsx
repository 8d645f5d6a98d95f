import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { ListRow, type RowContentProps } from "./ListRow";
import { SwitchIndicator } from "./Switch";
import { spacing } from "./theme/spacing";

interface PressableRowProps extends RowContentProps {
  onPress: () => void;
}

export function NavigationRow(
  rowProps: PressableRowProps & { value?: string },
) {
  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-right" size={20} />
    </View>
  );
  return <ListRow {...rowProps} indicator={!rowProps.disabled && chevron} />;
}

export function ActionRow({
  destructive,
  ...rowProps
}: PressableRowProps & { destructive?: boolean }) {
  const color = destructive ? "error" : "primary";
  return <ListRow titleColor={color} iconColor={color} {...rowProps} />;
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      indicator={<SwitchIndicator value={value} disabled={rowProps.disabled} />}
    />
  );
}

interface ChoiceRowProps extends PressableRowProps {
  checked: boolean;
  role?: "radio" | "checkbox";
  value?: string;
}

export function ChoiceRow({
  checked,
  role = "radio",
  ...rowProps
}: ChoiceRowProps) {
  const checkedIcon = role === "radio" ? "check" : "check-circle";
  const indicator = (
    <View style={styles.choice}>
      {checked && <Icon name={checkedIcon} color="primary" />}
      {!checked && role === "checkbox" && <Icon name="circle-outline" />}
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      indicator={indicator}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the glyph's own side bearings.
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  choice: { width: spacing.lg, alignItems: "flex-end" },
});
