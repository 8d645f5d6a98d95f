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
  onPress: () => void;
}

/** The dock and its caption as one control, centered in the free height. */
export function DockButton({
  label,
  hint,
  onPress,
  ...illustrationProps
}: DockButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={illustrationProps.pulsing}
      accessibilityHint={hint}
      onPress={() => {
        onPress();
      }}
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
  button: {
    flexGrow: 1,
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.sm,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
