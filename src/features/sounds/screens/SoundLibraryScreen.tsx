import { useTranslation } from "react-i18next";

import { StorageBanner } from "../../../components/StorageBanner";
import { BUILT_IN_SOUNDS } from "../../../core/sounds/builtInSounds";
import type { ScreenProps } from "../../../hooks/routes";
import { useSoundPreview } from "../../../hooks/useSoundPreview";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { ListSection } from "../../../ui/ListSection";
import { StackScreen } from "../../../ui/StackScreen";
import { ImportedSoundList } from "../components/ImportedSoundList";
import { ImportProgress } from "../components/ImportProgress";
import { SoundRow } from "../components/SoundRow";
import { useSoundImport } from "../hooks/useSoundImport";
import { SOUND_LIMITS } from "../soundFiles";

export function SoundLibraryScreen({
  navigation,
}: ScreenProps<"SoundLibrary">) {
  const { t } = useTranslation();
  const preview = useSoundPreview();
  const { importSound, stage, importDialog } = useSoundImport();

  const importControls = (
    <>
      <AppText centered variant="secondary">
        {t("sounds.requirements", SOUND_LIMITS)}
      </AppText>
      <Button
        icon="plus"
        label={t("sounds.import.button")}
        onPress={() => {
          preview.stopPreview();
          return importSound();
        }}
      />
    </>
  );

  return (
    <StackScreen
      title={t("sounds.title")}
      onBack={navigation.goBack}
      footer={stage ? <ImportProgress stage={stage} /> : importControls}
    >
      <StorageBanner />
      <ImportedSoundList preview={preview} />
      <ListSection header={t("sounds.builtIn")}>
        {BUILT_IN_SOUNDS.map((sound) => (
          <SoundRow key={sound.id} sound={sound} preview={preview} />
        ))}
      </ListSection>
      {importDialog}
    </StackScreen>
  );
}
