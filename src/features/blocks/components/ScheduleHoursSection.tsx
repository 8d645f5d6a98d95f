import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getWindowMinutes } from "../../../core/blocks/scheduleRanges";
import {
  ALL_DAY_HOURS,
  isAllDay,
  isOvernight,
} from "../../../core/blocks/scheduleSpan";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useDependencies } from "../../../hooks/useDependencies";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Schedule } from "../../../models/Schedule";
import { Column } from "../../../ui/layout";
import { ListSection } from "../../../ui/ListSection";
import { SwitchRow } from "../../../ui/rows";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";
import { DEFAULT_SCHEDULE_HOURS } from "../groupForm";

const BOUND_NAMES = ["startMin", "endMin"] as const;

type BoundName = (typeof BOUND_NAMES)[number];

function getNoteKey(schedule: Schedule) {
  if (isAllDay(schedule)) {
    return "allDayNote";
  }
  return isOvernight(schedule) ? "overnightNote" : "sameDayNote";
}

interface ScheduleHoursSectionProps {
  schedule: Schedule;
  error: string | undefined;
  onChange: (boundName: BoundName, minuteOfDay: number) => void;
}

/** One time wheel that edits either the start or the end. */
export function ScheduleHoursSection({
  schedule,
  error,
  onChange,
}: ScheduleHoursSectionProps) {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const { TimePicker } = useDependencies();
  const { formatDuration, formatMinuteOfDay } = useFormatters();
  const [boundName, setBoundName] = useState<BoundName>("startMin");
  const note = t(`blocks.scheduleEditor.${getNoteKey(schedule)}`, {
    duration: formatDuration(getWindowMinutes(schedule) * millisecondsInMinute),
  });

  function toggleAllDay(isOn: boolean) {
    const hours = isOn ? ALL_DAY_HOURS : DEFAULT_SCHEDULE_HOURS;
    BOUND_NAMES.forEach((name) => onChange(name, hours[name]));
  }

  return (
    <ListSection
      header={t("blocks.scheduleEditor.hours")}
      error={error}
      footer={error ? undefined : note}
    >
      <SwitchRow
        icon="hours-24"
        title={t("blocks.schedules.allDay")}
        value={isAllDay(schedule)}
        onValueChange={toggleAllDay}
      />
      <Column gap="sm" style={styles.picker}>
        <SegmentedControl
          accessibilityLabel={t("blocks.scheduleEditor.hours")}
          options={BOUND_NAMES.map((name) => ({
            value: name,
            label: t(`blocks.scheduleEditor.${name}`, {
              time: formatMinuteOfDay(schedule[name]),
            }),
          }))}
          value={boundName}
          onChange={setBoundName}
        />
        <TimePicker
          // A wheel that is still spinning must not write to the other bound.
          key={boundName}
          hour={Math.floor(schedule[boundName] / minutesInHour)}
          minute={schedule[boundName] % minutesInHour}
          colorScheme={dark ? "dark" : "light"}
          accessibilityLabel={t(`blocks.scheduleEditor.wheel.${boundName}`)}
          onChange={(time) => onChange(boundName, getMinuteOfDay(time))}
        />
      </Column>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  picker: { padding: spacing.md },
});
