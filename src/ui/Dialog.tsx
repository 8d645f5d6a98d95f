import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { Modal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { Button, type ButtonProps } from "./Button";
import { DialogPortal } from "./DialogHost";
import { Headline } from "./Headline";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Column } from "./layout";
import { Shake } from "./Shake";
import type { Tone } from "./theme/colors";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { useAnnouncement } from "./useAnnouncement";

const FADE_IN = FadeIn.duration(150);

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shakes the icon once, for a rejected scan. */
  shakesIcon?: boolean;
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
  shakesIcon,
  children,
  actions,
  onDismiss,
  dismissable,
}: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // A portal would also show the dialog of a screen that another one covers.
  const isShown = useIsFocused() && visible;
  useAnnouncement(isShown ? title : undefined);

  // Unmounting skips the fade-out, during which the caller's text is already gone.
  if (!isShown) {
    return null;
  }
  return (
    <DialogPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View entering={FADE_IN} style={styles.fill}>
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
              <Column align="center" gap="md">
                {icon && (
                  <Shake shakeCount={shakesIcon ? 1 : 0}>
                    <IconCircle icon={icon} tone={tone} size={56} />
                  </Shake>
                )}
                <Headline title={title} message={message} />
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
        </Animated.View>
      </KeyboardAvoidingView>
    </DialogPortal>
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
