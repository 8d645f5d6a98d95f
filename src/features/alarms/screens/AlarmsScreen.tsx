import { useNavigation } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { alarmsAtom, unreadableKeysAtom } from "../../../atoms/stateAtoms";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { MAX_ALARM_COUNT } from "../../../models/Alarm";
import { CenteredEmptyState } from "../../../ui/CenteredEmptyState";
import { IconButton } from "../../../ui/IconButton";
import { ScreenList } from "../../../ui/ScreenList";
import { SunriseIllustration } from "../../../ui/SunriseIllustration";
import { TabScreen } from "../../../ui/TabScreen";
import { AlarmCard } from "../components/AlarmCard";
import { AlarmListHeader } from "../components/AlarmListHeader";
import { useAlarmActions } from "../hooks/useAlarmActions";

const sortedAlarmsAtom = atom((get) =>
  [...get(alarmsAtom)].sort(
    (first, second) => getMinuteOfDay(first) - getMinuteOfDay(second),
  ),
);

export function AlarmsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const isReadable = !useAtomValue(unreadableKeysAtom).includes("alarms");
  const { actions, actionDialogs } = useAlarmActions();
  const addAlarm = () => navigation.navigate("AlarmEditor");

  const emptyState = (
    <CenteredEmptyState
      illustration={<SunriseIllustration width={220} />}
      title={t("alarms.empty.title")}
      message={t("alarms.empty.message")}
      action={{
        label: t("alarms.empty.action"),
        icon: "plus",
        onPress: addAlarm,
      }}
    />
  );

  return (
    <TabScreen
      title={t("alarms.title")}
      scrollable={false}
      onOpenSettings={() => navigation.navigate("Settings")}
      actions={
        alarms.length > 0 && (
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel={t("alarms.empty.action")}
            disabled={alarms.length >= MAX_ALARM_COUNT}
            onPress={addAlarm}
          />
        )
      }
    >
      <ScreenList
        gap="md"
        data={alarms}
        // A card is costly, and about five fit on the screen.
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item: alarm }) => (
          <AlarmCard
            alarm={alarm}
            actions={actions}
            onPress={() =>
              navigation.navigate("AlarmEditor", { alarmId: alarm.id })
            }
          />
        )}
        ListHeaderComponent={AlarmListHeader}
        ListEmptyComponent={isReadable ? emptyState : undefined}
      />
      {actionDialogs}
    </TabScreen>
  );
}
