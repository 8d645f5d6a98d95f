import { useTranslation } from "react-i18next";

import type { Stats } from "../../../core/stats/computeStats";
import { isWoken } from "../../../core/stats/wakeStats";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { IconLabel } from "../../../ui/IconLabel";
import { Column, Row } from "../../../ui/layout";
import { ProgressRing } from "../../../ui/ProgressRing";

const MAX_MARK_COUNT = 7;
const WOKEN_MARK = { name: "check-circle", color: "success" } as const;
const NOT_WOKEN_MARK = { name: "close-circle", color: "error" } as const;

export function WakeRateCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { events, wokenCount, wakeRate, wakeStreak } = stats;

  return (
    <Card accessible>
      <Row gap="base">
        <ProgressRing
          progress={wakeRate ?? 0}
          size={108}
          strokeWidth={11}
          color="wakeGraphic"
        >
          <AppText
            variant="screenTitle"
            weight="medium"
            maxFontSizeMultiplier={1}
            accessibilityLabel={
              wakeRate === null ? t("stats.noValueLabel") : undefined
            }
          >
            {wakeRate === null
              ? t("stats.noValue")
              : t("stats.wakeRate.percent", {
                  percent: Math.round(wakeRate * 100),
                })}
          </AppText>
        </ProgressRing>
        <Column fill gap="sm">
          <Column>
            <AppText variant="cardTitle">{t("stats.wakeRate.title")}</AppText>
            <AppText variant="secondary">
              {events.length === 0
                ? t("stats.wakeRate.noAlarms")
                : t("stats.wakeRate.summary", {
                    wokenCount,
                    count: events.length,
                  })}
            </AppText>
          </Column>
          {events.length > 0 && (
            <Row wrap gap="xs">
              {events.slice(-MAX_MARK_COUNT).map((event) => (
                <Icon
                  key={event.id}
                  size={21}
                  {...(isWoken(event) ? WOKEN_MARK : NOT_WOKEN_MARK)}
                />
              ))}
            </Row>
          )}
          {wakeStreak > 0 && (
            <IconLabel
              icon="fire"
              color="wake"
              variant="label"
              label={t("stats.wakeRate.streak", { count: wakeStreak })}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
