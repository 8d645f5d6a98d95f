import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { getDraftFiring } from "../../../core/alarms/alarmDraft";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm } from "../../../models/Alarm";
import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";
import { Column } from "../../../ui/layout";
import { WeekdaySelector } from "../../../ui/WeekdaySelector";
import type { DraftProps } from "../hooks/useAlarmForm";
import { TimeWheel } from "./TimeWheel";

interface TimeSectionProps extends DraftProps {
  storedAlarm: Alarm | undefined;
  disabled: boolean;
}

export function TimeSection({
  draft,
  onChange,
  storedAlarm,
  disabled,
}: TimeSectionProps) {
  const { t } = useTranslation();
  const { formatRemainingTime, getFirstWeekday, getMinuteOfDayParts } =
    useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);
  const remainingMs = getDraftFiring(draft, storedAlarm, now) - now.epochMs;
  return (
    <Column gap="md">
      <Column>
        {disabled ? (
          <Figure centered parts={getMinuteOfDayParts(getMinuteOfDay(draft))} />
        ) : (
          <TimeWheel
            hour={draft.hour}
            minute={draft.minute}
            accessibilityLabel={t("alarms.editor.time")}
            onChange={onChange}
          />
        )}
        <AppText centered variant="secondary">
          {t("alarms.editor.ringsIn", {
            duration: formatRemainingTime(remainingMs),
          })}
        </AppText>
      </Column>
      <WeekdaySelector
        dayMask={draft.repeatDays}
        firstWeekday={getFirstWeekday()}
        disabled={disabled}
        onChange={(repeatDays) => onChange({ repeatDays })}
      />
    </Column>
  );
}
