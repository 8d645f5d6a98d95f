import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StorageBanner } from "../../../components/StorageBanner";
import { STATS_DAY_COUNTS, STATS_KEYS } from "../../../core/stats/computeStats";
import { useFormatters } from "../../../hooks/useFormatters";
import { CenteredEmptyState } from "../../../ui/CenteredEmptyState";
import { Row } from "../../../ui/layout";
import { LoadingState } from "../../../ui/LoadingState";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { ShortcutCard } from "../../../ui/ShortcutCard";
import { TabScreen } from "../../../ui/TabScreen";
import { BlockedHoursCard } from "../components/BlockedHoursCard";
import { ChartIllustration } from "../components/ChartIllustration";
import { FigureCard } from "../components/FigureCard";
import { HistoryGate } from "../components/HistoryGate";
import { WakeRateCard } from "../components/WakeRateCard";
import { useStats } from "../hooks/useStats";

function StatsContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDurationParts } = useFormatters();
  const [dayCount, setDayCount] = useState<number>(STATS_DAY_COUNTS[0]);
  const stats = useStats(dayCount);

  if (!stats) {
    return <LoadingState />;
  }
  if (!stats.hasHistory) {
    return (
      <CenteredEmptyState
        illustration={<ChartIllustration />}
        title={t("stats.emptyTitle")}
        message={t("stats.empty")}
      />
    );
  }

  const { averageDismissalMs, passCount, blockedDays } = stats;
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("stats.period")}
        options={STATS_DAY_COUNTS.map((value) => ({
          value,
          label: t("stats.dayCount", { count: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <WakeRateCard stats={stats} />
      <Row gap="md" align="stretch">
        <FigureCard
          title={t("stats.dismissalTime")}
          parts={
            averageDismissalMs === null
              ? null
              : getDurationParts(averageDismissalMs)
          }
        />
        <FigureCard
          title={t("stats.passesUsed")}
          parts={[{ value: String(passCount) }]}
        />
      </Row>
      {/* The key resets the selected bar when the period changes. */}
      <BlockedHoursCard key={blockedDays[0]?.dayNumber} stats={stats} />
      <ShortcutCard
        icon="history"
        title={t("stats.history.title")}
        subtitle={t("stats.history.subtitle")}
        onPress={() => navigation.navigate("History")}
      />
    </>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen
      title={t("stats.title")}
      onOpenSettings={() => navigation.navigate("Settings")}
    >
      <StorageBanner />
      <HistoryGate requiredKeys={STATS_KEYS}>
        <StatsContent />
      </HistoryGate>
    </TabScreen>
  );
}
