import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { StorageBanner } from "../../../components/StorageBanner";
import { AppText } from "../../../ui/AppText";
import { Button, type ButtonAction } from "../../../ui/Button";
import { IconLabel } from "../../../ui/IconLabel";
import { Column, Row } from "../../../ui/layout";
import { Screen } from "../../../ui/Screen";
import { MIN_TOUCH_SIZE, spacing } from "../../../ui/theme/spacing";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { PageDots } from "./PageDots";

const STATUS_STYLES = {
  success: { icon: "check-circle", color: "success" },
  warning: { icon: "alert-outline", color: "wake" },
} satisfies Record<string, Partial<ComponentProps<typeof IconLabel>>>;

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

interface StepLayoutProps {
  progress: StepProgress;
  illustration: ReactNode;
  title: string;
  message: string;
  status?: { label: string; severity: keyof typeof STATUS_STYLES };
  primaryAction: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function StepLayout({
  progress: { stepIndex, stepCount, onBack },
  illustration,
  title,
  message,
  status,
  primaryAction,
  secondaryAction,
}: StepLayoutProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The line break of a title fits only the default text size.
  const displayedTitle = fontScale > 1 ? title.replace("\n", " ") : title;
  useAnnouncement(status ? `${title}. ${status.label}` : title);

  const header = (
    <Row style={[styles.buttonSlot, styles.header]}>
      {stepIndex > 0 && (
        <Button variant="text" label={t("common.back")} onPress={onBack} />
      )}
    </Row>
  );
  const footer = (
    <>
      <PageDots stepIndex={stepIndex} stepCount={stepCount} />
      <Button {...primaryAction} />
      <Column style={styles.buttonSlot}>
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Column>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StorageBanner />
      <Animated.View entering={FadeIn} style={styles.content}>
        <Column grow align="center" justify="center">
          {illustration}
        </Column>
        <Column align="center" gap="md" style={styles.text}>
          <AppText centered role="heading" variant="display">
            {displayedTitle}
          </AppText>
          <AppText centered variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </AppText>
          {status && (
            <IconLabel
              {...STATUS_STYLES[status.severity]}
              variant="bodyStrong"
              label={status.label}
            />
          )}
        </Column>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps its height while empty, so that the primary button never moves.
  buttonSlot: { minHeight: MIN_TOUCH_SIZE },
  header: { paddingHorizontal: spacing.sm },
  content: { flexGrow: 1, gap: spacing.base },
  text: { paddingHorizontal: spacing.sm },
});
