import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { nextAlarmAtom } from "../../../atoms/stateAtoms";
import type { ScheduledAlarm } from "../../../core/alarms/occurrences";
import { dismissEarly } from "../../../core/commands/occurrenceCommands";
import { useCommand } from "../../../hooks/useCommand";
import { useFormatters } from "../../../hooks/useFormatters";
import { Dialog } from "../../../ui/Dialog";
import { useTransientValue } from "../hooks/useTransientValue";
import { NextAlarmCard } from "./NextAlarmCard";
import { NextAlarmRow } from "./NextAlarmRow";
import { NoNextAlarm } from "./NoNextAlarm";

const CONFIRMATION_DURATION_MS = 5000;

/** Owns "Already up", whose confirmation outlives the card of a one-time alarm. */
export function NextAlarmSection({ isCollapsed }: { isCollapsed: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const alarm = useAtomValue(nextAlarmAtom);
  const { runCommand, commandDialog } = useCommand();
  const [dismissedFiringAt, setDismissedFiringAt] = useTransientValue<number>(
    CONFIRMATION_DURATION_MS,
  );
  const closeConfirmation = () => setDismissedFiringAt(undefined);
  const NextAlarm = isCollapsed ? NextAlarmRow : NextAlarmCard;

  async function dismissAlarm({ id, nextFireAt }: ScheduledAlarm) {
    if (await runCommand(dismissEarly(id))) {
      setDismissedFiringAt(nextFireAt);
    }
  }

  return (
    <>
      {alarm ? (
        <NextAlarm alarm={alarm} onDismissEarly={() => dismissAlarm(alarm)} />
      ) : (
        <NoNextAlarm isCollapsed={isCollapsed} />
      )}
      {commandDialog}
      {dismissedFiringAt !== undefined && (
        <Dialog
          visible
          icon="check-bold"
          tone="success"
          title={t("home.alreadyUp.doneTitle")}
          message={t("home.alreadyUp.doneMessage", {
            time: formatTime(dismissedFiringAt),
          })}
          actions={[{ label: t("common.done"), onPress: closeConfirmation }]}
          onDismiss={closeConfirmation}
        />
      )}
    </>
  );
}
