import { useAtomValue } from "jotai";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { importedSoundsAtom } from "../../../atoms/stateAtoms";
import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { resolveSound } from "../../../core/sounds/builtInSounds";
import type { AlarmInput } from "../../../models/Alarm";
import { ListSection } from "../../../ui/ListSection";
import { NavigationRow, SwitchRow } from "../../../ui/rows";
import { TextInputRow } from "../../../ui/TextInputRow";
import type { DraftProps } from "../hooks/useAlarmForm";

interface DetailsSectionProps extends DraftProps {
  control: Control<AlarmInput>;
  disabled: boolean;
  onOpenSounds: () => void;
}

export function DetailsSection({
  draft,
  onChange,
  control,
  disabled,
  onOpenSounds,
}: DetailsSectionProps) {
  const { t } = useTranslation();
  const importedSounds = useAtomValue(importedSoundsAtom);
  const { field, fieldState } = useController({ control, name: "label" });
  return (
    <ListSection>
      <TextInputRow
        ref={field.ref}
        icon="label-outline"
        label={t("alarms.editor.label")}
        placeholder={t("alarms.untitled")}
        value={field.value}
        error={formatFieldError(fieldState.error)}
        disabled={disabled}
        onChangeText={field.onChange}
      />
      <NavigationRow
        icon="music-note"
        title={t("alarms.editor.sound")}
        value={resolveSound(importedSounds, draft.soundId).name}
        disabled={disabled}
        onPress={onOpenSounds}
      />
      <SwitchRow
        icon="volume-medium"
        title={t("alarms.editor.rampVolume")}
        value={draft.rampVolume}
        disabled={disabled}
        onValueChange={(rampVolume) => onChange({ rampVolume })}
      />
    </ListSection>
  );
}
