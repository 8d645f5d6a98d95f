import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { IconLabel } from "./IconLabel";
import { Row } from "./layout";
import { MIN_TOUCH_SIZE, radius, spacing } from "./theme/spacing";
import { Touchable } from "./Touchable";

export interface StatusRowProps extends ComponentProps<typeof IconLabel> {
  action?: Pick<ButtonAction, "label" | "accessibilityLabel" | "onPress">;
}

/** One line of status in a card, with an optional link. */
export function StatusRow({ action, ...labelProps }: StatusRowProps) {
  return (
    <Row wrap gap="none" style={styles.row}>
      <Row shrink style={styles.label}>
        <IconLabel {...labelProps} />
      </Row>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  label: { paddingVertical: spacing.md },
  // The negative margin aligns the text of the 44-point target with the card's edge.
  action: {
    justifyContent: "center",
    marginLeft: "auto",
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
