import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { canDismissEarly } from "../../../core/alarms/earlyDismissal";
import { useFormatters } from "../../../hooks/useFormatters";
import { Dialog } from "../../../ui/Dialog";
import { DOCK_ICON } from "../../../ui/Icon";
import { ShortcutCard } from "../../../ui/ShortcutCard";
import { useNextAlarmStatus } from "../hooks/useNextAlarmStatus";
import type { NextAlarmProps } from "./NextAlarmCard";
import { NextAlarmDetails } from "./NextAlarmDetails";

/** The next alarm during a block or a timer. Its details open in a dialog. */
export function NextAlarmRow({ alarm, onDismissEarly }: NextAlarmProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCountdown, formatTimeAndDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const status = useNextAlarmStatus(alarm);
  const { now, readiness, hasProblem, testFiringAt } = status;
  const title = formatTimeAndDay(alarm.nextFireAt, now);
  const description = [t("home.nextAlarm.title"), alarm.label]
    .filter(Boolean)
    .join(" · ");
  const isDismissable = canDismissEarly(alarm, now.epochMs);
  const closeDialog = () => setIsOpen(false);

  function formatSubtitle() {
    if (testFiringAt !== null) {
      return t("home.testAlarm.countdown", {
        countdown: formatCountdown(testFiringAt - now.epochMs),
      });
    }
    if (hasProblem) {
      return t(`home.readiness.${readiness}`);
    }
    return isDismissable ? t("home.nextAlarm.alreadyUpPrompt") : description;
  }

  function editAlarm() {
    closeDialog();
    navigation.navigate("AlarmEditor", { alarmId: alarm.id });
  }

  function dismissEarly() {
    closeDialog();
    onDismissEarly();
  }

  const alreadyUpAction = {
    label: t("alarms.alreadyUp.action"),
    icon: DOCK_ICON,
    onPress: dismissEarly,
  };

  return (
    <>
      <ShortcutCard
        icon={hasProblem ? "alert-outline" : "weather-sunset-up"}
        tone={hasProblem ? "error" : "wake"}
        title={title}
        subtitle={formatSubtitle()}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        icon="weather-sunset-up"
        tone="wake"
        title={title}
        message={description}
        actions={[
          ...(isDismissable ? [alreadyUpAction] : []),
          {
            label: t("home.nextAlarm.edit"),
            variant: "tonal",
            onPress: editAlarm,
          },
          { label: t("common.close"), onPress: closeDialog },
        ]}
        onDismiss={closeDialog}
      >
        <NextAlarmDetails alarm={alarm} status={status} />
      </Dialog>
    </>
  );
}
