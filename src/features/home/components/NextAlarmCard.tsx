import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { docksAtom } from "../../../atoms/stateAtoms";
import { useFormatters } from "../../../hooks/useFormatters";
import { findById } from "../../../models/StoredState";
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
import { NextAlarmDetails, type NextAlarmProps } from "./NextAlarmDetails";

function AcceptedDockBadge({ dockIds }: { dockIds: string[] }) {
  const { t } = useTranslation();
  const firstDock = findById(useAtomValue(docksAtom), dockIds[0] ?? null);
  const label =
    dockIds.length > 1
      ? t("home.nextAlarm.dockCount", { count: dockIds.length })
      : (firstDock?.name ?? t("home.nextAlarm.anyDock"));
  return <Badge icon={DOCK_ICON} label={label} />;
}

export function NextAlarmCard({ alarm, onDismissEarly }: NextAlarmProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatRemainingTime, getTimeParts } =
    useFormatters();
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
          <NextAlarmDetails
            alarm={alarm}
            status={status}
            onDismissEarly={onDismissEarly}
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
        {alarm.requireDock && (
          <AcceptedDockBadge dockIds={alarm.acceptedDockIds} />
        )}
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
  footer: { marginBottom: -spacing.md },
});
