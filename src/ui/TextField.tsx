import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Column } from "./layout";
import { CARD_PADDING, radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  value: string;
  error?: string;
}

/** A labelled, outlined input. `maxLength` adds a character counter. */
export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const validBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const counts = { length: value.length, maxLength };

  return (
    <Column gap="sm">
      <AppText aria-hidden variant="caption" style={styles.inset}>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          !multiline && styles.singleLineFrame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={multiline ? styles.multilineInput : styles.singleLineInput}
        />
        {maxLength !== undefined && (
          <AppText
            tabular
            variant="secondary"
            aria-label={t("common.characterCountLabel", counts)}
            style={multiline && styles.multilineCounter}
          >
            {t("common.characterCount", counts)}
          </AppText>
        )}
      </View>
      <ErrorText message={error} style={styles.inset} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_PADDING },
  frame: {
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: CARD_PADDING,
  },
  singleLineFrame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radius.md,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 54 },
  multilineInput: { minHeight: 80, paddingTop: spacing.base },
  multilineCounter: { alignSelf: "flex-end", paddingBottom: spacing.md },
});
