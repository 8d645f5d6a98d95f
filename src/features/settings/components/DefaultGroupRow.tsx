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
  const labels = {
    title: t("settings.defaultGroup.title"),
    hint: t("settings.defaultGroup.hint"),
  };

  if (!hasGroup) {
    return (
      <NavigationRow
        {...labels}
        icon="shield-outline"
        value={t("settings.defaultGroup.create")}
        onPress={() => navigation.navigate("GroupEditor")}
      />
    );
  }
  return (
    <>
      <GroupPicker
        {...labels}
        groupId={defaultGroupId}
        onChange={(groupId) =>
          runCommand(updateSettings({ defaultGroupId: groupId }))
        }
      />
      {commandDialog}
    </>
  );
}
