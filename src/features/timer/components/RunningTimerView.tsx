import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { StorageBanner } from "../../../components/StorageBanner";
import { SyncFailureBanner } from "../../../components/SyncFailureBanner";
import { stopSession } from "../../../core/commands/sessionCommands";
import { useCommand } from "../../../hooks/useCommand";
import type { ActiveSession } from "../../../models/Session";
import { Button } from "../../../ui/Button";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { getTimerInterval } from "../getTimerInterval";
import { CountdownRing } from "./CountdownRing";
import { TimerDetails } from "./TimerDetails";

interface RunningTimerViewProps {
  session: ActiveSession;
  onClose: () => void;
}

export function RunningTimerView({ session, onClose }: RunningTimerViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand, isScanning, commandDialog } = useCommand();

  const footer = (
    <>
      <Button
        variant="tonal"
        label={t("common.cancel")}
        loading={isScanning}
        onPress={() => runCommand(stopSession(session.id))}
      />
      {session.requireDockToCancel && (
        <Button
          variant="text"
          label={t("timer.running.emergencyPass")}
          onPress={() =>
            navigation.navigate("PassConfirm", {
              target: { kind: "session", sessionId: session.id },
            })
          }
        />
      )}
    </>
  );
  return (
    <StackScreen
      title={t("timer.title")}
      backVariant="close"
      onBack={onClose}
      footer={footer}
    >
      <StorageBanner />
      {session.groupId !== null && <SyncFailureBanner channel="block" />}
      <Column grow align="center" justify="center">
        <CountdownRing {...getTimerInterval(session)} />
      </Column>
      <TimerDetails session={session} />
      {commandDialog}
    </StackScreen>
  );
}
