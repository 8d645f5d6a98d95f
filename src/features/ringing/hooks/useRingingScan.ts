import { useStore } from "jotai";
import { useState } from "react";

import { runCommandAtom } from "../../../atoms/commandAtoms";
import {
  isRingingAtom,
  ringingOccurrencesAtom,
  storedStateAtom,
} from "../../../atoms/stateAtoms";
import { summarizeDismissal } from "../../../core/alarms/dismissalSummary";
import { reportInteraction } from "../../../core/commands/lifecycleCommands";
import { dismissWithDock } from "../../../core/commands/ringingCommands";
import { useDependencies } from "../../../hooks/useDependencies";
import { useDockScan } from "../../../hooks/useDockScan";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import type { Refusal } from "../../../models/Refusal";
import { dismissalSummaryAtom } from "../dismissalSummaryAtom";

/** The result of a scan after which something still rings. */
export type ScanOutcome =
  { kind: "refused"; refusal: Refusal; cause?: string } | { kind: "partial" };

/** Scans a dock and ends the ringing occurrences that accept it. */
export function useRingingScan() {
  const store = useStore();
  const { clock, haptics } = useDependencies();
  const { scanTag, isScanning } = useDockScan();
  const { runTask } = useExclusiveTask();
  const [outcome, setOutcome] = useState<ScanOutcome>();
  const [failureCount, setFailureCount] = useState(0);

  function showFailure(refusal: Refusal, cause?: string) {
    haptics.trigger("error");
    setOutcome({ kind: "refused", refusal, cause });
    setFailureCount((count) => count + 1);
  }

  async function dismissWithTag(scannedTagUid: string) {
    const occurrences = store.get(ringingOccurrencesAtom);
    // The command resolves only after its write. The confirmation must replace
    // Ringing in the render in which the sound stops, which is earlier.
    const unsubscribe = store.sub(isRingingAtom, () => {
      const state = store.get(storedStateAtom);
      store.set(
        dismissalSummaryAtom,
        summarizeDismissal(state, occurrences, clock.getEpochMs()),
      );
    });
    const refusal = await store
      .set(runCommandAtom, dismissWithDock(), { scannedTagUid })
      .finally(unsubscribe);
    if (refusal) {
      showFailure(refusal);
    } else {
      haptics.trigger("success");
      setOutcome({ kind: "partial" });
    }
  }

  async function scanAndDismiss() {
    // The reader opens first, and never waits for the write of the interaction.
    const pendingScan = scanTag();
    void store.set(runCommandAtom, reportInteraction());
    setOutcome(undefined);

    const { tagUid, cause } = await pendingScan;
    if (tagUid === null) {
      void store.set(runCommandAtom, reportInteraction());
      showFailure({ code: "dockNotAccepted" }, cause);
    } else {
      await dismissWithTag(tagUid);
    }
  }

  return {
    startScan: () => runTask(scanAndDismiss),
    isScanning,
    outcome,
    failureCount,
  };
}
