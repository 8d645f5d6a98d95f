import { millisecondsInSecond } from "date-fns/constants";
import { useStore } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { importedSoundsAtom } from "../../../atoms/stateAtoms";
import { saveSound } from "../../../core/commands/soundCommands";
import { formatDuration } from "../../../core/i18n/formatDuration";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import {
  importSoundFile,
  type ImportStage,
  type SoundRejection,
} from "../../../core/sounds/importSoundFile";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useDependencies } from "../../../hooks/useDependencies";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import { MAX_IMPORTED_SOUND_COUNT } from "../../../models/Sound";
import { discardSoundFiles, SOUND_LIMITS } from "../soundFiles";

/** The caller renders `importDialog`, which explains a failed import. */
export function useSoundImport() {
  const { t } = useTranslation();
  const store = useStore();
  const dependencies = useDependencies();
  const { soundFileStore } = dependencies;
  const { showDialog, dialog } = useAsyncDialog();
  const { runTask } = useExclusiveTask();
  const [stage, setStage] = useState<ImportStage>();

  function formatRejection(rejection: SoundRejection): string {
    const durationSec = "durationSec" in rejection ? rejection.durationSec : 0;
    return t(`sounds.import.rejections.${rejection.reason}`, {
      ...SOUND_LIMITS,
      duration: formatDuration(durationSec * millisecondsInSecond),
    });
  }

  /** Resolves to an error message, or to undefined on success or cancellation. */
  async function pickAndSaveSound(): Promise<string | undefined> {
    if (store.get(importedSoundsAtom).length >= MAX_IMPORTED_SOUND_COUNT) {
      return formatRefusal({ code: "soundLimitReached" });
    }
    const file = await soundFileStore.pickFile();
    if (!file) {
      return undefined;
    }
    const result = await importSoundFile(file, dependencies, setStage);
    if ("rejection" in result) {
      return formatRejection(result.rejection);
    }
    const refusal = await store.set(runCommandAtom, saveSound(result.sound));
    if (!refusal) {
      return undefined;
    }
    await discardSoundFiles(result.sound, soundFileStore);
    return formatRefusal(refusal);
  }

  async function runImport() {
    // The picker rejects if it cannot download the file from its provider.
    const message = await pickAndSaveSound().catch(() =>
      formatRejection({ reason: "unreadable" }),
    );
    setStage(undefined);
    if (message) {
      await showDialog({
        icon: "music-note-off",
        tone: "error",
        title: t("sounds.import.failedTitle"),
        message,
        cancelLabel: t("common.ok"),
      });
    }
  }

  return { importSound: () => runTask(runImport), stage, importDialog: dialog };
}
