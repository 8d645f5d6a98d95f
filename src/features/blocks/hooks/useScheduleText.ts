import { useTranslation } from "react-i18next";

import { isAllDay } from "../../../core/blocks/scheduleSpan";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import type { Schedule } from "../../../models/Schedule";

export function useScheduleText() {
  const { t } = useTranslation();
  const { formatDayMask, formatMinuteOfDay, formatMinuteRange } =
    useFormatters();

  /** "9:00 AM – 5:00 PM" or "All day". */
  function formatHours(schedule: Schedule): string {
    return isAllDay(schedule)
      ? t("blocks.schedules.allDay")
      : formatMinuteRange(schedule.startMin, schedule.endMin);
  }

  /** "Weekdays · 9:00 AM – 5:00 PM". */
  function formatSchedule(schedule: Schedule): string {
    return t("blocks.schedules.summary", {
      days: formatDayMask(schedule.days),
      hours: formatHours(schedule),
    });
  }

  /** Describes the sleep block of each of `alarms` that names `groupId`. */
  function listSleepBlockTexts(alarms: Alarm[], groupId: string) {
    return alarms.flatMap((alarm) => {
      if (alarm.sleepBlock?.groupId !== groupId) {
        return [];
      }
      const alarmTime = formatMinuteOfDay(getMinuteOfDay(alarm));
      const bedtime = formatMinuteOfDay(alarm.sleepBlock.bedtimeMin);
      const summary = t("blocks.schedules.summary", {
        days: formatDayMask(alarm.repeatDays),
        hours: t("blocks.schedules.sleepBlockHours", { bedtime, alarmTime }),
      });
      return { alarm, alarmTime, summary };
    });
  }

  return { formatHours, formatSchedule, listSleepBlockTexts };
}
