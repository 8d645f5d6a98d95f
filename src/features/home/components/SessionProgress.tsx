import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { getLocalTime } from "../../../core/time/localTime";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";
import { Column, Row } from "../../../ui/layout";
import { ProgressBar } from "../../../ui/ProgressBar";

interface SessionProgressProps {
  startMs: number;
  /** Null shows the elapsed time, without a bar. */
  endMs: number | null;
  showsSeconds: boolean;
  endsAtAlarm: boolean;
}

export function SessionProgress({
  startMs,
  endMs,
  showsSeconds,
  endsAtAlarm,
}: SessionProgressProps) {
  const { t } = useTranslation();
  const {
    formatCountdown,
    formatTime,
    formatTimeAndDay,
    getRemainingTimeParts,
  } = useFormatters();
  const now = useCurrentInstant(
    showsSeconds ? millisecondsInSecond : millisecondsInMinute,
  );
  const elapsedMs = now.epochMs - startMs;

  if (endMs === null) {
    const wholeMinutesMs = elapsedMs - (elapsedMs % millisecondsInMinute);
    return (
      <Figure
        size="list"
        parts={getRemainingTimeParts(wholeMinutesMs)}
        suffix={t("home.session.suffix.elapsed")}
      />
    );
  }

  const remainingMs = endMs - now.epochMs;
  const formatBound = (epochMs: number) =>
    getLocalTime({ ...now, epochMs }).dayNumber === getLocalTime(now).dayNumber
      ? formatTime(epochMs)
      : formatTimeAndDay(epochMs, now);

  return (
    <Column gap="sm">
      <Figure
        size="list"
        tabular={showsSeconds}
        parts={
          showsSeconds
            ? [{ value: formatCountdown(remainingMs) }]
            : getRemainingTimeParts(remainingMs)
        }
        suffix={t(
          `home.session.suffix.${endsAtAlarm ? "untilAlarm" : "remaining"}`,
        )}
      />
      <ProgressBar
        progress={elapsedMs / (endMs - startMs)}
        accessibilityLabel={t("home.session.progress")}
      />
      <Row justify="space-between">
        <AppText variant="secondary">{formatBound(startMs)}</AppText>
        <AppText variant="secondary">{formatBound(endMs)}</AppText>
      </Row>
    </Column>
  );
}
