import { useTranslation } from "react-i18next";

import type { ScheduledAlarm } from "../core/alarms/occurrences";
import { dismissEarly } from "../core/commands/occurrenceCommands";
import { Dialog } from "../ui/Dialog";
import { useCommand } from "./useCommand";
import { useFormatters } from "./useFormatters";
import { useTransientValue } from "./useTransientValue";

const CONFIRMATION_DURATION_MS = 5000;

/**
 * Runs "Already up" with its scan and confirmation. The caller renders
 * `earlyDismissalDialog` outside the alarm's card, which the dismissal may remove.
 */
export function useEarlyDismissal() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { runCommand, commandDialog } = useCommand();
  const [dismissedFiringAt, setDismissedFiringAt] = useTransientValue<number>(
    CONFIRMATION_DURATION_MS,
  );
  const closeConfirmation = () => setDismissedFiringAt(undefined);

  async function dismissAlarmEarly({ id, nextFireAt }: ScheduledAlarm) {
    if (await runCommand(dismissEarly(id))) {
      setDismissedFiringAt(nextFireAt);
    }
  }

  const earlyDismissalDialog = (
    <>
      {commandDialog}
      {dismissedFiringAt !== undefined && (
        <Dialog
          visible
          icon="check-bold"
          tone="success"
          title={t("alarms.alreadyUp.doneTitle")}
          message={t("alarms.alreadyUp.doneMessage", {
            time: formatTime(dismissedFiringAt),
          })}
          actions={[{ label: t("common.done"), onPress: closeConfirmation }]}
          onDismiss={closeConfirmation}
        />
      )}
    </>
  );

  return { dismissAlarmEarly, earlyDismissalDialog };
}
