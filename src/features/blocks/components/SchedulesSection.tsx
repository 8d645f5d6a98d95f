import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmsAtom, schedulesAtom } from "../../../atoms/stateAtoms";
import { countSchedules } from "../../../core/blocks/scheduleLimits";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_SCHEDULE_COUNT } from "../../../models/Schedule";
import { ListRow } from "../../../ui/ListRow";
import { ListSection } from "../../../ui/ListSection";
import { ActionRow } from "../../../ui/rows";
import { Switch } from "../../../ui/Switch";
import { createSchedule, type GroupEditorParamList } from "../groupForm";
import { useDraftSchedules } from "../hooks/useDraftSchedules";
import { useScheduleText } from "../hooks/useScheduleText";

interface SchedulesSectionProps {
  groupId: string;
  disabled?: boolean;
}

export function SchedulesSection({ groupId, disabled }: SchedulesSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<GroupEditorParamList>>();
  const alarms = useAtomValue(alarmsAtom);
  const storedSchedules = useAtomValue(schedulesAtom);
  const { schedules, upsertSchedule } = useDraftSchedules();
  const { formatDayMask } = useFormatters();
  const { formatHours, formatSchedule, listSleepBlockTexts } =
    useScheduleText();
  const [wasAddRefused, setWasAddRefused] = useState(false);

  const sleepBlocks = listSleepBlockTexts(alarms, groupId);
  const otherSchedules = storedSchedules.filter(
    (schedule) => schedule.groupId !== groupId,
  );
  const isAtLimit =
    countSchedules({ schedules: [...otherSchedules, ...schedules], alarms }) >=
    MAX_SCHEDULE_COUNT;

  function addSchedule() {
    setWasAddRefused(isAtLimit);
    if (!isAtLimit) {
      const schedule = createSchedule(groupId);
      navigation.navigate("ScheduleEditor", { schedule, isNew: true });
    }
  }

  if (disabled && schedules.length === 0 && sleepBlocks.length === 0) {
    return null;
  }
  return (
    <ListSection
      header={t("blocks.schedules.header")}
      footer={
        sleepBlocks.length > 0
          ? t("blocks.schedules.sleepBlockFooter")
          : undefined
      }
      error={
        wasAddRefused && isAtLimit
          ? formatRefusal({ code: "scheduleLimitReached" })
          : undefined
      }
    >
      {schedules.map((schedule) => (
        <ListRow
          key={schedule.id}
          icon="calendar-clock"
          title={formatHours(schedule)}
          hint={formatDayMask(schedule.days)}
          disabled={disabled}
          onPress={() =>
            navigation.navigate("ScheduleEditor", { schedule, isNew: false })
          }
          control={
            <Switch
              accessibilityLabel={formatSchedule(schedule)}
              value={schedule.enabled}
              disabled={disabled}
              onValueChange={(enabled) =>
                upsertSchedule({ ...schedule, enabled })
              }
            />
          }
        />
      ))}
      {sleepBlocks.map(({ alarm, summary }) => (
        <ListRow
          key={alarm.id}
          icon="weather-night"
          title={t("blocks.schedules.sleepBlock")}
          value={
            alarm.enabled ? undefined : t("blocks.schedules.sleepBlockOff")
          }
          hint={summary}
          disabled={disabled}
        />
      ))}
      {!disabled && (
        <ActionRow
          icon="plus"
          title={t("blocks.schedules.add")}
          onPress={addSchedule}
        />
      )}
    </ListSection>
  );
}
