import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Modal, Portal } from "react-native-paper";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Column } from "./layout";
import type { Tone } from "./theme/colors";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { useAnnouncement } from "./useAnnouncement";

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Rendered in a portal, outside the screen's navigation context. */
  children?: ReactNode;
  /** Stacked top to bottom. The first defaults to primary, the others to text. */
  actions: ButtonProps[];
  onDismiss: () => void;
  /** False ignores a tap on the backdrop. */
  dismissable?: boolean;
}

export function Dialog({
  visible,
  title,
  message,
  icon,
  tone,
  children,
  actions,
  onDismiss,
  dismissable,
}: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(visible ? title : undefined);

  // Unmounting skips the fade-out, during which the caller's text is already gone.
  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={dismissable}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("common.dismiss")}
            style={styles.margins}
            contentContainerStyle={[
              styles.dialog,
              { backgroundColor: colors.surface },
            ]}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Column align="center" gap="sm">
                {icon && <IconCircle icon={icon} tone={tone} size={56} />}
                <AppText centered role="heading" variant="headline">
                  {title}
                </AppText>
                {message ? (
                  <AppText centered color="onSurfaceVariant">
                    {message}
                  </AppText>
                ) : null}
              </Column>
              {children}
              <Column gap="sm">
                {actions.map((action, index) => (
                  <Button
                    key={action.label}
                    variant={index === 0 ? "primary" : "text"}
                    {...action}
                  />
                ))}
              </Column>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  margins: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  dialog: { maxHeight: "100%", borderRadius: radius.card },
  content: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.base,
  },
});
