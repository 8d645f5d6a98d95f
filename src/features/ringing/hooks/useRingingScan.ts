import { useSetAtom } from "jotai";
import { useState } from "react";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import { reportInteraction } from "../../../core/commands/lifecycleCommands";
import { useDependencies } from "../../../hooks/useDependencies";
import { useDockDismissal } from "../../../hooks/useDockDismissal";
import { useDockScan } from "../../../hooks/useDockScan";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import type { Refusal } from "../../../models/Refusal";

/** The result of a scan after which something still rings. */
export type ScanOutcome =
  { kind: "refused"; refusal: Refusal; cause?: string } | { kind: "partial" };

/** Scans a dock and ends the ringing occurrences that accept it. */
export function useRingingScan() {
  const runCommand = useSetAtom(runCommandAtom);
  const { haptics } = useDependencies();
  const { scanTag, isScanning } = useDockScan();
  const dismissWithTag = useDockDismissal();
  const { runTask } = useExclusiveTask();
  const [outcome, setOutcome] = useState<ScanOutcome>();
  const [failureCount, setFailureCount] = useState(0);

  function showFailure(refusal: Refusal, cause?: string) {
    setOutcome({ kind: "refused", refusal, cause });
    setFailureCount((count) => count + 1);
  }

  async function scanAndDismiss() {
    // The reader opens first, and never waits for the write of the interaction.
    const pendingScan = scanTag();
    void runCommand(reportInteraction());
    setOutcome(undefined);

    const { tagUid, cause } = await pendingScan;
    if (tagUid === null) {
      void runCommand(reportInteraction());
      haptics.trigger("error");
      showFailure({ code: "dockNotAccepted" }, cause);
      return;
    }
    const refusal = await dismissWithTag(tagUid);
    if (refusal) {
      showFailure(refusal);
    } else {
      setOutcome({ kind: "partial" });
    }
  }

  return {
    startScan: () => runTask(scanAndDismiss),
    isScanning,
    outcome,
    failureCount,
  };
}
