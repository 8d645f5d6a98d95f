import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { docksAtom } from "../../../atoms/stateAtoms";
import {
  pauseSession,
  resumeSession,
  stopSession,
} from "../../../core/commands/sessionCommands";
import { useCommand } from "../../../hooks/useCommand";
import type { ActiveSession } from "../../../models/Session";
import { Button } from "../../../ui/Button";
import { DOCK_ICON } from "../../../ui/Icon";
import { Row } from "../../../ui/layout";
import { PauseDialog } from "./PauseDialog";

interface SessionActionsProps {
  session: ActiveSession;
  groupName: string;
  isDockRequired: boolean;
  isPaused: boolean;
}

export function SessionActions({
  session,
  groupName,
  isDockRequired,
  isPaused,
}: SessionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDock = useAtomValue(docksAtom).length > 0;
  const { runCommand, commandDialog } = useCommand();
  const [isChoosingPause, setIsChoosingPause] = useState(false);
  const isTimer = session.kind === "timer";
  const canPause = !isTimer && hasDock && !isPaused;
  const blockEndAction = isDockRequired ? "unlock" : "stop";
  // With several cards, the hint tells VoiceOver users which one a button is on.
  const buttonProps = {
    size: "small",
    grow: true,
    accessibilityHint:
      session.groupId === null ? t("home.session.title.timer") : groupName,
  } as const;

  return (
    <>
      <Row wrap>
        {isPaused && (
          <Button
            {...buttonProps}
            icon="play"
            label={t("home.session.resume")}
            onPress={() => runCommand(resumeSession(session.id))}
          />
        )}
        <Button
          {...buttonProps}
          variant={isPaused ? "tonal" : "primary"}
          icon={isDockRequired ? DOCK_ICON : "stop"}
          label={t(`home.session.${isTimer ? "cancelTimer" : blockEndAction}`)}
          onPress={() => runCommand(stopSession(session.id))}
          style={canPause && isDockRequired && styles.fullRow}
        />
        {canPause && (
          <Button
            {...buttonProps}
            variant="tonal"
            icon="pause"
            label={t("home.session.pause")}
            onPress={() => setIsChoosingPause(true)}
          />
        )}
        {isDockRequired && (
          <Button
            {...buttonProps}
            variant="tonal"
            icon="ticket-outline"
            label={t("home.session.pass")}
            onPress={() =>
              navigation.navigate("PassConfirm", {
                target: { kind: "session", sessionId: session.id },
              })
            }
          />
        )}
      </Row>
      {isChoosingPause && (
        <PauseDialog
          groupName={groupName}
          onCancel={() => setIsChoosingPause(false)}
          onConfirm={(durationMin) => {
            setIsChoosingPause(false);
            void runCommand(pauseSession(session.id, durationMin));
          }}
        />
      )}
      {commandDialog}
    </>
  );
}

const styles = StyleSheet.create({
  fullRow: { width: "100%" },
});
