import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScheduledAlarm } from "../../../core/alarms/occurrences";
import { findNextSleepBlock } from "../../../core/blocks/sleepStatus";
import { refreshState } from "../../../core/commands/lifecycleCommands";
import {
  cancelTestAlarm,
  startTestAlarm,
} from "../../../core/commands/testAlarmCommands";
import { useCommand } from "../../../hooks/useCommand";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { useStoredState } from "../../../hooks/useStoredState";
import { AppText } from "../../../ui/AppText";
import { Column } from "../../../ui/layout";
import { StatusRow } from "../../../ui/StatusRow";
import { spacing } from "../../../ui/theme/spacing";
import type { NextAlarmStatus } from "../hooks/useNextAlarmStatus";

const READINESS_STYLES = {
  ready: { icon: "check-circle", color: "success" },
  checking: { icon: "progress-clock", color: "onSurfaceVariant" },
  mutedWhenSilent: { icon: "alert", color: "wake" },
  notificationsDenied: { icon: "alert-circle", color: "error" },
  notScheduled: { icon: "alert-circle", color: "error" },
} as const;

interface NextAlarmDetailsProps {
  alarm: ScheduledAlarm;
  /** A prop, because in a dialog there is no screen whose focus it could follow. */
  status: NextAlarmStatus;
}

export function NextAlarmDetails({
  alarm,
  status: { now, readiness, hasProblem, testFiringAt },
}: NextAlarmDetailsProps) {
  const { t } = useTranslation();
  const { formatCountdown, formatTimeAndDay } = useFormatters();
  const { runCommand, commandDialog } = useCommand();
  const createFixAction = usePermissionFix();
  const sleepBlock = findNextSleepBlock(useStoredState(), alarm, now);
  const readinessText = t(`home.readiness.${readiness}`);

  function fixProblem() {
    return readiness === "notScheduled"
      ? runCommand(refreshState())
      : createFixAction(
          readiness === "mutedWhenSilent" ? "systemAlarms" : "notifications",
        ).onPress();
  }

  const fixAction = {
    label: t("home.readiness.fix"),
    accessibilityLabel: t("home.readiness.fixLabel", {
      problem: readinessText,
    }),
    onPress: fixProblem,
  };
  const testAction =
    testFiringAt === null
      ? {
          label: t("home.testAlarm.start"),
          onPress: () => runCommand(startTestAlarm()),
        }
      : undefined;

  return (
    <Column>
      <StatusRow
        {...READINESS_STYLES[readiness]}
        label={readinessText}
        action={hasProblem ? fixAction : testAction}
      />
      {readiness === "mutedWhenSilent" && testAction && (
        <StatusRow
          icon="bell-ring-outline"
          label={t("home.testAlarm.prompt")}
          action={testAction}
        />
      )}
      {testFiringAt !== null && (
        <>
          <StatusRow
            icon="bell-ring"
            color="wake"
            label={t("home.testAlarm.countdown", {
              countdown: formatCountdown(testFiringAt - now.epochMs),
            })}
            action={{
              label: t("home.testAlarm.cancel"),
              onPress: () => runCommand(cancelTestAlarm()),
            }}
          />
          <AppText variant="secondary" style={styles.hint}>
            {t("home.testAlarm.hint")}
          </AppText>
        </>
      )}
      {sleepBlock && (
        <StatusRow
          icon="shield-moon"
          color="primary"
          label={t("home.nextAlarm.sleepBlock", {
            groupName: sleepBlock.groupName,
            start: formatTimeAndDay(sleepBlock.startMs, now),
          })}
        />
      )}
      {commandDialog}
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});
