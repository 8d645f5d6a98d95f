import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../atoms/commandAtoms";
import {
  hasAlarmSyncFailedAtom,
  hasBlockSyncFailedAtom,
} from "../atoms/deviceAtoms";
import { refreshState } from "../core/commands/lifecycleCommands";
import { Banner } from "../ui/Banner";

const FAILURE_ATOMS = {
  alarm: hasAlarmSyncFailedAtom,
  block: hasBlockSyncFailedAtom,
};

/** Renders nothing unless iOS refused something of `channel` in the latest sync. */
export function SyncFailureBanner({ channel }: { channel: "alarm" | "block" }) {
  const { t } = useTranslation();
  const hasFailed = useAtomValue(FAILURE_ATOMS[channel]);
  const runCommand = useSetAtom(runCommandAtom);

  return hasFailed ? (
    <Banner
      severity="error"
      title={t(`banners.${channel}SyncFailed.title`)}
      message={t(`banners.${channel}SyncFailed.message`)}
      actions={[
        {
          label: t("common.tryAgain"),
          onPress: () => runCommand(refreshState()),
        },
      ]}
    />
  ) : null;
}
