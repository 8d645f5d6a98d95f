import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { alarmsAtom } from "../../../atoms/stateAtoms";
import { DEFAULT_SOUND } from "../../../core/sounds/builtInSounds";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Sound } from "../../../models/Sound";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";

interface DeleteSoundDialogProps {
  sound: Sound;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteSoundDialog({
  sound,
  ...dialogProps
}: DeleteSoundDialogProps) {
  const { t } = useTranslation();
  const { formatList, formatMinuteOfDay } = useFormatters();
  const alarmNames = useAtomValue(alarmsAtom)
    .filter(({ soundId }) => soundId === sound.id)
    .map((alarm) =>
      t("sounds.delete.alarmName", {
        label: alarm.label || t("alarms.untitled"),
        time: formatMinuteOfDay(getMinuteOfDay(alarm)),
      }),
    );
  return (
    <ConfirmDialog
      {...dialogProps}
      visible
      destructive
      icon="trash-can-outline"
      title={t("sounds.delete.title", { name: sound.name })}
      message={
        alarmNames.length > 0
          ? t("sounds.delete.inUse", {
              alarmNames: formatList(alarmNames),
              defaultName: DEFAULT_SOUND.name,
            })
          : t("sounds.delete.unused")
      }
      confirmLabel={t("common.delete")}
    />
  );
}
