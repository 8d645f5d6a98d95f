import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AlreadyUpButton } from "../../../components/AlreadyUpButton";
import { canDismissEarly } from "../../../core/alarms/earlyDismissal";
import { canSkipNext } from "../../../core/alarms/skipNext";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useDoubleTapGuard } from "../../../hooks/useDoubleTapGuard";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import { Divider } from "../../../ui/Divider";
import { StatusRow, type StatusRowProps } from "../../../ui/StatusRow";
import { CARD_PADDING } from "../../../ui/theme/spacing";
import type { AlarmActions } from "../hooks/useAlarmActions";
import { LOCK_ICONS, useAlarmLock } from "../hooks/useAlarmLock";

interface AlarmStatusProps {
  alarm: Alarm;
  actions: AlarmActions;
}

/** The footer of a card. It shows a skip, a lock, or a firing that is due soon. */
export function AlarmStatus({ alarm, actions }: AlarmStatusProps) {
  const { t } = useTranslation();
  const { formatTimeAndDay } = useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);
  const lock = useAlarmLock(alarm);
  const ignoreDoubleTap = useDoubleTapGuard();

  function getSkipStatus(skippedAt: number): StatusRowProps {
    const timeAndDay = formatTimeAndDay(skippedAt, now);
    return alarm.earlyDismissal
      ? {
          icon: "check-circle",
          color: "success",
          label: t("alarms.card.alreadyUp", { timeAndDay }),
        }
      : {
          icon: "skip-next",
          color: "wake",
          label: t("alarms.card.skipped", { timeAndDay }),
          action: {
            label: t("alarms.card.undo"),
            accessibilityLabel: t("alarms.card.undoSkip"),
            onPress: ignoreDoubleTap(() => actions.undoSkip(alarm)),
          },
        };
  }

  function getStatus(): StatusRowProps | null {
    const { skippedOccurrenceAt, nextFireAt } = alarm;
    if (skippedOccurrenceAt !== null) {
      return getSkipStatus(skippedOccurrenceAt);
    }
    const action =
      canSkipNext(alarm) && lock !== "sleepBlock"
        ? {
            label: t("alarms.card.skipNext"),
            onPress: ignoreDoubleTap(() => actions.skipNext(alarm)),
          }
        : undefined;
    if (lock) {
      const label = t(`alarms.lock.${lock}.title`);
      return { icon: LOCK_ICONS[lock], color: "primary", label, action };
    }
    const isDueSoon =
      nextFireAt !== null && nextFireAt - now.epochMs <= millisecondsInDay;
    if (isDueSoon && (action || canDismissEarly(alarm, now.epochMs))) {
      const timeAndDay = formatTimeAndDay(nextFireAt, now);
      const label = t("alarms.card.upcoming", { timeAndDay });
      return { icon: "bell-outline", label, action };
    }
    return null;
  }

  const status = getStatus();
  return (
    status && (
      <View style={styles.footer}>
        <Divider />
        <StatusRow {...status} />
        <AlreadyUpButton
          alarm={alarm}
          nowMs={now.epochMs}
          onPress={actions.dismissAlarmEarly}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: CARD_PADDING },
});
