import { useAtom, useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";

import { dismissalSummaryAtom } from "../../../atoms/dismissalSummaryAtom";
import { ringingOccurrencesAtom } from "../../../atoms/stateAtoms";
import { selectPrimary } from "../../../core/alarms/occurrences";
import { DismissalConfirmation } from "../components/DismissalConfirmation";
import { RingingView } from "../components/RingingView";

export function RingingScreen() {
  const occurrences = useAtomValue(ringingOccurrencesAtom);
  const [summary, setSummary] = useAtom(dismissalSummaryAtom);
  const clearSummary = useCallback(() => setSummary(null), [setSummary]);
  const primaryOccurrence = selectPrimary(occurrences);

  // A new alarm discards the confirmation, so that it does not return afterwards.
  useEffect(() => {
    if (primaryOccurrence && summary) {
      clearSummary();
    }
  }, [clearSummary, primaryOccurrence, summary]);

  if (primaryOccurrence) {
    return (
      <RingingView
        primaryOccurrence={primaryOccurrence}
        otherOccurrences={occurrences.filter(
          (occurrence) => occurrence !== primaryOccurrence,
        )}
      />
    );
  }
  return (
    summary && (
      <DismissalConfirmation summary={summary} onClose={clearSummary} />
    )
  );
}
