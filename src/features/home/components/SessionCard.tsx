import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { failedGroupIdsAtom } from "../../../atoms/deviceAtoms";
import { isDockRequiredToEnd } from "../../../core/blocks/locks";
import { findRunningPause } from "../../../core/blocks/sessions";
import {
  getSleepStatus,
  type SleepStatus,
} from "../../../core/blocks/sleepStatus";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoredState } from "../../../hooks/useStoredState";
import { findById } from "../../../models/recordLists";
import type { ActiveSession } from "../../../models/Session";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { IconLabel } from "../../../ui/IconLabel";
import { Row } from "../../../ui/layout";
import { SessionActions } from "./SessionActions";
import { SessionProgress } from "./SessionProgress";

const STATUS_ICONS = {
  failed: "alert-circle",
  paused: "pause-circle",
  timer: "timer-sand",
  blockingTimer: "timer-sand",
  blocked: "shield-lock",
} as const;

function getStatus(
  session: ActiveSession,
  hasFailed: boolean,
  isPaused: boolean,
): keyof typeof STATUS_ICONS {
  if (hasFailed) {
    return "failed";
  }
  if (session.kind === "timer") {
    return session.groupId === null ? "timer" : "blockingTimer";
  }
  return isPaused ? "paused" : "blocked";
}

export function SessionCard({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime, formatTimeAndDay } = useFormatters();
  const state = useStoredState();
  const failedGroupIds = useAtomValue(failedGroupIdsAtom);
  const now = useCurrentInstant(millisecondsInMinute);

  const isTimer = session.kind === "timer";
  const groupName =
    findById(state.blockGroups, session.groupId)?.name ??
    t("home.session.unknownGroup");
  const hasFailed = failedGroupIds.some((id) => id === session.groupId);
  const isDockRequired = isDockRequiredToEnd(state, session, now);
  const pause = findRunningPause(session, now.epochMs);
  const sleepStatus = getSleepStatus(state, session, now);
  const alarmAt =
    sleepStatus?.phase === "beforeAlarm" ? sleepStatus.alarmAt : undefined;
  const status = getStatus(session, hasFailed, pause !== undefined);

  function formatSleepEnd(sleep: SleepStatus) {
    if (sleep.phase !== "beforeAlarm") {
      return t(`home.session.sleep.${sleep.phase}`, {
        time: formatTime(sleep.endMs),
      });
    }
    return t(
      sleep.extraMin > 0
        ? "home.session.sleep.beforeAlarmWithExtra"
        : "home.session.sleep.beforeAlarm",
      {
        time: formatTime(sleep.alarmAt),
        duration: formatDuration(sleep.extraMin * millisecondsInMinute),
      },
    );
  }

  /** Returns what ends the session, unless the progress bar already shows it. */
  function formatNote() {
    if (pause) {
      return pause.endMs === session.plannedEnd
        ? undefined
        : t("home.session.pauseEnd", { time: formatTime(pause.endMs) });
    }
    if (sleepStatus) {
      return formatSleepEnd(sleepStatus);
    }
    return session.plannedEnd === null
      ? t(
          isDockRequired
            ? "home.session.sinceUntilScan"
            : "home.session.sinceUntilStop",
          {
            start: formatTimeAndDay(session.startedAt, now),
          },
        )
      : undefined;
  }

  const note = formatNote();

  return (
    <Card
      variant={hasFailed || pause ? "plain" : "block"}
      gap="xs"
      onPress={isTimer ? () => navigation.navigate("FocusTimer") : undefined}
      accessibilityHint={isTimer ? t("home.session.timerHint") : undefined}
      footer={
        <SessionActions
          session={session}
          groupName={groupName}
          isDockRequired={isDockRequired}
          isPaused={pause !== undefined}
        />
      }
    >
      <Row justify="space-between">
        <IconLabel
          icon={STATUS_ICONS[status]}
          color={hasFailed ? "error" : "primary"}
          variant="label"
          label={t(`home.session.title.${status}`, { groupName })}
        />
        {isTimer && <Icon name="chevron-right" />}
      </Row>
      <SessionProgress
        startMs={pause?.startMs ?? session.startedAt}
        endMs={pause?.endMs ?? alarmAt ?? session.plannedEnd}
        showsSeconds={isTimer || pause !== undefined}
        endsAtAlarm={!pause && alarmAt !== undefined}
      />
      {note ? <AppText variant="secondary">{note}</AppText> : null}
    </Card>
  );
}
