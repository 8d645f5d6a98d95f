import { useAtomValue } from "jotai";

import { nextAlarmAtom } from "../../../atoms/stateAtoms";
import { useEarlyDismissal } from "../../../hooks/useEarlyDismissal";
import { NextAlarmCard } from "./NextAlarmCard";
import { NextAlarmRow } from "./NextAlarmRow";
import { NoNextAlarm } from "./NoNextAlarm";

export function NextAlarmSection({ isCollapsed }: { isCollapsed: boolean }) {
  const alarm = useAtomValue(nextAlarmAtom);
  const { dismissAlarmEarly, earlyDismissalDialog } = useEarlyDismissal();
  const NextAlarm = isCollapsed ? NextAlarmRow : NextAlarmCard;

  return (
    <>
      {alarm ? (
        <NextAlarm
          alarm={alarm}
          onDismissEarly={() => dismissAlarmEarly(alarm)}
        />
      ) : (
        <NoNextAlarm isCollapsed={isCollapsed} />
      )}
      {earlyDismissalDialog}
    </>
  );
}
