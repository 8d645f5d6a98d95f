import type { ComponentPropsWithRef } from "react";
import { StyleSheet, TextInput } from "react-native";

import { MIN_TOUCH_SIZE } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { MAX_TEXT_SCALE, textStyles } from "./theme/typography";

export type ThemedTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** The unframed input inside TextField and TextInputRow. */
export function ThemedTextInput({
  style,
  ...inputProps
}: ThemedTextInputProps) {
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primary}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      {...inputProps}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
