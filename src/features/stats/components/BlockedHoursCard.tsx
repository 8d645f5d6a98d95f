import {
  daysInWeek,
  millisecondsInHour,
  millisecondsInMinute,
} from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BlockedDay } from "../../../core/stats/blockedTime";
import type { Stats } from "../../../core/stats/computeStats";
import { getWeekday } from "../../../core/time/weekdays";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { IconButton } from "../../../ui/IconButton";
import { Column, Row } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";
import { BarChart, ChartLabel } from "./BarChart";

/** "8" or "6.5". */
function formatHours(durationMs: number): string {
  return String(Math.round((10 * durationMs) / millisecondsInHour) / 10);
}

export function BlockedHoursCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const {
    formatLongDate,
    formatRemainingTime,
    formatShortDate,
    formatWeekday,
  } = useFormatters();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const days = stats.blockedDays;
  const lastIndex = days.length - 1;
  const selectedIndex = pressedIndex ?? lastIndex;
  const isWeek = days.length <= daysInWeek;
  const longestDay = days.reduce((longest, day) =>
    day.blockedMs > longest.blockedMs ? day : longest,
  );
  // A few minutes must not fill the chart.
  const scaleMs = Math.max(longestDay.blockedMs, millisecondsInHour);
  const hours = formatHours(stats.averageBlockedMs);

  const getDayTexts = ({ startMs, blockedMs }: BlockedDay) => ({
    date: formatLongDate(startMs),
    duration: formatRemainingTime(
      Math.round(blockedMs / millisecondsInMinute) * millisecondsInMinute,
    ),
  });
  const bars = days.map((day) => ({
    fraction: day.blockedMs / scaleMs,
    accessibilityLabel: t("stats.chart.dayValue", getDayTexts(day)),
    valueLabel:
      isWeek && day.blockedMs > 0 ? formatHours(day.blockedMs) : undefined,
  }));
  const summary =
    longestDay.blockedMs > 0
      ? t("stats.chart.summary", { hours, ...getDayTexts(longestDay) })
      : t("stats.chart.emptySummary");

  return (
    <Card gap="xs">
      <Row
        wrap
        accessible
        role="heading"
        aria-label={summary}
        justify="space-between"
      >
        <AppText variant="cardTitle">{t("stats.chart.title")}</AppText>
        <AppText variant="secondary">
          {t("stats.chart.average", { hours })}
        </AppText>
      </Row>
      <Column gap="xs" style={isWeek && styles.week}>
        <BarChart
          bars={bars}
          selectedIndex={selectedIndex}
          onSelect={setPressedIndex}
        />
        <Row aria-hidden gap="none" justify="space-between">
          {days.map(({ dayNumber, startMs }, index) =>
            isWeek ? (
              <Column fill key={dayNumber}>
                <ChartLabel
                  text={formatWeekday(getWeekday(dayNumber), "short")}
                  isSelected={index === selectedIndex}
                />
              </Column>
            ) : (
              [0, days.length / 2, lastIndex].includes(index) && (
                <ChartLabel key={dayNumber} text={formatShortDate(startMs)} />
              )
            ),
          )}
        </Row>
      </Column>
      {/* The bars of a month are narrower than a thumb, so buttons step through them. */}
      {(!isWeek || pressedIndex !== undefined) && (
        <Row justify="space-between" gap="none" style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            accessibilityLabel={t("stats.chart.previousDay")}
            disabled={selectedIndex === 0}
            onPress={() => setPressedIndex(selectedIndex - 1)}
          />
          <AppText centered variant="label">
            {bars[selectedIndex]?.accessibilityLabel}
          </AppText>
          <IconButton
            icon="chevron-right"
            variant="plain"
            accessibilityLabel={t("stats.chart.nextDay")}
            disabled={selectedIndex === lastIndex}
            onPress={() => setPressedIndex(selectedIndex + 1)}
          />
        </Row>
      )}
    </Card>
  );
}

// The negative margins align the outer bars and the chevrons with the card's text.
const styles = StyleSheet.create({
  week: { marginHorizontal: -spacing.sm },
  stepper: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
