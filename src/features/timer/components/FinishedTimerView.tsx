import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import type { ActiveSession } from "../../../models/Session";
import { Button } from "../../../ui/Button";
import { CheckMark } from "../../../ui/CheckMark";
import { EmptyState } from "../../../ui/EmptyState";
import { ProgressRing } from "../../../ui/ProgressRing";
import { StackScreen } from "../../../ui/StackScreen";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { getTimerInterval } from "../getTimerInterval";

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
        <>
          <Button label={t("common.done")} onPress={onClose} />
          <Button
            variant="text"
            label={t("timer.finished.restart")}
            onPress={onRestart}
          />
        </>
      }
    >
      <EmptyState
        illustration={
          <ProgressRing
            progress={1}
            size={208}
            strokeWidth={14}
            color="success"
          >
            <CheckMark size={120} />
          </ProgressRing>
        }
        title={title}
        message={t("timer.finished.message", {
          duration: formatDuration(endMs - startMs),
        })}
      />
    </StackScreen>
  );
}
