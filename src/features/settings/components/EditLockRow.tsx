import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { setEditLock } from "../../../core/commands/settingsCommands";
import { useCommand } from "../../../hooks/useCommand";
import { EDIT_LOCK_MINUTES } from "../../../models/Settings";
import { OptionPicker } from "../../../ui/OptionPicker";

export function EditLockRow() {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const { editLock } = useAtomValue(settingsAtom);
  const hasDock = useAtomValue(docksAtom).length > 0;

  return (
    <>
      <OptionPicker<number>
        icon="lock-outline"
        title={t("settings.editLock.title")}
        message={t("settings.editLock.description")}
        hint={hasDock ? undefined : t("common.pairingHint")}
        disabled={!hasDock}
        options={EDIT_LOCK_MINUTES.map((value) => ({
          value,
          label: t(`settings.editLock.options.${value}`),
        }))}
        value={editLock}
        onChange={(minutes) => runCommand(setEditLock(minutes))}
      />
      {commandDialog}
    </>
  );
}
