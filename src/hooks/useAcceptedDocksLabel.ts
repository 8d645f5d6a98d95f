import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../atoms/stateAtoms";
import { findById } from "../models/recordLists";

/** Returns "Any dock", the name of the only accepted dock, or "2 docks". */
export function useAcceptedDocksLabel(acceptedDockIds: string[]): string {
  const { t } = useTranslation();
  const docks = useAtomValue(docksAtom);
  const [firstDockId] = acceptedDockIds;
  if (firstDockId === undefined) {
    return t("alarms.docks.any");
  }
  return acceptedDockIds.length > 1
    ? t("alarms.docks.count", { dockCount: acceptedDockIds.length })
    : (findById(docks, firstDockId)?.name ?? t("alarms.docks.unknown"));
}
