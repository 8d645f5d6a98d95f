import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { getSleepMinutes } from "../../../core/blocks/sleepWindows";
import {
  getMinuteOfDay,
  splitMinuteOfDay,
} from "../../../core/time/getNextOccurrence";
import { useFormatters } from "../../../hooks/useFormatters";
import {
  type AlarmTime,
  SLEEP_BLOCK_EXTRA_MINUTES,
  type SleepBlock,
} from "../../../models/Alarm";
import { AppText } from "../../../ui/AppText";
import { ChipGroup } from "../../../ui/ChipGroup";
import { ErrorText } from "../../../ui/ErrorText";
import { Column } from "../../../ui/layout";
import { SectionHeader } from "../../../ui/ListSection";
import { TimeWheel } from "./TimeWheel";

interface SleepBlockFieldsProps {
  alarmTime: AlarmTime;
  sleepBlock: SleepBlock;
  bedtimeError: string | undefined;
  onChange: (changes: Partial<SleepBlock>) => void;
}

export function SleepBlockFields({
  alarmTime,
  sleepBlock,
  bedtimeError,
  onChange,
}: SleepBlockFieldsProps) {
  const { t } = useTranslation();
  const { formatRemainingTime } = useFormatters();
  const sleepMs = getSleepMinutes(alarmTime, sleepBlock) * millisecondsInMinute;
  const extraOptions = SLEEP_BLOCK_EXTRA_MINUTES.map((value) => ({
    value,
    label:
      value === 0
        ? t("alarms.sleepBlock.noExtraMinutes")
        : formatRemainingTime(value * millisecondsInMinute),
  }));
  return (
    <>
      <Column>
        <SectionHeader title={t("alarms.sleepBlock.bedtime")} />
        <TimeWheel
          {...splitMinuteOfDay(sleepBlock.bedtimeMin)}
          accessibilityLabel={t("alarms.sleepBlock.bedtime")}
          onChange={(time) => onChange({ bedtimeMin: getMinuteOfDay(time) })}
        />
        <AppText centered variant="secondary">
          {t("alarms.sleepBlock.sleepDuration", {
            duration: formatRemainingTime(sleepMs),
          })}
        </AppText>
        <ErrorText centered message={bedtimeError} />
      </Column>
      <Column gap="sm">
        <SectionHeader title={t("alarms.sleepBlock.extraMinutes")} />
        <ChipGroup<number>
          accessibilityLabel={t("alarms.sleepBlock.extraMinutes")}
          options={extraOptions}
          value={sleepBlock.extraMin}
          onChange={(extraMin) => onChange({ extraMin })}
        />
      </Column>
    </>
  );
}
