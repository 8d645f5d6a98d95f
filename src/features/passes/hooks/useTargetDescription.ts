import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import {
  activeSessionsAtom,
  blockGroupsAtom,
  ringingOccurrencesAtom,
} from "../../../atoms/stateAtoms";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Occurrence } from "../../../models/Occurrence";
import type { PassTarget } from "../../../models/PassUse";
import { findById } from "../../../models/recordLists";
import type { ActiveSession } from "../../../models/Session";

/** Says what a pass would end. Returns undefined once `target` has ended. */
export function useTargetDescription(target: PassTarget): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const occurrences = useAtomValue(ringingOccurrencesAtom);
  const sessions = useAtomValue(activeSessionsAtom);
  const groups = useAtomValue(blockGroupsAtom);

  function describeOccurrence({ source, requireDock, firedAt }: Occurrence) {
    if (source === "timer") {
      return t("passes.ends.ringingTimer");
    }
    if (source === "test") {
      return t("passes.ends.testAlarm");
    }
    return t(`passes.ends.${requireDock ? "dockAlarm" : "plainAlarm"}`, {
      time: formatTime(firedAt),
    });
  }

  function describeSession({ kind, groupId }: ActiveSession) {
    if (kind === "timer") {
      return t("passes.ends.timer");
    }
    const group = findById(groups, groupId);
    return group
      ? t("passes.ends.block", { groupName: group.name })
      : t("passes.ends.unnamedBlock");
  }

  if (target.kind === "session") {
    const session = findById(sessions, target.sessionId);
    return session && describeSession(session);
  }
  return occurrences.length > 1
    ? t("passes.ends.allRinging", { alarmCount: occurrences.length })
    : occurrences[0] && describeOccurrence(occurrences[0]);
}
