import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canSkipNext } from "../../../core/alarms/skipNext";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useAcceptedDocksLabel } from "../../../hooks/useAcceptedDocksLabel";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import { AppText } from "../../../ui/AppText";
import { Badge } from "../../../ui/Badge";
import { Card } from "../../../ui/Card";
import { Figure } from "../../../ui/Figure";
import { DOCK_ICON, type IconName } from "../../../ui/Icon";
import { IconLabel } from "../../../ui/IconLabel";
import { Column, Row } from "../../../ui/layout";
import { Switch } from "../../../ui/Switch";
import type { AlarmActions } from "../hooks/useAlarmActions";
import { AlarmStatus } from "./AlarmStatus";
import { SwipeableCard, type SwipeAction } from "./SwipeableCard";

interface AlarmCardProps {
  alarm: Alarm;
  actions: AlarmActions;
  onPress: () => void;
}

function getTimeOfDayIcon(hour: number): IconName {
  if (hour < 4 || hour >= 19) {
    return "weather-night";
  }
  return hour < 8 ? "weather-sunset-up" : "weather-sunny";
}

export function AlarmCard({ alarm, actions, onPress }: AlarmCardProps) {
  const { t } = useTranslation();
  const { formatDayMask, formatMinuteOfDay, getMinuteOfDayParts } =
    useFormatters();
  const dockNames = useAcceptedDocksLabel(alarm.acceptedDockIds);
  const [isSwiped, setIsSwiped] = useState(false);
  const minuteOfDay = getMinuteOfDay(alarm);
  const label = alarm.label || t("alarms.untitled");
  const days = formatDayMask(alarm.repeatDays);
  const name = t("alarms.card.name", {
    label,
    time: formatMinuteOfDay(minuteOfDay),
  });
  const summary = alarm.requireDock
    ? [name, days, t("alarms.card.dockRequired", { dockNames })]
    : [name, days];
  const textColor = alarm.enabled ? "onSurface" : "onSurfaceVariant";

  const skipAction: SwipeAction = {
    name: "skipNext",
    label: t("alarms.card.skipNext"),
    icon: "skip-next",
    tone: "primary",
    onPress: () => actions.skipNext(alarm),
  };
  const deleteAction: SwipeAction = {
    name: "delete",
    label: t("common.delete"),
    icon: "trash-can-outline",
    tone: "error",
    onPress: () => actions.requestDeletion(alarm),
  };
  const swipeActions = canSkipNext(alarm)
    ? [skipAction, deleteAction]
    : [deleteAction];

  return (
    <SwipeableCard actions={swipeActions} onSwipedChange={setIsSwiped}>
      <Card padded={false}>
        <Card
          aria-label={summary.join(t("common.list.separator"))}
          accessibilityActions={swipeActions.map((action) => ({
            name: action.name,
            label: action.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            swipeActions
              .find((action) => action.name === nativeEvent.actionName)
              ?.onPress();
          }}
          // The release that ends a swipe is not a press.
          onPress={() => !isSwiped && onPress()}
          cornerControl={
            <Switch
              value={alarm.enabled}
              accessibilityLabel={name}
              onValueChange={() => !isSwiped && actions.toggleAlarm(alarm)}
            />
          }
        >
          <Figure
            size="list"
            color={textColor}
            parts={getMinuteOfDayParts(minuteOfDay)}
          />
          <Row gap="md">
            <Column fill>
              <AppText weight="medium" color={textColor}>
                {label}
              </AppText>
              <IconLabel icon={getTimeOfDayIcon(alarm.hour)} label={days} />
            </Column>
            {alarm.requireDock && (
              <Row style={styles.badge}>
                <Badge icon={DOCK_ICON} label={dockNames} />
              </Row>
            )}
          </Row>
        </Card>
        <AlarmStatus alarm={alarm} actions={actions} />
      </Card>
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "40%" },
});
