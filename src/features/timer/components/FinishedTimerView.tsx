import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import type { ActiveSession } from "../../../models/Session";
import { Button } from "../../../ui/Button";
import { CheckMark } from "../../../ui/CheckMark";
import { EmptyState } from "../../../ui/EmptyState";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { getTimerInterval } from "../getTimerInterval";

const CHECK_MARK_SIZE = 120;

interface FinishedTimerViewProps {
  session: ActiveSession;
  onRestart: () => void;
  onClose: () => void;
}

export function FinishedTimerView({
  session,
  onRestart,
  onClose,
}: FinishedTimerViewProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { startMs, endMs } = getTimerInterval(session);
  const title = t("timer.finished.title");
  useAnnouncement(title);

  return (
    <StackScreen
      centered
      title={t("timer.title")}
      backVariant="close"
      onBack={onClose}
      footer={
        <Column gap="sm">
          <Button label={t("common.done")} onPress={onClose} />
          <Button
            variant="text"
            label={t("timer.finished.restart")}
            onPress={onRestart}
          />
        </Column>
      }
    >
      <EmptyState
        illustration={<CheckMark size={CHECK_MARK_SIZE} />}
        title={title}
        message={t("timer.finished.message", {
          duration: formatDuration(endMs - startMs),
        })}
      />
    </StackScreen>
  );
}
