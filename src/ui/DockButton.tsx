import { Pressable, StyleSheet } from "react-native";

import { AppText } from "./AppText";
import {
  DockIllustration,
  type DockIllustrationProps,
} from "./DockIllustration";
import { Column } from "./layout";
import { spacing } from "./theme/spacing";

interface DockButtonProps extends DockIllustrationProps {
  label: string;
  hint?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The dock and its caption as one control. */
export function DockButton({
  label,
  hint,
  disabled,
  onPress,
  ...illustrationProps
}: DockButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={illustrationProps.pulsing}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <DockIllustration {...illustrationProps} />
      <Column gap="xs">
        <AppText centered variant="cardTitle">
          {label}
        </AppText>
        {hint ? (
          <AppText centered variant="secondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", alignSelf: "center", gap: spacing.md },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
