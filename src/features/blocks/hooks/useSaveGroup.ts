import { useStore } from "jotai";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { v4 as createId } from "uuid";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { storedStateAtom } from "../../../atoms/stateAtoms";
import { previewGroupSave } from "../../../core/blocks/previewGroupSave";
import { saveGroup } from "../../../core/commands/groupCommands";
import { readCurrentInstant } from "../../../core/time/readCurrentInstant";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useCommand } from "../../../hooks/useCommand";
import { useDependencies } from "../../../hooks/useDependencies";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Refusal } from "../../../models/Refusal";
import type { GroupFormValues } from "../groupForm";

/** Validates and saves the group form. The caller renders `saveDialog`. */
export function useSaveGroup(onSaved: () => void) {
  const { t } = useTranslation();
  const store = useStore();
  const { clock } = useDependencies();
  const { formatTimeAndDay } = useFormatters();
  const { handleSubmit, setError } = useFormContext<GroupFormValues>();
  const { runCommand, commandDialog } = useCommand();
  const { showDialog, dialog } = useAsyncDialog();

  /** Resolves to true without a dialog if the save blocks nothing at once. */
  async function confirmBlock({ schedules, ...group }: GroupFormValues) {
    const now = readCurrentInstant(clock);
    const block = previewGroupSave(
      store.get(storedStateAtom),
      group,
      schedules,
      {
        now,
        createId,
        permissions: store.get(permissionsAtom),
        scannedTagUid: null,
      },
    );
    if (!block) {
      return true;
    }
    const groupName = group.name;
    const durationText =
      block.endMs === null
        ? t("blocks.confirmSave.indefinitely", { groupName })
        : t("blocks.confirmSave.until", {
            groupName,
            time: formatTimeAndDay(block.endMs, now),
          });
    return showDialog({
      icon: "shield-lock",
      title: t("blocks.confirmSave.title"),
      message: block.requiresDock
        ? `${durationText} ${t("blocks.confirmSave.dockNote")}`
        : durationText,
      confirmLabel: t("blocks.confirmSave.confirm"),
      cancelLabel: t("common.cancel"),
    });
  }

  function handleRefusal({ code }: Refusal): boolean {
    const isSelectionError = code === "screenTimeFailed";
    if (isSelectionError) {
      setError("selection", { message: code });
    }
    return isSelectionError;
  }

  async function saveValues(values: GroupFormValues) {
    const { schedules, ...group } = values;
    Keyboard.dismiss();
    if (
      (await confirmBlock(values)) &&
      (await runCommand(saveGroup(group, schedules), { handleRefusal }))
    ) {
      onSaved();
    }
  }

  return {
    submitGroup: handleSubmit(saveValues),
    saveDialog: dialog ?? commandDialog,
  };
}
