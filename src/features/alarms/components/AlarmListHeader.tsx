import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { alarmsAtom, nextAlarmAtom } from "../../../atoms/stateAtoms";
import { PermissionBanner } from "../../../components/PermissionBanner";
import { StorageBanner } from "../../../components/StorageBanner";
import { SyncFailureBanner } from "../../../components/SyncFailureBanner";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_ALARM_COUNT } from "../../../models/Alarm";
import { AppText } from "../../../ui/AppText";
import { Banner } from "../../../ui/Banner";
import { Column } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";

function NextAlarmCountdown({ nextFireAt }: { nextFireAt?: number }) {
  const { t } = useTranslation();
  const { formatRemainingTime } = useFormatters();
  const now = useCurrentInstant(millisecondsInMinute);
  return (
    <AppText color="onSurfaceVariant" style={styles.countdown}>
      {nextFireAt === undefined
        ? t("alarms.allOff.title")
        : t("alarms.nextRingsIn", {
            duration: formatRemainingTime(nextFireAt - now.epochMs),
          })}
    </AppText>
  );
}

export function AlarmListHeader() {
  const alarmCount = useAtomValue(alarmsAtom).length;
  const nextAlarm = useAtomValue(nextAlarmAtom);
  return (
    <Column gap="md">
      {alarmCount > 0 && (
        <NextAlarmCountdown nextFireAt={nextAlarm?.nextFireAt} />
      )}
      <StorageBanner />
      <PermissionBanner name="notifications" />
      {nextAlarm && <PermissionBanner name="systemAlarms" />}
      <SyncFailureBanner channel="alarm" />
      {alarmCount >= MAX_ALARM_COUNT && (
        <Banner
          severity="info"
          message={formatRefusal({ code: "alarmLimitReached" })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.xs },
});
