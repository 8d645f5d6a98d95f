import { useStore } from "jotai";
import { useTranslation } from "react-i18next";

import { type CommandOptions, runCommandAtom } from "../atoms/commandAtoms";
import { docksAtom, isRingingAtom } from "../atoms/stateAtoms";
import type { Command } from "../core/commands/Command";
import { formatList } from "../core/i18n/formatList";
import { formatRefusal } from "../core/i18n/formatRefusal";
import type { PermissionName } from "../models/Permissions";
import type { Refusal } from "../models/Refusal";
import { DOCK_ICON } from "../ui/Icon";
import { useAsyncDialog } from "./useAsyncDialog";
import { useDependencies } from "./useDependencies";
import { useDockDismissal } from "./useDockDismissal";
import { useDockScan } from "./useDockScan";
import { useExclusiveTask } from "./useExclusiveTask";
import { usePermissionFix } from "./usePermissionFix";

const MISSING_PERMISSIONS: Partial<Record<Refusal["code"], PermissionName>> = {
  notificationsRequired: "notifications",
  screenTimeRequired: "screenTime",
};

interface RunOptions extends CommandOptions {
  /** Returns true if it has shown `refusal` itself, in place of the dialog. */
  handleRefusal?: (refusal: Refusal) => boolean;
}

interface Attempt extends CommandOptions {
  refusal: Refusal | null;
}

/**
 * Runs a command for the user: asks for the dock scan that it requires, and explains
 * a refusal. The caller renders `commandDialog`.
 */
export function useCommand() {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useDependencies();
  const { scanTag, isScanning } = useDockScan();
  const dismissWithTag = useDockDismissal();
  const { showDialog, dialog } = useAsyncDialog();
  const { runTask, isRunning } = useExclusiveTask();
  const createFixAction = usePermissionFix();

  function confirmScan({
    reason,
    dockIds,
  }: Extract<Refusal, { code: "scanRequired" }>) {
    if (reason === "action") {
      return true;
    }
    const dockNames = store
      .get(docksAtom)
      .filter(({ id }) => dockIds.includes(id))
      .map(({ name }) => name);
    return showDialog({
      icon: DOCK_ICON,
      title: t("commands.scanFirst.title", {
        dockName: formatList(dockNames, "disjunction") || t("commands.anyDock"),
      }),
      message: t(`commands.scanFirst.${reason}`),
      confirmLabel: t("commands.scanDock"),
      cancelLabel: t("common.cancel"),
    });
  }

  /** Scans until the command accepts the tag. Resolves to null if it is cancelled. */
  async function runWithScan(command: Command): Promise<Attempt | null> {
    const { tagUid: scannedTagUid, cause } = await scanTag();
    // An alarm that started to ring during the scan takes it over from `command`.
    if (store.get(isRingingAtom)) {
      if (scannedTagUid !== null) {
        await dismissWithTag(scannedTagUid);
      }
      return null;
    }
    if (scannedTagUid !== null) {
      const refusal = await store.set(runCommandAtom, command, {
        scannedTagUid,
      });
      if (refusal?.code !== "dockNotAccepted") {
        haptics.trigger(refusal ? "error" : "success");
        return { refusal, scannedTagUid };
      }
    }
    haptics.trigger("error");
    const shouldRetry = await showDialog({
      icon: DOCK_ICON,
      tone: "error",
      shakesIcon: true,
      title: formatRefusal({ code: "dockNotAccepted" }),
      message: cause,
      confirmLabel: t("commands.scanAgain"),
      cancelLabel: t("common.cancel"),
    });
    return shouldRetry ? runWithScan(command) : null;
  }

  async function explainRefusal(refusal: Refusal) {
    const permissionName = MISSING_PERMISSIONS[refusal.code];
    const fixAction = permissionName && createFixAction(permissionName);
    const isConfirmed = await showDialog({
      icon: "alert-circle-outline",
      tone: "wake",
      title: t("commands.refusalTitle"),
      message: formatRefusal(refusal),
      confirmLabel: fixAction?.label,
      cancelLabel: t(fixAction ? "common.cancel" : "common.ok"),
    });
    if (isConfirmed) {
      await fixAction?.onPress();
    }
  }

  async function runToCompletion(
    command: Command,
    { handleRefusal, ...options }: RunOptions,
  ): Promise<CommandOptions | undefined> {
    let attempt: Attempt | null = {
      ...options,
      refusal: await store.set(runCommandAtom, command, options),
    };
    if (attempt.refusal?.code === "scanRequired") {
      const isConfirmed = await confirmScan(attempt.refusal);
      attempt = isConfirmed ? await runWithScan(command) : null;
    }
    if (attempt?.refusal === null) {
      return { scannedTagUid: attempt.scannedTagUid };
    }
    if (attempt && !handleRefusal?.(attempt.refusal)) {
      await explainRefusal(attempt.refusal);
    }
    return undefined;
  }

  /**
   * Resolves to the options with which the command succeeded, or to undefined if it
   * was refused or cancelled, or another one is still running.
   */
  function runCommand(command: Command, options: RunOptions = {}) {
    return runTask(() => runToCompletion(command, options));
  }

  return { runCommand, isRunning, isScanning, commandDialog: dialog };
}
