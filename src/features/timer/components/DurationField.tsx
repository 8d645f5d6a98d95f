import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from "../../../models/Session";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { ChipGroup } from "../../../ui/ChipGroup";
import { Divider } from "../../../ui/Divider";
import { Figure } from "../../../ui/Figure";
import { Column } from "../../../ui/layout";
import { Stepper } from "../../../ui/Stepper";
import { TextInputRow } from "../../../ui/TextInputRow";
import { CARD_PADDING, spacing } from "../../../ui/theme/spacing";
import { parseDurationText } from "../parseDurationText";

const PRESET_MINUTES = [15, 25, 45, 60];
const STEP_MINUTES = 5;
const INVALID_DURATION_PARTS = [{ value: "–" }];

function EndTimeText({ durationMin }: { durationMin: number | null }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);
  return (
    <AppText centered color="onSurfaceVariant">
      {durationMin === null
        ? t("timer.setup.noDuration")
        : t("timer.endsAt", {
            time: formatTime(now.epochMs + durationMin * millisecondsInMinute),
          })}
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
  const { formatDuration, getDurationParts } = useFormatters();
  const durationMin = parseDurationText(text);
  const changeMinutes = (minutes: number) => onChange(String(minutes));
  // Steps land on multiples of STEP_MINUTES, as both limits are.
  const stepCount = Number(durationMin) / STEP_MINUTES;

  return (
    <Card variant="block" padded={false}>
      <Column gap="base" style={styles.presets}>
        <Column>
          <Stepper
            decrementLabel={t("timer.setup.decrement")}
            incrementLabel={t("timer.setup.increment")}
            canDecrement={
              durationMin !== null && durationMin > MIN_TIMER_MINUTES
            }
            canIncrement={
              durationMin !== null && durationMin < MAX_TIMER_MINUTES
            }
            onDecrement={() =>
              changeMinutes((Math.ceil(stepCount) - 1) * STEP_MINUTES)
            }
            onIncrement={() =>
              changeMinutes((Math.floor(stepCount) + 1) * STEP_MINUTES)
            }
          >
            <Figure
              centered
              parts={
                durationMin === null
                  ? INVALID_DURATION_PARTS
                  : getDurationParts(durationMin * millisecondsInMinute)
              }
            />
          </Stepper>
          <EndTimeText durationMin={durationMin} />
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
      </Column>
      <Divider inset={CARD_PADDING} />
      <TextInputRow
        selectTextOnFocus
        icon="timer-edit-outline"
        label={t("timer.setup.minutes")}
        placeholder={t("timer.setup.range", {
          min: MIN_TIMER_MINUTES,
          max: MAX_TIMER_MINUTES,
        })}
        inputMode="numeric"
        value={text}
        error={error}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { padding: spacing.base, paddingTop: spacing.lg },
});
