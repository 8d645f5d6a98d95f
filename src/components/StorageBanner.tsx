import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hasSaveFailedAtom, unreadableKeysAtom } from "../atoms/stateAtoms";
import {
  resetUnreadableKeysAtom,
  retryStorageAtom,
} from "../atoms/storageAtoms";
import { formatList } from "../core/i18n/formatList";
import type { StorageKey } from "../models/StoredState";
import { Banner } from "../ui/Banner";
import { ConfirmDialog } from "../ui/ConfirmDialog";

function UnreadableDataBanner({ keys }: { keys: StorageKey[] }) {
  const { t } = useTranslation();
  const retryStorage = useSetAtom(retryStorageAtom);
  const resetUnreadableKeys = useSetAtom(resetUnreadableKeysAtom);
  const [hasRetried, setHasRetried] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasResetFailed, setHasResetFailed] = useState(false);
  const dataNames = formatList(
    keys.map((key) => t(`banners.dataNames.${key}`)),
  );

  async function retryRead() {
    await retryStorage();
    setHasRetried(true);
  }

  async function resetData() {
    setIsConfirming(false);
    setHasResetFailed(!(await resetUnreadableKeys()));
  }

  const startOverAction = {
    label: t("banners.unreadable.startOver"),
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <Banner
        severity="error"
        title={t("banners.unreadable.title")}
        message={
          hasResetFailed
            ? t("banners.unreadable.resetFailed")
            : t("banners.unreadable.message", { dataNames })
        }
        actions={[
          { label: t("common.tryAgain"), onPress: retryRead },
          ...(hasRetried ? [startOverAction] : []),
        ]}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t("banners.unreadable.confirmTitle")}
        message={t("banners.unreadable.confirmMessage", { dataNames })}
        confirmLabel={t("banners.unreadable.startOver")}
        onConfirm={resetData}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Renders nothing while every key is readable and saved. */
export function StorageBanner() {
  const { t } = useTranslation();
  const unreadableKeys = useAtomValue(unreadableKeysAtom);
  const hasSaveFailed = useAtomValue(hasSaveFailedAtom);
  const retryStorage = useSetAtom(retryStorageAtom);

  if (unreadableKeys.length > 0) {
    return <UnreadableDataBanner keys={unreadableKeys} />;
  }
  return hasSaveFailed ? (
    <Banner
      severity="error"
      title={t("banners.saveFailed.title")}
      message={t("banners.saveFailed.message")}
      actions={[{ label: t("common.tryAgain"), onPress: retryStorage }]}
    />
  ) : null;
}
