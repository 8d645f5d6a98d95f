import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canSkipNext } from "../../../core/alarms/skipNext";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import { Button, type ButtonAction } from "../../../ui/Button";
import { Divider } from "../../../ui/Divider";
import type { IconName } from "../../../ui/Icon";
import { IconLabel } from "../../../ui/IconLabel";
import { Row } from "../../../ui/layout";
import type { ColorName } from "../../../ui/theme/colors";
import {
  CARD_PADDING,
  MIN_TOUCH_SIZE,
  spacing,
} from "../../../ui/theme/spacing";
import type { AlarmActions } from "../hooks/useAlarmActions";
import { LOCK_ICONS, useAlarmLock } from "../hooks/useAlarmLock";

interface StatusRowProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  action?: ButtonAction;
}

function StatusRow({ action, ...labelProps }: StatusRowProps) {
  return (
    <>
      <Divider inset={CARD_PADDING} />
      <Row justify="space-between" style={styles.row}>
        <Row shrink style={styles.label}>
          <IconLabel {...labelProps} />
        </Row>
        {action && <Button variant="text" {...action} />}
      </Row>
    </>
  );
}

interface AlarmStatusProps {
  alarm: Alarm;
  actions: AlarmActions;
}

/** The last line of a card: a skip, a lock, or a firing within 24 hours. */
export function AlarmStatus({ alarm, actions }: AlarmStatusProps) {
  const { t } = useTranslation();
  const { formatTimeAndDay } = useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);
  const lock = useAlarmLock(alarm);

  if (alarm.skippedOccurrenceAt !== null) {
    const timeAndDay = formatTimeAndDay(alarm.skippedOccurrenceAt, now);
    return alarm.earlyDismissal ? (
      <StatusRow
        icon="check-circle"
        color="success"
        label={t("alarms.card.alreadyUp", { timeAndDay })}
      />
    ) : (
      <StatusRow
        icon="skip-next"
        color="wake"
        label={t("alarms.card.skipped", { timeAndDay })}
        action={{
          label: t("alarms.card.undo"),
          accessibilityLabel: t("alarms.card.undoSkip"),
          onPress: () => actions.undoSkip(alarm),
        }}
      />
    );
  }

  const skipAction = {
    label: t("alarms.card.skipNext"),
    onPress: () => actions.skipNext(alarm),
  };
  if (lock) {
    return (
      <StatusRow
        icon={LOCK_ICONS[lock]}
        color="primary"
        label={t(`alarms.lock.${lock}.title`)}
        action={
          lock === "editLock" && canSkipNext(alarm) ? skipAction : undefined
        }
      />
    );
  }
  return canSkipNext(alarm) &&
    alarm.nextFireAt - now.epochMs <= millisecondsInDay ? (
    <StatusRow
      icon="bell-outline"
      label={t("alarms.card.upcoming", {
        timeAndDay: formatTimeAndDay(alarm.nextFireAt, now),
      })}
      action={skipAction}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // The button's own padding completes the right margin.
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.sm,
  },
  label: { paddingVertical: spacing.md },
});
