import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getDismissalMs } from "../../../core/stats/wakeStats";
import { useFormatters } from "../../../hooks/useFormatters";
import type { PassUse } from "../../../models/PassUse";
import type { WakeEvent } from "../../../models/WakeEvent";
import { AppText } from "../../../ui/AppText";
import type { IconName } from "../../../ui/Icon";
import { IconCircle } from "../../../ui/IconCircle";
import { Column, Row } from "../../../ui/layout";
import type { Tone } from "../../../ui/theme/colors";
import { spacing } from "../../../ui/theme/spacing";

const OUTCOME_STYLES = {
  dock: { icon: "check-bold", tone: "success" },
  stop: { icon: "check-bold", tone: "success" },
  early: { icon: "weather-sunset-up", tone: "success" },
  pass: { icon: "ticket-outline", tone: "wake" },
  missed: { icon: "close-thick", tone: "error" },
} as const;

interface HistoryRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  epochMs: number;
  detail: string;
}

function HistoryRow({ icon, tone, title, epochMs, detail }: HistoryRowProps) {
  const { formatDateWithYear, formatTime } = useFormatters();
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconCircle icon={icon} tone={tone} size={40} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="onSurface">
            {detail}
          </AppText>
        ) : null}
        <AppText variant="secondary">{`${formatDateWithYear(epochMs)} · ${formatTime(epochMs)}`}</AppText>
      </Column>
    </Row>
  );
}

export function WakeEventRow({ record }: { record: WakeEvent }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const outcome = record.earlyDismissal ? "early" : record.method;
  const duration = formatDuration(getDismissalMs(record) ?? 0);
  return (
    <HistoryRow
      {...OUTCOME_STYLES[outcome]}
      title={t(`stats.history.outcome.${outcome}`, { duration })}
      detail={record.label}
      epochMs={record.firedAt}
    />
  );
}

export function PassUseRow({ record }: { record: PassUse }) {
  const { t } = useTranslation();
  return record.isRevocation ? (
    <HistoryRow
      icon="shield-off-outline"
      tone="neutral"
      title={t("stats.history.revocation.title")}
      detail={t("stats.history.revocation.message")}
      epochMs={record.usedAt}
    />
  ) : (
    <HistoryRow
      {...OUTCOME_STYLES.pass}
      title={t(`stats.history.passTarget.${record.targetKind}`)}
      detail={record.reason}
      epochMs={record.usedAt}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base, paddingVertical: spacing.md },
});
