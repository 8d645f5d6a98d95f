import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { activeSessionsAtom } from "../../../atoms/stateAtoms";
import { TimerShortcut } from "../../../components/TimerShortcut";
import { getLocalTime, type ZonedInstant } from "../../../core/time/localTime";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { IconButton } from "../../../ui/IconButton";
import { TabScreen } from "../../../ui/TabScreen";
import { HomeBanners } from "../components/HomeBanners";
import { HomeDockButton } from "../components/HomeDockButton";
import { NextAlarmSection } from "../components/NextAlarmSection";
import { SessionCard } from "../components/SessionCard";

/** Every UTC offset is a multiple of it, so each local hour starts on a refresh. */
const GREETING_INTERVAL_MS = 15 * millisecondsInMinute;

function getDayPeriod(now: ZonedInstant) {
  const hour = getLocalTime(now).minuteOfDay / minutesInHour;
  if (hour < 4 || hour >= 17) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentInstant(GREETING_INTERVAL_MS);
  const sessions = useAtomValue(activeSessionsAtom);
  const hasSession = sessions.length > 0;
  const hasTimer = sessions.some(({ kind }) => kind === "timer");
  // The keys keep the state of both when a block starts or ends and swaps them.
  const sections = [
    <NextAlarmSection key="alarm" isCollapsed={hasSession} />,
    <HomeDockButton key="dock" />,
  ];

  return (
    <TabScreen
      title={t(`home.greeting.${getDayPeriod(now)}`)}
      onOpenSettings={() => navigation.navigate("Settings")}
      // A block leaves no room for the shortcut card. A timer's own card opens it.
      actions={
        hasSession &&
        !hasTimer && (
          <IconButton
            icon="timer-sand"
            accessibilityLabel={t("timer.title")}
            onPress={() => navigation.navigate("FocusTimer")}
          />
        )
      }
    >
      <HomeBanners />
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {hasSession ? sections.reverse() : sections}
      {!hasSession && <TimerShortcut />}
    </TabScreen>
  );
}
