import { useTranslation } from "react-i18next";

import { listDayRanges } from "../../../core/blocks/dayRanges";
import type { ZonedInstant } from "../../../core/time/localTime";
import { useStoredState } from "../../../hooks/useStoredState";
import { AppText } from "../../../ui/AppText";
import { IconLabel } from "../../../ui/IconLabel";
import { Column } from "../../../ui/layout";
import { RangeBar } from "../../../ui/ProgressBar";
import { useScheduleText } from "../hooks/useScheduleText";

const MAX_LISTED_SCHEDULE_COUNT = 3;

interface ScheduleOverviewProps {
  groupId: string;
  now: ZonedInstant;
  isMuted: boolean;
}

/** Today's windows as a bar, above the group's enabled schedules and sleep blocks. */
export function ScheduleOverview({
  groupId,
  now,
  isMuted,
}: ScheduleOverviewProps) {
  const { t } = useTranslation();
  const state = useStoredState();
  const { formatSchedule, listSleepBlockTexts } = useScheduleText();
  const schedules = state.schedules.filter(
    (schedule) => schedule.enabled && schedule.groupId === groupId,
  );
  const sleepBlocks = listSleepBlockTexts(
    state.alarms.filter((alarm) => alarm.enabled),
    groupId,
  );
  const unlistedCount = schedules.length - MAX_LISTED_SCHEDULE_COUNT;

  if (schedules.length === 0 && sleepBlocks.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <RangeBar
        ranges={listDayRanges(state, groupId, now)}
        color={isMuted ? "primaryMuted" : "primary"}
      />
      <Column gap="xs">
        {schedules.slice(0, MAX_LISTED_SCHEDULE_COUNT).map((schedule) => (
          <IconLabel
            key={schedule.id}
            icon="calendar-clock"
            label={formatSchedule(schedule)}
          />
        ))}
        {unlistedCount > 0 && (
          <AppText variant="secondary">
            {t("blocks.card.moreSchedules", { count: unlistedCount })}
          </AppText>
        )}
        {sleepBlocks.map(({ alarm, summary }) => (
          <IconLabel key={alarm.id} icon="weather-night" label={summary} />
        ))}
      </Column>
    </Column>
  );
}
