import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StorageBanner } from "../../../components/StorageBanner";
import type { ScreenProps } from "../../../hooks/routes";
import { CenteredEmptyState } from "../../../ui/CenteredEmptyState";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { StackScreen } from "../../../ui/StackScreen";
import { SunriseIllustration } from "../../../ui/SunriseIllustration";
import { passHistoryAtom, wakeHistoryAtom } from "../atoms";
import { HistoryGate } from "../components/HistoryGate";
import { HistoryList } from "../components/HistoryList";
import { PassUseRow, WakeEventRow } from "../components/historyRows";

const SECTIONS = ["mornings", "passes"] as const;

function WakeHistory() {
  const { t } = useTranslation();
  return (
    <HistoryGate requiredKeys={["wakeEvents"]}>
      <HistoryList
        recordsAtom={wakeHistoryAtom}
        RecordRow={WakeEventRow}
        emptyState={
          <CenteredEmptyState
            illustration={<SunriseIllustration />}
            title={t("stats.history.noMornings.title")}
            message={t("stats.history.noMornings.message")}
          />
        }
      />
    </HistoryGate>
  );
}

function PassHistory() {
  const { t } = useTranslation();
  return (
    <HistoryGate requiredKeys={["passUses"]}>
      <HistoryList
        recordsAtom={passHistoryAtom}
        RecordRow={PassUseRow}
        emptyState={
          <CenteredEmptyState
            icon="ticket-outline"
            tone="wake"
            title={t("stats.history.noPasses.title")}
            message={t("stats.history.noPasses.message")}
          />
        }
      />
    </HistoryGate>
  );
}

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("mornings");

  return (
    <StackScreen
      title={t("stats.history.title")}
      scrollable={false}
      onBack={navigation.goBack}
    >
      <StorageBanner />
      <SegmentedControl
        accessibilityLabel={t("stats.history.title")}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`stats.history.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === "mornings" ? <WakeHistory /> : <PassHistory />}
    </StackScreen>
  );
}
