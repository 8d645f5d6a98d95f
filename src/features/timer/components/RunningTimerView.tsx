import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StorageBanner } from "../../../components/StorageBanner";
import { SyncFailureBanner } from "../../../components/SyncFailureBanner";
import { stopSession } from "../../../core/commands/sessionCommands";
import { useCommand } from "../../../hooks/useCommand";
import type { ActiveSession } from "../../../models/Session";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { Column } from "../../../ui/layout";
import { StackScreen } from "../../../ui/StackScreen";
import { MIN_TOUCH_SIZE } from "../../../ui/theme/spacing";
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
      {/* Either element keeps Cancel clear of a double tap on the form's Start. */}
      {session.requireDockToCancel ? (
        <Button
          variant="text"
          label={t("passes.title")}
          onPress={() =>
            navigation.navigate("PassConfirm", {
              target: { kind: "session", sessionId: session.id },
            })
          }
        />
      ) : (
        <Column justify="center" style={styles.note}>
          <AppText centered variant="secondary">
            {t("timer.running.closeNote")}
          </AppText>
        </Column>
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

const styles = StyleSheet.create({
  note: { minHeight: MIN_TOUCH_SIZE },
});
