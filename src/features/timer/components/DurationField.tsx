import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from "../../../models/Session";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { ChipGroup } from "../../../ui/ChipGroup";
import { ErrorText } from "../../../ui/ErrorText";
import { Column } from "../../../ui/layout";
import { Stepper } from "../../../ui/Stepper";
import { radius } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";
import { figureSizes, fontFamilies } from "../../../ui/theme/typography";
import { ThemedTextInput } from "../../../ui/ThemedTextInput";
import { parseDurationText } from "../parseDurationText";

const PRESET_MINUTES = [15, 25, 45, 60];
const STEP_MINUTES = 5;

function EndTimeText({ durationMin }: { durationMin: number | null }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);

  function formatEndTime(minutes: number): string {
    const durationMs = minutes * millisecondsInMinute;
    const time = formatTime(now.epochMs + durationMs);
    return minutes > minutesInHour
      ? t("timer.setup.summary", { duration: formatDuration(durationMs), time })
      : t("timer.endsAt", { time });
  }

  return (
    <AppText centered color="onSurfaceVariant">
      {durationMin === null
        ? t("timer.setup.range", {
            min: MIN_TIMER_MINUTES,
            max: MAX_TIMER_MINUTES,
          })
        : formatEndTime(durationMin)}
    </AppText>
  );
}

interface DurationFieldProps {
  /** The typed minutes, valid or not. */
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onBlur: () => void;
}

export function DurationField({
  text,
  error,
  onChange,
  onBlur,
}: DurationFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration } = useFormatters();
  const label = t("timer.setup.minutes");
  const durationMin = parseDurationText(text);
  const changeMinutes = (minutes: number) => onChange(String(minutes));
  // Each step rounds to a multiple of STEP_MINUTES, which both limits are.
  const stepCount = Number(durationMin) / STEP_MINUTES;

  return (
    <Card gap="base">
      <Column gap="sm">
        <AppText centered aria-hidden variant="label" color="primary">
          {label}
        </AppText>
        <Stepper
          decrementLabel={t("timer.setup.decrement")}
          incrementLabel={t("timer.setup.increment")}
          canDecrement={durationMin !== null && durationMin > MIN_TIMER_MINUTES}
          canIncrement={durationMin !== null && durationMin < MAX_TIMER_MINUTES}
          onDecrement={() =>
            changeMinutes((Math.ceil(stepCount) - 1) * STEP_MINUTES)
          }
          onIncrement={() =>
            changeMinutes((Math.floor(stepCount) + 1) * STEP_MINUTES)
          }
        >
          <ThemedTextInput
            selectTextOnFocus
            aria-label={label}
            inputMode="numeric"
            maxFontSizeMultiplier={figureSizes.main.maxScale}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[styles.input, { backgroundColor: colors.primaryContainer }]}
          />
        </Stepper>
        {error ? (
          <ErrorText centered message={error} />
        ) : (
          <EndTimeText durationMin={durationMin} />
        )}
      </Column>
      <ChipGroup
        accessibilityLabel={t("timer.setup.presets")}
        options={PRESET_MINUTES.map((minutes) => ({
          value: minutes,
          label: formatDuration(minutes * millisecondsInMinute),
        }))}
        value={durationMin}
        onChange={changeMinutes}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    // Fits three digits at the largest text size.
    width: 168,
    borderRadius: radius.md,
    fontFamily: fontFamilies.medium,
    fontSize: figureSizes.main.fontSize,
    textAlign: "center",
  },
});
