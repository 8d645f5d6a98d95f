import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { LIST_ROW_HEIGHT, ListRow } from "./ListRow";
import { CARD_PADDING, spacing } from "./theme/spacing";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

interface TextInputRowProps extends ThemedTextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
  disabled?: boolean;
}

/** A row of a ListSection whose value is edited in place. */
export function TextInputRow({
  label,
  icon,
  error,
  disabled,
  ...inputProps
}: TextInputRowProps) {
  if (disabled) {
    return (
      <ListRow disabled icon={icon} title={label} value={inputProps.value} />
    );
  }
  return (
    <View style={styles.container}>
      <Row gap="md">
        {icon && <Icon name={icon} color={error ? "error" : undefined} />}
        <AppText aria-hidden>{label}</AppText>
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          style={styles.input}
        />
      </Row>
      <ErrorText message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: CARD_PADDING },
  input: {
    flex: 1,
    minWidth: "40%",
    minHeight: LIST_ROW_HEIGHT,
    textAlign: "right",
  },
  error: { paddingBottom: spacing.md },
});
