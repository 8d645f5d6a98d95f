import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { saveSound } from "../../../core/commands/soundCommands";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { MAX_NAME_LENGTH } from "../../../models/fields";
import type { Sound } from "../../../models/Sound";
import { PromptDialog } from "../../../ui/PromptDialog";

interface RenameSoundDialogProps {
  sound: Sound;
  onClose: () => void;
}

export function RenameSoundDialog({ sound, onClose }: RenameSoundDialogProps) {
  const { t } = useTranslation();
  const runCommand = useSetAtom(runCommandAtom);

  async function renameSound(name: string) {
    const refusal = await runCommand(saveSound({ ...sound, name }));
    if (refusal) {
      return formatRefusal(refusal);
    }
    onClose();
    return undefined;
  }

  return (
    <PromptDialog
      visible
      title={t("sounds.rename.title")}
      label={t("sounds.rename.label")}
      initialValue={sound.name}
      maxLength={MAX_NAME_LENGTH}
      onSubmit={renameSound}
      onCancel={onClose}
    />
  );
}
