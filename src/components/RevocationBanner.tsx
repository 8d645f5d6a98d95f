import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../atoms/commandAtoms";
import { hasRevocationWarningAtom } from "../atoms/stateAtoms";
import { dismissRevocationWarning } from "../core/commands/lifecycleCommands";
import { Banner } from "../ui/Banner";

/** Stays from a Screen Time revocation until the user dismisses it. */
export function RevocationBanner() {
  const { t } = useTranslation();
  const hasWarning = useAtomValue(hasRevocationWarningAtom);
  const runCommand = useSetAtom(runCommandAtom);

  return hasWarning ? (
    <Banner
      title={t("banners.revocation.title")}
      message={t("banners.revocation.message")}
      onDismiss={() => runCommand(dismissRevocationWarning())}
    />
  ) : null;
}
