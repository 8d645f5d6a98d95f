import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { findGroupSession } from "../../../core/blocks/sessions";
import { deleteGroup } from "../../../core/commands/groupCommands";
import { formatList } from "../../../core/i18n/formatList";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useCommand } from "../../../hooks/useCommand";
import { Button } from "../../../ui/Button";
import { useScheduleText } from "../hooks/useScheduleText";

/** Names everything that the deletion of the group removes or changes. */
function useDeletionMessage(groupId: string): string {
  const { t } = useTranslation();
  const state = useAtomValue(storedStateAtom);
  const { listSleepBlockTexts } = useScheduleText();
  const isOfGroup = (record: { groupId: string | null }) =>
    record.groupId === groupId;

  const count = state.schedules.filter(isOfGroup).length;
  const dependentNames = formatList([
    ...(count > 0 ? [t("blocks.confirmDelete.schedules", { count })] : []),
    ...listSleepBlockTexts(state.alarms, groupId).map(({ alarmTime }) =>
      t("blocks.confirmDelete.sleepBlock", { alarmTime }),
    ),
  ]);
  const dockNames = formatList(
    state.docks.filter(isOfGroup).map(({ name }) => name),
  );
  return [
    dependentNames && t("blocks.confirmDelete.dependents", { dependentNames }),
    findGroupSession(state, groupId) && t("blocks.confirmDelete.session"),
    dockNames && t("blocks.confirmDelete.docks", { dockNames }),
    t("blocks.confirmDelete.history"),
  ]
    .filter(Boolean)
    .join(" ");
}

interface DeleteGroupButtonProps {
  groupId: string;
  groupName: string;
  onDeleted: () => void;
}

export function DeleteGroupButton({
  groupId,
  groupName,
  onDeleted,
}: DeleteGroupButtonProps) {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const message = useDeletionMessage(groupId);
  const { showDialog, dialog } = useAsyncDialog();

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      destructive: true,
      tone: "error",
      icon: "trash-can-outline",
      title: t("blocks.confirmDelete.title", { groupName }),
      message,
      confirmLabel: t("common.delete"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed && (await runCommand(deleteGroup(groupId)))) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t("blocks.editor.delete")}
        onPress={confirmDeletion}
      />
      {dialog}
      {commandDialog}
    </>
  );
}
