import { i18n } from "./i18n";

/** "Hall, Desk and Kitchen", or with "or" for a disjunction. */
export function formatList(
  names: readonly string[],
  type: "conjunction" | "disjunction" = "conjunction",
): string {
  if (names.length < 2) {
    return names.join("");
  }
  return i18n.t(`common.list.${type}`, {
    leading: names.slice(0, -1).join(i18n.t("common.list.separator")),
    last: names[names.length - 1],
  });
}
