import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import type { Command } from "../../../core/commands/Command";
import {
  blockWithDock,
  unblockAllWithDock,
} from "../../../core/commands/sessionCommands";
import { getDockAction } from "../../../core/docks/getDockAction";
import { useCommand } from "../../../hooks/useCommand";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { useStoredState } from "../../../hooks/useStoredState";
import { useTransientValue } from "../../../hooks/useTransientValue";
import { DockButton } from "../../../ui/DockButton";
import { useAnnouncement } from "../../../ui/useAnnouncement";
import { useDockCaption } from "../hooks/useDockCaption";

/** Includes the seconds for which the NFC sheet is still closing above it. */
const CHECK_MARK_DURATION_MS = 4000;
const MIN_DOCK_SIZE = 128;

export function HomeDockButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useStoredState();
  const permissions = useAtomValue(permissionsAtom);
  const now = useCurrentInstant(millisecondsInMinute);
  const createFixAction = usePermissionFix();
  const { runCommand, isScanning, commandDialog } = useCommand();
  const [hasSucceeded, setHasSucceeded] = useTransientValue<true>(
    CHECK_MARK_DURATION_MS,
  );
  const action = getDockAction(state, permissions, now);
  const caption = useDockCaption(action, now);
  const isAvailable =
    permissions.dockReadingSupported && action.kind !== "unreadable";
  const idleGlyph = action.kind === "unblock" ? "unlock" : "waves";
  useAnnouncement(hasSucceeded ? t("home.dock.accepted") : undefined);

  async function runScan(command: Command) {
    if (await runCommand(command)) {
      setHasSucceeded(true);
    }
  }

  function performAction() {
    switch (action.kind) {
      case "pairDock":
        return navigation.navigate("Docks", { startsPairing: true });
      case "createGroup":
        return navigation.navigate("GroupEditor");
      case "chooseApps":
        return navigation.navigate("GroupEditor", { groupId: action.group.id });
      case "allowScreenTime":
        return createFixAction("screenTime").onPress();
      case "unblock":
        return runScan(unblockAllWithDock());
      default:
        return runScan(blockWithDock());
    }
  }

  return (
    <>
      <DockButton
        label={t("home.dock.label")}
        hint={
          permissions.dockReadingSupported
            ? caption
            : t("home.dock.unsupported")
        }
        tone={isAvailable && action.kind !== "pairDock" ? "primary" : "neutral"}
        glyph={hasSucceeded ? "check" : idleGlyph}
        minSize={MIN_DOCK_SIZE}
        pulsing={isScanning}
        onPress={performAction}
      />
      {commandDialog}
    </>
  );
}
