import type { Selection } from "../../models/BlockGroup";
import { i18n } from "./i18n";

const COUNT_FIELDS = [
  "applicationCount",
  "categoryCount",
  "webDomainCount",
] as const;

/** Formats the non-zero counts, as in "6 apps · 2 websites". */
export function formatSelection(selection: Selection | null): string {
  const parts = COUNT_FIELDS.flatMap((field) =>
    selection?.[field]
      ? i18n.t(`selection.${field}`, { count: selection[field] })
      : [],
  );
  return parts.join(" · ") || i18n.t("selection.empty");
}
