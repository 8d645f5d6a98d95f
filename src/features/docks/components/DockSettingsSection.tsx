import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { blockGroupsAtom } from "../../../atoms/stateAtoms";
import { GroupPicker } from "../../../components/GroupPicker";
import { updateDock } from "../../../core/commands/dockCommands";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { useCommand } from "../../../hooks/useCommand";
import type { Dock } from "../../../models/Dock";
import { MAX_NAME_LENGTH } from "../../../models/fields";
import { ListSection } from "../../../ui/ListSection";
import { PromptDialog } from "../../../ui/PromptDialog";
import { NavigationRow } from "../../../ui/rows";

export function DockSettingsSection({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const hasGroups = useAtomValue(blockGroupsAtom).length > 0;
  const runCommandWithoutDialog = useSetAtom(runCommandAtom);
  const { runCommand, commandDialog } = useCommand();
  const [isRenaming, setIsRenaming] = useState(false);

  /** Resolves to the message for the name field if the name is refused. */
  async function renameDock(name: string) {
    const refusal = await runCommandWithoutDialog(
      updateDock(dock.id, { name }),
    );
    if (refusal) {
      return formatRefusal(refusal);
    }
    setIsRenaming(false);
    return undefined;
  }

  return (
    <>
      <ListSection
        footer={t(
          `docks.details.${hasGroups ? "groupFooter" : "noGroupsFooter"}`,
        )}
      >
        <NavigationRow
          icon="label-outline"
          title={t("docks.details.name")}
          value={dock.name}
          onPress={() => setIsRenaming(true)}
        />
        <GroupPicker
          title={t("docks.details.group")}
          noGroupLabel={t("docks.details.defaultGroup")}
          groupId={dock.groupId}
          disabled={!hasGroups}
          onChange={(groupId) => runCommand(updateDock(dock.id, { groupId }))}
        />
      </ListSection>
      <PromptDialog
        visible={isRenaming}
        title={t("docks.details.renameTitle")}
        label={t("docks.pairing.nameLabel")}
        initialValue={dock.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={renameDock}
        onCancel={() => setIsRenaming(false)}
      />
      {commandDialog}
    </>
  );
}
