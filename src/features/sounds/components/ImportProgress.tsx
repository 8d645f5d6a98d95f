import { useTranslation } from "react-i18next";

import type { ImportStage } from "../../../core/sounds/importSoundFile";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { ProgressBar } from "../../../ui/ProgressBar";
import { useAnnouncement } from "../../../ui/useAnnouncement";

const STAGE_PROGRESS: Record<ImportStage, number> = {
  copying: 0.25,
  checking: 0.5,
  converting: 0.75,
};

export function ImportProgress({ stage }: { stage: ImportStage }) {
  const { t } = useTranslation();
  const label = t(`sounds.import.stages.${stage}`);
  useAnnouncement(label);
  return (
    <Card gap="sm">
      <AppText weight="medium">{label}</AppText>
      <ProgressBar
        progress={STAGE_PROGRESS[stage]}
        accessibilityLabel={label}
      />
    </Card>
  );
}
