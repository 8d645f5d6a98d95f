import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { blockGroupsAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { GroupPicker } from "../../../components/GroupPicker";
import { updateSettings } from "../../../core/commands/settingsCommands";
import { useCommand } from "../../../hooks/useCommand";
import { NavigationRow } from "../../../ui/rows";

export function DefaultGroupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand, commandDialog } = useCommand();
  const { defaultGroupId } = useAtomValue(settingsAtom);
  const hasGroup = useAtomValue(blockGroupsAtom).length > 0;
  const title = t("settings.defaultGroup");

  if (!hasGroup) {
    return (
      <NavigationRow
        title={title}
        icon="shield-outline"
        value={t("blocks.createGroup")}
        onPress={() => navigation.navigate("GroupEditor")}
      />
    );
  }
  return (
    <>
      <GroupPicker
        title={title}
        groupId={defaultGroupId}
        onChange={(groupId) =>
          runCommand(updateSettings({ defaultGroupId: groupId }))
        }
      />
      {commandDialog}
    </>
  );
}
