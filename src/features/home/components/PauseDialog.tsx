import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import { PAUSE_MINUTES } from "../../../models/Session";
import { ChipGroup } from "../../../ui/ChipGroup";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";

type PauseMinutes = (typeof PAUSE_MINUTES)[number];

interface PauseDialogProps {
  groupName: string;
  onConfirm: (durationMin: PauseMinutes) => void;
  onCancel: () => void;
}

export function PauseDialog({
  groupName,
  onConfirm,
  onCancel,
}: PauseDialogProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [durationMin, setDurationMin] = useState<PauseMinutes>(
    PAUSE_MINUTES[0],
  );

  return (
    <ConfirmDialog
      visible
      icon="pause"
      title={t("home.pause.title", { groupName })}
      message={t("home.pause.message")}
      confirmLabel={t("commands.scanDock")}
      onConfirm={() => onConfirm(durationMin)}
      onCancel={onCancel}
    >
      <ChipGroup
        accessibilityLabel={t("home.pause.duration")}
        options={PAUSE_MINUTES.map((value) => ({
          value,
          label: formatDuration(value * millisecondsInMinute),
        }))}
        value={durationMin}
        onChange={setDurationMin}
      />
    </ConfirmDialog>
  );
}
