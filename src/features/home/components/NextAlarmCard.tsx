import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AlreadyUpButton } from "../../../components/AlreadyUpButton";
import type { ScheduledAlarm } from "../../../core/alarms/occurrences";
import { useAcceptedDocksLabel } from "../../../hooks/useAcceptedDocksLabel";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";
import { Badge } from "../../../ui/Badge";
import { Card } from "../../../ui/Card";
import { Divider } from "../../../ui/Divider";
import { Figure } from "../../../ui/Figure";
import { DOCK_ICON } from "../../../ui/Icon";
import { IconLabel } from "../../../ui/IconLabel";
import { Column, Row } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";
import { useNextAlarmStatus } from "../hooks/useNextAlarmStatus";
import { NextAlarmDetails } from "./NextAlarmDetails";

export interface NextAlarmProps {
  alarm: ScheduledAlarm;
  onDismissEarly: () => void;
}

export function NextAlarmCard({ alarm, onDismissEarly }: NextAlarmProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatRemainingTime, getTimeParts } =
    useFormatters();
  const docksLabel = useAcceptedDocksLabel(alarm.acceptedDockIds);
  const status = useNextAlarmStatus(alarm);
  const remainingTime = formatRemainingTime(
    alarm.nextFireAt - status.now.epochMs,
  );
  const day = formatRelativeDay(alarm.nextFireAt, status.now);

  return (
    <Card
      variant="wake"
      accessibilityHint={t("home.nextAlarm.editHint")}
      onPress={() => navigation.navigate("AlarmEditor", { alarmId: alarm.id })}
      footer={
        <Column style={styles.footer}>
          <Divider />
          <NextAlarmDetails alarm={alarm} status={status} />
          <AlreadyUpButton
            alarm={alarm}
            nowMs={status.now.epochMs}
            onPress={onDismissEarly}
          />
        </Column>
      }
    >
      <Row wrap justify="space-between" style={styles.header}>
        <IconLabel
          icon="weather-sunset-up"
          color="wake"
          variant="label"
          label={t("home.nextAlarm.countdown", { remainingTime })}
        />
        {alarm.requireDock && <Badge icon={DOCK_ICON} label={docksLabel} />}
      </Row>
      <Figure parts={getTimeParts(alarm.nextFireAt)} />
      <AppText color="onSurfaceVariant">
        {[day, alarm.label].filter(Boolean).join(" · ")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: spacing.xs },
  // The 44-point rows of the footer bring their own vertical padding.
  footer: { marginTop: -spacing.xs, marginBottom: -spacing.base },
});
