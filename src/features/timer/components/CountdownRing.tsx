import { millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Interval } from "../../../models/BlockPlan";
import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";
import { ProgressRing } from "../../../ui/ProgressRing";
import { MAX_TITLE_SCALE } from "../../../ui/theme/typography";

const MAX_RING_SIZE = 308;
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;
const RING_STROKE_WIDTH = 16;

/** The only part of the running timer that renders each second. */
export function CountdownRing({ startMs, endMs }: Interval) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { formatCountdown, formatRemainingTime, formatTime } = useFormatters();
  const remainingMs = endMs - useCurrentInstant(millisecondsInSecond).epochMs;
  const countdown = formatCountdown(remainingMs);
  const time = formatTime(endMs);

  return (
    <ProgressRing
      size={Math.min(MAX_RING_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION)}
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
        size={countdown.length > "mm:ss".length ? "list" : "countdown"}
        parts={[{ value: countdown }]}
      />
      <AppText
        centered
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {t("timer.endsAt", { time })}
      </AppText>
    </ProgressRing>
  );
}
