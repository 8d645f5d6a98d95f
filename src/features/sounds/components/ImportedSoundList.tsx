import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  importedSoundsAtom,
  unreadableKeysAtom,
} from "../../../atoms/stateAtoms";
import { deleteSound } from "../../../core/commands/soundCommands";
import { useCommand } from "../../../hooks/useCommand";
import { useDependencies } from "../../../hooks/useDependencies";
import type { SoundPreview } from "../../../hooks/useSoundPreview";
import { MAX_IMPORTED_SOUND_COUNT, type Sound } from "../../../models/Sound";
import { Card } from "../../../ui/Card";
import { EmptyState } from "../../../ui/EmptyState";
import { IconButton } from "../../../ui/IconButton";
import { ListSection } from "../../../ui/ListSection";
import { discardSoundFiles } from "../soundFiles";
import { DeleteSoundDialog } from "./DeleteSoundDialog";
import { RenameSoundDialog } from "./RenameSoundDialog";
import { SoundRow } from "./SoundRow";

export function ImportedSoundList({ preview }: { preview: SoundPreview }) {
  const { t } = useTranslation();
  const { soundFileStore } = useDependencies();
  const sounds = useAtomValue(importedSoundsAtom);
  const isReadable = !useAtomValue(unreadableKeysAtom).includes("sounds");
  const { runCommand, commandDialog } = useCommand();
  const [soundToRename, setSoundToRename] = useState<Sound>();
  const [soundToDelete, setSoundToDelete] = useState<Sound>();

  async function confirmDeletion(sound: Sound) {
    setSoundToDelete(undefined);
    preview.stopPreview();
    if (await runCommand(deleteSound(sound.id))) {
      await discardSoundFiles(sound, soundFileStore);
    }
  }

  function renderControls(sound: Sound) {
    const { name } = sound;
    return (
      <>
        <IconButton
          icon="pencil-outline"
          variant="muted"
          accessibilityLabel={t("sounds.rename.button", { name })}
          onPress={() => setSoundToRename(sound)}
        />
        <IconButton
          icon="trash-can-outline"
          variant="muted"
          accessibilityLabel={t("sounds.delete.button", { name })}
          onPress={() => setSoundToDelete(sound)}
        />
      </>
    );
  }

  if (sounds.length === 0) {
    return isReadable ? (
      <Card>
        <EmptyState
          icon="music-note-plus"
          tone="wake"
          title={t("sounds.empty.title")}
          message={t("sounds.empty.message")}
        />
      </Card>
    ) : null;
  }
  return (
    <>
      <ListSection
        header={t("sounds.importedCount", {
          soundCount: sounds.length,
          maxSoundCount: MAX_IMPORTED_SOUND_COUNT,
        })}
      >
        {sounds.map((sound) => (
          <SoundRow
            key={sound.id}
            sound={sound}
            preview={preview}
            control={renderControls(sound)}
          />
        ))}
      </ListSection>
      {soundToRename && (
        <RenameSoundDialog
          sound={soundToRename}
          onClose={() => setSoundToRename(undefined)}
        />
      )}
      {soundToDelete && (
        <DeleteSoundDialog
          sound={soundToDelete}
          onConfirm={() => confirmDeletion(soundToDelete)}
          onCancel={() => setSoundToDelete(undefined)}
        />
      )}
      {commandDialog}
    </>
  );
}
