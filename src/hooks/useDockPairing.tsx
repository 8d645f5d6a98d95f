import { useStore } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CommandOptions } from "../atoms/commandAtoms";
import { docksAtom, isRingingAtom } from "../atoms/stateAtoms";
import { authorizePairing, pairDock } from "../core/commands/dockCommands";
import { validateNewTag } from "../core/docks/docks";
import { formatRefusal } from "../core/i18n/formatRefusal";
import { MAX_NAME_LENGTH } from "../models/fields";
import { DOCK_ICON } from "../ui/Icon";
import { PromptDialog } from "../ui/PromptDialog";
import { useAsyncDialog } from "./useAsyncDialog";
import { useCommand } from "./useCommand";
import { useDependencies } from "./useDependencies";
import { useDockScan } from "./useDockScan";
import { useExclusiveTask } from "./useExclusiveTask";

interface DockPairingOptions {
  /** Called after the new dock has been saved. */
  onPaired?: () => void;
}

interface PendingPairing {
  tagUid: string;
  /** Holds the scan of a paired dock if a lock required one. */
  authorization: CommandOptions;
}

/** Scans a new tag and asks for its name. The caller renders `pairingDialog`. */
export function useDockPairing({ onPaired }: DockPairingOptions = {}) {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useDependencies();
  const command = useCommand();
  const { scanTag, isScanning } = useDockScan();
  const { showDialog, dialog } = useAsyncDialog();
  const { runTask } = useExclusiveTask();
  const [pendingPairing, setPendingPairing] = useState<PendingPairing>();

  /** Scans until a tag can be paired. Resolves to null if it is cancelled. */
  async function scanNewTag(): Promise<string | null> {
    const { tagUid, isCancelled, cause } = await scanTag();
    // The name prompt would open its keyboard above Ringing.
    if (isCancelled || store.get(isRingingAtom)) {
      return null;
    }
    const refusal = tagUid && validateNewTag(store.get(docksAtom), tagUid);
    if (tagUid && !refusal) {
      haptics.trigger("success");
      return tagUid;
    }
    haptics.trigger("error");
    const explanation = refusal
      ? {
          title: t("docks.pairing.refusedTitle"),
          message: formatRefusal(refusal),
          confirmLabel: t("docks.pairing.scanAnotherTag"),
        }
      : {
          title: t("docks.pairing.noTagTitle"),
          message: cause ?? t("docks.pairing.noTagMessage"),
          confirmLabel: t("commands.scanAgain"),
        };
    const shouldRetry = await showDialog({
      ...explanation,
      icon: DOCK_ICON,
      tone: "error",
      shakesIcon: true,
      cancelLabel: t("common.cancel"),
    });
    return shouldRetry ? scanNewTag() : null;
  }

  /** An immediate second scan would read the paired dock again. */
  function confirmSecondScan() {
    return showDialog({
      icon: DOCK_ICON,
      title: t("docks.pairing.authorizedTitle"),
      message: t("docks.pairing.authorizedMessage"),
      confirmLabel: t("docks.pairing.scanNewTag"),
      cancelLabel: t("common.cancel"),
    });
  }

  async function authorizeAndScan() {
    const authorization = await command.runCommand(authorizePairing());
    if (!authorization) {
      return;
    }
    if (authorization.scannedTagUid && !(await confirmSecondScan())) {
      return;
    }
    const tagUid = await scanNewTag();
    if (tagUid) {
      setPendingPairing({ tagUid, authorization });
    }
  }

  /** Resolves to the message for the name field if the pairing is refused. */
  async function saveDock(
    { tagUid, authorization }: PendingPairing,
    name: string,
  ): Promise<string | undefined> {
    let errorMessage: string | undefined;
    const result = await command.runCommand(pairDock(tagUid, name), {
      ...authorization,
      handleRefusal(refusal) {
        errorMessage = formatRefusal(refusal);
        return true;
      },
    });
    if (result) {
      setPendingPairing(undefined);
      onPaired?.();
    }
    return errorMessage;
  }

  return {
    startPairing: () => runTask(authorizeAndScan),
    isScanning: isScanning || command.isScanning,
    pairingDialog: (
      <>
        {pendingPairing && (
          <PromptDialog
            visible
            title={t("docks.pairing.nameTitle")}
            message={t("docks.pairing.nameMessage")}
            label={t("docks.pairing.nameLabel")}
            placeholder={t("docks.pairing.namePlaceholder")}
            maxLength={MAX_NAME_LENGTH}
            onSubmit={(name) => saveDock(pendingPairing, name)}
            onCancel={() => setPendingPairing(undefined)}
          />
        )}
        {dialog}
        {command.commandDialog}
      </>
    ),
  };
}
