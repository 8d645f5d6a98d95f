import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { canDismissEarly } from "../../../core/alarms/earlyDismissal";
import type { ScheduledAlarm } from "../../../core/alarms/occurrences";
import { findNextSleepBlock } from "../../../core/blocks/sleepStatus";
import { refreshState } from "../../../core/commands/lifecycleCommands";
import {
  cancelTestAlarm,
  startTestAlarm,
} from "../../../core/commands/occurrenceCommands";
import { useCommand } from "../../../hooks/useCommand";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { DOCK_ICON } from "../../../ui/Icon";
import { Column } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";
import type { NextAlarmStatus } from "../hooks/useNextAlarmStatus";
import { DetailRow } from "./DetailRow";

const READINESS_STYLES = {
  ready: { icon: "check-circle", color: "success" },
  checking: { icon: "progress-clock", color: "onSurfaceVariant" },
  mutedWhenSilent: { icon: "alert", color: "wake" },
  notificationsDenied: { icon: "alert-circle", color: "error" },
  notScheduled: { icon: "alert-circle", color: "error" },
} as const;

export interface NextAlarmProps {
  alarm: ScheduledAlarm;
  onDismissEarly: () => void;
}

/** Takes `status` as a prop, because in a dialog it has no navigation context. */
export function NextAlarmDetails({
  alarm,
  status: { now, readiness, hasProblem, testFiringAt },
  onDismissEarly,
}: NextAlarmProps & { status: NextAlarmStatus }) {
  const { t } = useTranslation();
  const { formatCountdown, formatTimeAndDay } = useFormatters();
  const { runCommand, commandDialog } = useCommand();
  const createFixAction = usePermissionFix();
  const sleepBlock = findNextSleepBlock(
    useAtomValue(storedStateAtom),
    alarm,
    now,
  );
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
      <DetailRow
        {...READINESS_STYLES[readiness]}
        label={readinessText}
        action={hasProblem ? fixAction : testAction}
      />
      {readiness === "mutedWhenSilent" && testAction && (
        <DetailRow
          icon="bell-ring-outline"
          label={t("home.testAlarm.prompt")}
          action={testAction}
        />
      )}
      {testFiringAt !== null && (
        <>
          <DetailRow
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
          <AppText variant="secondary" style={styles.lastItem}>
            {t("home.testAlarm.hint")}
          </AppText>
        </>
      )}
      {sleepBlock && (
        <DetailRow
          icon="shield-moon"
          color="primary"
          label={t("home.nextAlarm.sleepBlock", {
            groupName: sleepBlock.groupName,
            start: formatTimeAndDay(sleepBlock.startMs, now),
          })}
        />
      )}
      {canDismissEarly(alarm, now.epochMs) && (
        <Button
          size="small"
          icon={DOCK_ICON}
          label={t("home.alreadyUp.action")}
          accessibilityHint={t("home.alreadyUp.hint")}
          onPress={onDismissEarly}
          style={styles.lastItem}
        />
      )}
      {commandDialog}
    </Column>
  );
}

const styles = StyleSheet.create({
  lastItem: { marginBottom: spacing.md },
});
