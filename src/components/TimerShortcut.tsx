import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { timerSessionAtom } from "../atoms/stateAtoms";
import { getInitialTimerOptions } from "../core/timer/timerOptions";
import { useFormatters } from "../hooks/useFormatters";
import { useStoredState } from "../hooks/useStoredState";
import { findById } from "../models/recordLists";
import { ShortcutCard } from "../ui/ShortcutCard";

function useSubtitle(): string {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const state = useStoredState();
  const plannedEnd = useAtomValue(timerSessionAtom)?.plannedEnd;
  if (plannedEnd) {
    return t("timer.shortcut.running", { time: formatTime(plannedEnd) });
  }
  if (state.settings.lastTimerOptions === null) {
    return t("timer.shortcut.unused");
  }
  const { durationMin, groupId } = getInitialTimerOptions(state);
  const duration = formatDuration(durationMin * millisecondsInMinute);
  const groupName = findById(state.blockGroups, groupId)?.name;
  return groupName
    ? t("timer.shortcut.withGroup", { duration, groupName })
    : duration;
}

/** Opens the focus timer, and previews the timer that runs or is prefilled. */
export function TimerShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutCard
      icon="timer-sand"
      title={t("timer.title")}
      subtitle={useSubtitle()}
      onPress={() => navigation.navigate("FocusTimer")}
    />
  );
}
