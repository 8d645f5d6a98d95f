import { millisecondsInHour, millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Interval } from "../../../models/BlockPlan";
import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";
import { ProgressRing } from "../../../ui/ProgressRing";

/** Leaves room for "8:00:00" at the largest text size. */
const RING_SIZE = 308;
const RING_STROKE_WIDTH = 16;

/** The only part of the running timer that renders each second. */
export function CountdownRing({ startMs, endMs }: Interval) {
  const { t } = useTranslation();
  const { formatCountdown, formatRemainingTime, formatTime } = useFormatters();
  const remainingMs = endMs - useCurrentInstant(millisecondsInSecond).epochMs;
  const time = formatTime(endMs);

  return (
    <ProgressRing
      size={RING_SIZE}
      strokeWidth={RING_STROKE_WIDTH}
      progress={remainingMs / (endMs - startMs)}
      linearDurationMs={millisecondsInSecond}
      accessibilityLabel={t("timer.running.countdownLabel", {
        duration: formatRemainingTime(remainingMs),
        time,
      })}
    >
      <Figure
        centered
        tabular
        // "1:05:00" does not fit into the ring at the countdown size.
        size={endMs - startMs >= millisecondsInHour ? "main" : "countdown"}
        parts={[{ value: formatCountdown(remainingMs) }]}
      />
      <AppText centered color="onSurfaceVariant">
        {t("timer.endsAt", { time })}
      </AppText>
    </ProgressRing>
  );
}
