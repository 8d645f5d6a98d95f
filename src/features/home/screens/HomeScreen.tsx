import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { activeSessionsAtom, nextAlarmAtom } from "../../../atoms/stateAtoms";
import { TimerShortcut } from "../../../components/TimerShortcut";
import { getLocalTime, type ZonedInstant } from "../../../core/time/localTime";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { TabScreen } from "../../../ui/TabScreen";
import { HomeBanners } from "../components/HomeBanners";
import { HomeDockButton } from "../components/HomeDockButton";
import { NextAlarmSection } from "../components/NextAlarmSection";
import { SessionCard } from "../components/SessionCard";

/** Every UTC offset is a multiple of it, so each local hour starts on a refresh. */
const GREETING_INTERVAL_MS = 15 * millisecondsInMinute;

/** The typical height of everything but the dock, by what the top card shows. */
const RESERVED_HEIGHTS = { alarm: 600, noAlarm: 644, session: 684 };

function getDayPeriod(now: ZonedInstant) {
  const hour = getLocalTime(now).minuteOfDay / minutesInHour;
  if (hour < 4 || hour >= 17) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
}

function GreetingScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentInstant(GREETING_INTERVAL_MS);
  return (
    <TabScreen
      title={t(`home.greeting.${getDayPeriod(now)}`)}
      onOpenSettings={() => navigation.navigate("Settings")}
    >
      {children}
    </TabScreen>
  );
}

export function HomeScreen() {
  const sessions = useAtomValue(activeSessionsAtom);
  const alarmCard = useAtomValue(nextAlarmAtom) ? "alarm" : "noAlarm";
  const hasSession = sessions.length > 0;
  // The keys keep the state of both when a block starts or ends and swaps them.
  const sections = [
    <NextAlarmSection key="alarm" isCollapsed={hasSession} />,
    <HomeDockButton
      key="dock"
      reservedHeight={RESERVED_HEIGHTS[hasSession ? "session" : alarmCard]}
    />,
  ];

  return (
    <GreetingScreen>
      <HomeBanners />
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {hasSession ? sections.reverse() : sections}
      {!hasSession && <TimerShortcut />}
    </GreetingScreen>
  );
}
