import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  isHistoryLoadedAtom,
  unreadableKeysAtom,
} from "../../../atoms/stateAtoms";
import type { StorageKey } from "../../../models/StoredState";
import { CenteredEmptyState } from "../../../ui/CenteredEmptyState";
import { LoadingState } from "../../../ui/LoadingState";

interface HistoryGateProps {
  requiredKeys: readonly StorageKey[];
  children: ReactNode;
}

/** Renders `children` only when `requiredKeys` have loaded and are readable. */
export function HistoryGate({ requiredKeys, children }: HistoryGateProps) {
  const { t } = useTranslation();
  const isLoaded = useAtomValue(isHistoryLoadedAtom);
  const unreadableKeys = useAtomValue(unreadableKeysAtom);

  if (requiredKeys.some((key) => unreadableKeys.includes(key))) {
    return (
      <CenteredEmptyState
        icon="database-alert-outline"
        tone="neutral"
        title={t("stats.unreadable.title")}
        message={t("stats.unreadable.message")}
      />
    );
  }
  return isLoaded ? children : <LoadingState />;
}
