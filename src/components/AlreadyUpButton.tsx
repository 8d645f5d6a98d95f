import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { canDismissEarly } from "../core/alarms/earlyDismissal";
import type { ScheduledAlarm } from "../core/alarms/occurrences";
import type { Alarm } from "../models/Alarm";
import { Button } from "../ui/Button";
import { DOCK_ICON } from "../ui/Icon";
import { spacing } from "../ui/theme/spacing";

interface AlreadyUpButtonProps {
  alarm: Alarm;
  nowMs: number;
  onPress: (alarm: ScheduledAlarm) => void;
}

/** The last item of an alarm's card. Renders nothing unless a scan can dismiss `alarm`. */
export function AlreadyUpButton({
  alarm,
  nowMs,
  onPress,
}: AlreadyUpButtonProps) {
  const { t } = useTranslation();
  return canDismissEarly(alarm, nowMs) ? (
    <Button
      size="small"
      icon={DOCK_ICON}
      label={t("alarms.alreadyUp.action")}
      accessibilityHint={t("alarms.alreadyUp.hint")}
      onPress={() => onPress(alarm)}
      style={styles.button}
    />
  ) : null;
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.base },
});
