import { MAX_SELECTION_COUNT, type Selection } from "../../models/BlockGroup";
import type { Refusal } from "../../models/Refusal";

export function validateSelection(selection: Selection | null): Refusal | null {
  const largestCount = selection
    ? Math.max(
        selection.applicationCount,
        selection.categoryCount,
        selection.webDomainCount,
      )
    : 0;
  if (largestCount === 0) {
    return { code: "selectionEmpty" };
  }
  return largestCount > MAX_SELECTION_COUNT
    ? { code: "selectionTooLarge" }
    : null;
}
