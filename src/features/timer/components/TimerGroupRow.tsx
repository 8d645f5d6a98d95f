import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { activeSessionsAtom, blockGroupsAtom } from "../../../atoms/stateAtoms";
import { GroupPicker } from "../../../components/GroupPicker";
import { getGroupUnavailability } from "../../../core/timer/timerOptions";

interface TimerGroupRowProps {
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

export function TimerGroupRow(pickerProps: TimerGroupRowProps) {
  const { t } = useTranslation();
  const sessions = useAtomValue(activeSessionsAtom);
  const hasGroups = useAtomValue(blockGroupsAtom).length > 0;

  return (
    <GroupPicker
      {...pickerProps}
      title={t("timer.setup.group")}
      noGroupLabel={t("timer.setup.noGroup")}
      disabled={!hasGroups}
      hint={hasGroups ? undefined : t("timer.setup.noGroupsHint")}
      getDisabledReason={(group) => {
        const reason = getGroupUnavailability(group, sessions);
        return reason && t(`timer.setup.${reason}`);
      }}
    />
  );
}
