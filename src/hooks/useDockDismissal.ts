import { useStore } from "jotai";

import { runCommandAtom } from "../atoms/commandAtoms";
import { dismissalSummaryAtom } from "../atoms/dismissalSummaryAtom";
import {
  isRingingAtom,
  ringingOccurrencesAtom,
  storedStateAtom,
} from "../atoms/stateAtoms";
import { summarizeDismissal } from "../core/alarms/dismissalSummary";
import { dismissWithDock } from "../core/commands/ringingCommands";
import type { Refusal } from "../models/Refusal";
import { useDependencies } from "./useDependencies";

/** Returns a function that ends the ringing occurrences that accept a scanned tag. */
export function useDockDismissal() {
  const store = useStore();
  const { clock, haptics } = useDependencies();

  return async function dismissWithTag(
    scannedTagUid: string,
  ): Promise<Refusal | null> {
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
    haptics.trigger(refusal ? "error" : "success");
    return refusal;
  };
}
