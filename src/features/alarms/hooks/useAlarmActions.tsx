import { useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { v4 as createId } from "uuid";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { requestPermissionAtom } from "../../../atoms/permissionAtoms";
import { alarmsAtom, storedStateAtom } from "../../../atoms/stateAtoms";
import {
  deleteAlarm,
  saveAlarm,
  setAlarmEnabled,
} from "../../../core/commands/alarmCommands";
import type { Command } from "../../../core/commands/Command";
import { findGroupBlockedByCommand } from "../../../core/commands/findGroupBlockedByCommand";
import {
  skipNextOccurrence,
  undoSkip,
} from "../../../core/commands/occurrenceCommands";
import { getMinuteOfDay } from "../../../core/time/getNextOccurrence";
import { readCurrentInstant } from "../../../core/time/readCurrentInstant";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useCommand } from "../../../hooks/useCommand";
import { useDependencies } from "../../../hooks/useDependencies";
import { useEarlyDismissal } from "../../../hooks/useEarlyDismissal";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Alarm, AlarmInput } from "../../../models/Alarm";
import { findById } from "../../../models/recordLists";

const ALARM_PERMISSIONS = ["notifications", "systemAlarms"] as const;

export type AlarmActions = ReturnType<typeof useAlarmActions>["actions"];

/**
 * Runs the alarm commands with their prompts and confirmations. The caller renders
 * `actionDialogs`. `onComplete` is called after a save or a deletion.
 */
export function useAlarmActions(onComplete?: () => void) {
  const { t } = useTranslation();
  const store = useStore();
  const { appLifecycle, clock } = useDependencies();
  const { runCommand, commandDialog } = useCommand();
  const { showDialog, dialog } = useAsyncDialog();
  const { dismissAlarmEarly, earlyDismissalDialog } = useEarlyDismissal();
  const { runTask } = useExclusiveTask();
  const { formatMinuteOfDay } = useFormatters();

  async function requestPermissions() {
    for (const name of ALARM_PERMISSIONS) {
      if (store.get(permissionsAtom)[name] === "notDetermined") {
        await store.set(requestPermissionAtom, name);
      }
    }
  }

  /** Asks first if `command` starts a sleep block, which makes the alarm read-only. */
  async function runWithConfirmation(alarmId: string, command: Command) {
    const group = findGroupBlockedByCommand(
      store.get(storedStateAtom),
      command,
      alarmId,
      {
        now: readCurrentInstant(clock),
        createId,
        permissions: store.get(permissionsAtom),
        scannedTagUid: null,
      },
    );
    const isConfirmed =
      !group ||
      (await showDialog({
        icon: "shield-moon-outline",
        title: t("alarms.sleepBlock.confirm.title", { groupName: group.name }),
        message: t("alarms.sleepBlock.confirm.message"),
        confirmLabel: t("alarms.sleepBlock.confirm.button"),
        cancelLabel: t("common.cancel"),
      }));
    return isConfirmed && (await runCommand(command)) !== undefined;
  }

  async function explainSavedOff() {
    const shouldOpenSettings = await showDialog({
      icon: "bell-off-outline",
      tone: "wake",
      title: t("alarms.savedOff.title"),
      message: t("alarms.savedOff.message"),
      confirmLabel: t("common.openSettings"),
      cancelLabel: t("common.ok"),
    });
    if (shouldOpenSettings) {
      await appLifecycle.openSystemSettings();
    }
  }

  async function saveInput(input: AlarmInput) {
    await requestPermissions();
    if (await runWithConfirmation(input.id, saveAlarm(input))) {
      if (!findById(store.get(alarmsAtom), input.id)?.enabled) {
        await explainSavedOff();
      }
      onComplete?.();
    }
  }

  async function setEnabled(alarmId: string, enabled: boolean) {
    if (enabled) {
      await requestPermissions();
    }
    await runWithConfirmation(alarmId, setAlarmEnabled(alarmId, enabled));
  }

  async function requestDeletion(alarm: Alarm) {
    const isConfirmed = await showDialog({
      destructive: true,
      icon: "trash-can-outline",
      tone: "error",
      title: t("alarms.delete.title"),
      message: t("alarms.delete.message", {
        label: alarm.label || t("alarms.untitled"),
        time: formatMinuteOfDay(getMinuteOfDay(alarm)),
      }),
      confirmLabel: t("common.delete"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed && (await runCommand(deleteAlarm(alarm.id)))) {
      onComplete?.();
    }
  }

  const actions = {
    saveAlarm: (input: AlarmInput) => runTask(() => saveInput(input)),
    toggleAlarm: ({ id, enabled }: Alarm) =>
      runTask(() => setEnabled(id, !enabled)),
    skipNext: ({ id }: Alarm) => runCommand(skipNextOccurrence(id)),
    undoSkip: ({ id }: Alarm) =>
      runTask(() => runWithConfirmation(id, undoSkip(id))),
    dismissAlarmEarly,
    requestDeletion,
  };

  const actionDialogs = (
    <>
      {dialog}
      {commandDialog}
      {earlyDismissalDialog}
    </>
  );

  return { actions, actionDialogs };
}
