import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { stopSession } from "../../../core/commands/sessionCommands";
import { useCommand } from "../../../hooks/useCommand";
import { Banner } from "../../../ui/Banner";
import type { GroupSession } from "../hooks/useGroupSession";

export function GroupLockBanner({ session }: { session: GroupSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand, commandDialog } = useCommand();
  const { sessionId, endAction } = session;

  return (
    <>
      <Banner
        severity="info"
        icon="lock-outline"
        title={t("blocks.locked.title")}
        message={t("blocks.locked.message")}
        actions={[
          {
            // Only a timer can end without a scan while its group is locked.
            label: t(
              endAction === "unlock"
                ? "blocks.actions.unlock"
                : "blocks.locked.cancelTimer",
            ),
            onPress: () => runCommand(stopSession(sessionId)),
          },
          {
            label: t("passes.title"),
            onPress: () =>
              navigation.navigate("PassConfirm", {
                target: { kind: "session", sessionId },
              }),
          },
        ]}
      />
      {commandDialog}
    </>
  );
}
