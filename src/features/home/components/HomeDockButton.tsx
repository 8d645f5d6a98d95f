import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { storedStateAtom } from "../../../atoms/stateAtoms";
import type { Command } from "../../../core/commands/Command";
import {
  blockWithDock,
  unblockAllWithDock,
} from "../../../core/commands/sessionCommands";
import { getDockAction } from "../../../core/docks/getDockAction";
import { useCommand } from "../../../hooks/useCommand";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { DockButton } from "../../../ui/DockButton";
import { Column } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";
import { useDockCaption } from "../hooks/useDockCaption";
import { useTransientValue } from "../hooks/useTransientValue";

const CHECK_MARK_DURATION_MS = 1500;
const MIN_DOCK_SIZE = 140;
const MAX_DOCK_SIZE = 234;

/** `reservedHeight` is the height, in points, of the rest of the screen. */
export function HomeDockButton({ reservedHeight }: { reservedHeight: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const state = useAtomValue(storedStateAtom);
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
    <Column grow justify="center" style={styles.container}>
      <DockButton
        label={t("home.dock.label")}
        hint={
          permissions.dockReadingSupported
            ? caption
            : t("home.dock.unsupported")
        }
        tone={isAvailable && action.kind !== "pairDock" ? "primary" : "neutral"}
        glyph={hasSucceeded ? "check" : idleGlyph}
        size={Math.min(
          MAX_DOCK_SIZE,
          Math.max(MIN_DOCK_SIZE, windowHeight - reservedHeight),
        )}
        pulsing={isScanning}
        onPress={performAction}
      />
      {commandDialog}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.base, paddingBottom: spacing.xs },
});
