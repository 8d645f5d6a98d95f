import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import type {
  DismissalSummary,
  SleepBlockStatus,
} from "../../../core/alarms/dismissalSummary";
import { useDependencies } from "../../../hooks/useDependencies";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";
import { DockIllustration } from "../../../ui/DockIllustration";
import { Figure } from "../../../ui/Figure";
import { IconLabel } from "../../../ui/IconLabel";
import { Column } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { GradientScreen } from "./GradientScreen";

/** Includes the seconds for which the NFC sheet is still closing above it. */
const DISPLAY_DURATION_MS = 6_000;

function SleepBlockLabel({ groupName, endsAt }: SleepBlockStatus) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const label =
    endsAt === null
      ? t("ringing.confirmation.blockEnded", { groupName })
      : t("ringing.confirmation.blockEnds", {
          groupName,
          time: formatTime(endsAt),
        });
  return (
    <IconLabel
      icon={endsAt === null ? "lock-open-variant-outline" : "lock-clock"}
      label={label}
      color="onSurface"
      variant="bodyLarge"
    />
  );
}

interface DismissalConfirmationProps {
  summary: DismissalSummary;
  onClose: () => void;
}

export function DismissalConfirmation({
  summary: { source, durationMs, sleepBlocks },
  onClose,
}: DismissalConfirmationProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { getDurationParts } = useFormatters();
  const title = t(`ringing.confirmation.title.${source}`);
  useAnnouncement(title);

  useEffect(
    () => clock.startTimeout(onClose, DISPLAY_DURATION_MS),
    [clock, onClose],
  );

  return (
    <GradientScreen>
      {/* Without a label, VoiceOver reads all of its text as one button. */}
      <Pressable role="button" onPress={onClose} style={styles.content}>
        <Column grow align="center" justify="center" gap="lg">
          <DockIllustration tone="wake" glyph="check" size={200} />
          <AppText centered variant="display">
            {title}
          </AppText>
          {source === "alarm" && (
            <Column>
              <AppText centered variant="bodyLarge">
                {t("ringing.confirmation.duration")}
              </AppText>
              <Figure centered parts={getDurationParts(durationMs)} />
            </Column>
          )}
          {sleepBlocks.map((status) => (
            <SleepBlockLabel key={status.groupId} {...status} />
          ))}
        </Column>
        <AppText centered weight="medium" color="light">
          {t("ringing.confirmation.continue")}
        </AppText>
      </Pressable>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.md },
});
