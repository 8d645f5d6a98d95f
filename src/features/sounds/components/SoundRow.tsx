import { millisecondsInSecond } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "../../../core/i18n/formatDuration";
import type { SoundPreview } from "../../../hooks/useSoundPreview";
import type { Sound } from "../../../models/Sound";
import { ListRow } from "../../../ui/ListRow";

interface SoundRowProps {
  sound: Sound;
  preview: SoundPreview;
  control?: ReactNode;
}

/** A press starts or stops the preview. */
export function SoundRow({ sound, preview, control }: SoundRowProps) {
  const { t } = useTranslation();
  const { hint, ...iconProps } = preview.getPreviewRowProps(sound);
  const action = preview.playingSoundId === sound.id ? "stop" : "play";
  const duration = formatDuration(sound.durationSec * millisecondsInSecond);
  return (
    <ListRow
      {...iconProps}
      title={sound.name}
      value={control ? undefined : duration}
      hint={hint ?? (control ? duration : undefined)}
      accessibilityLabel={t(`sounds.preview.${action}`, { name: sound.name })}
      control={control}
      onPress={() => preview.togglePreview(sound)}
    />
  );
}
