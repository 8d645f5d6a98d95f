import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { importedSoundsAtom } from "../../../atoms/stateAtoms";
import {
  BUILT_IN_SOUNDS,
  resolveSound,
} from "../../../core/sounds/builtInSounds";
import { useSoundPreview } from "../../../hooks/useSoundPreview";
import type { Sound } from "../../../models/Sound";
import { ListSection } from "../../../ui/ListSection";
import { ChoiceRow, NavigationRow } from "../../../ui/rows";
import { StackScreen } from "../../../ui/StackScreen";
import type { DraftProps } from "../hooks/useAlarmForm";

/** A page of the alarm editor. Choosing a sound also previews it. */
export function SoundPickerScreen({ draft, onChange }: DraftProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importedSounds = useAtomValue(importedSoundsAtom);
  const { togglePreview, getPreviewRowProps } = useSoundPreview();
  const selectedSound = resolveSound(importedSounds, draft.soundId);

  function renderSound(sound: Sound) {
    return (
      <ChoiceRow
        key={sound.id}
        {...getPreviewRowProps(sound)}
        title={sound.name}
        checked={sound.id === selectedSound.id}
        onPress={() => {
          onChange({ soundId: sound.id });
          togglePreview(sound);
        }}
      />
    );
  }

  return (
    <StackScreen title={t("alarms.editor.sound")} onBack={navigation.goBack}>
      <ListSection header={t("sounds.builtIn")}>
        {BUILT_IN_SOUNDS.map(renderSound)}
      </ListSection>
      <ListSection header={t("sounds.imported")}>
        {importedSounds.map(renderSound)}
        <NavigationRow
          icon="folder-music-outline"
          title={t("alarms.editor.soundLibrary")}
          hint={t("alarms.editor.soundLibraryHint")}
          onPress={() => navigation.navigate("SoundLibrary")}
        />
      </ListSection>
    </StackScreen>
  );
}
