import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  blockGroup,
  stopSession,
} from "../../../core/commands/sessionCommands";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useCommand } from "../../../hooks/useCommand";
import { useDoubleTapGuard } from "../../../hooks/useDoubleTapGuard";
import type { BlockGroup } from "../../../models/BlockGroup";
import { Button } from "../../../ui/Button";
import { DOCK_ICON } from "../../../ui/Icon";
import { useGroupSession } from "../hooks/useGroupSession";

const ACTION_APPEARANCES = {
  blockNow: { variant: "tonal", icon: "shield-lock-outline" },
  chooseApps: { variant: "tonal", icon: "apps" },
  stop: { variant: "primary", icon: "stop" },
  unlock: { variant: "primary", icon: DOCK_ICON },
} as const;

interface GroupActionButtonProps {
  group: BlockGroup;
  onChooseApps: () => void;
}

/** The one action that fits the state of the group. */
export function GroupActionButton({
  group,
  onChooseApps,
}: GroupActionButtonProps) {
  const { t } = useTranslation();
  const session = useGroupSession(group.id);
  const { runCommand, commandDialog } = useCommand();
  const { showDialog, dialog } = useAsyncDialog();
  const ignoreDoubleTap = useDoubleTapGuard();

  async function startBlock() {
    const isConfirmed =
      !group.requireDockToUnlock ||
      (await showDialog({
        icon: "shield-lock",
        title: t("blocks.confirmBlock.title", { groupName: group.name }),
        message: t("blocks.confirmBlock.message"),
        confirmLabel: t("blocks.confirmBlock.confirm"),
        cancelLabel: t("common.cancel"),
      }));
    if (isConfirmed) {
      await runCommand(blockGroup(group.id));
    }
  }

  function getAction() {
    if (session) {
      const onPress = () => runCommand(stopSession(session.sessionId));
      return { name: session.endAction, onPress };
    }
    return group.selection
      ? ({ name: "blockNow", onPress: startBlock } as const)
      : ({ name: "chooseApps", onPress: onChooseApps } as const);
  }

  const { name, onPress } = getAction();
  const label = t(`blocks.actions.${name}`);
  return (
    <>
      <Button
        {...ACTION_APPEARANCES[name]}
        size="small"
        label={label}
        accessibilityLabel={t("blocks.card.actionLabel", {
          action: label,
          groupName: group.name,
        })}
        onPress={ignoreDoubleTap(onPress)}
        style={styles.button}
      />
      {dialog}
      {commandDialog}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: "auto" },
});
