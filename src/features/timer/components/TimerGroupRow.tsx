import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { activeSessionsAtom, blockGroupsAtom } from "../../../atoms/stateAtoms";
import { GroupPicker } from "../../../components/GroupPicker";
import { getGroupUnavailability } from "../../../core/timer/timerOptions";
import { NavigationRow } from "../../../ui/rows";

interface TimerGroupRowProps {
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

export function TimerGroupRow(pickerProps: TimerGroupRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useAtomValue(activeSessionsAtom);
  const hasGroups = useAtomValue(blockGroupsAtom).length > 0;

  if (!hasGroups) {
    return (
      <NavigationRow
        icon="shield-outline"
        title={t("timer.setup.group")}
        value={t("blocks.createGroup")}
        onPress={() => navigation.navigate("GroupEditor")}
      />
    );
  }
  return (
    <GroupPicker
      {...pickerProps}
      title={t("timer.setup.group")}
      noGroupLabel={t("timer.setup.noGroup")}
      getDisabledReason={(group) => {
        const reason = getGroupUnavailability(group, sessions);
        return reason && t(`timer.setup.${reason}`);
      }}
    />
  );
}
