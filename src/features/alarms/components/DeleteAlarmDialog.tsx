import { useTranslation } from "react-i18next";

import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";

interface DeleteAlarmDialogProps {
  alarm: Alarm;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAlarmDialog({
  alarm,
  ...dialogProps
}: DeleteAlarmDialogProps) {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  return (
    <ConfirmDialog
      {...dialogProps}
      visible
      destructive
      icon="trash-can-outline"
      title={t("alarms.delete.title")}
      message={t("alarms.delete.message", {
        label: alarm.label || t("alarms.untitled"),
        time: formatMinuteOfDay(getMinuteOfDay(alarm)),
      })}
      confirmLabel={t("common.delete")}
    />
  );
}
