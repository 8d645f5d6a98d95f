import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { runCommandAtom } from "../atoms/commandAtoms";
import { permissionsAtom } from "../atoms/deviceAtoms";
import { hasRevocationWarningAtom } from "../atoms/stateAtoms";
import { dismissRevocationWarning } from "../core/commands/lifecycleCommands";
import { useDependencies } from "../hooks/useDependencies";
import { usePermissionFix } from "../hooks/usePermissionFix";
import type { PermissionName } from "../models/Permissions";
import { Banner } from "../ui/Banner";

/**
 * Renders nothing while the permission is granted. After a Screen Time revocation,
 * its warning replaces that permission's banner until the user dismisses it.
 */
export function PermissionBanner({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const permissions = useAtomValue(permissionsAtom);
  const hasRevocationWarning = useAtomValue(hasRevocationWarningAtom);
  const runCommand = useSetAtom(runCommandAtom);
  const createFixAction = usePermissionFix();
  const { appLifecycle } = useDependencies();
  const isGranted = permissions[name] === "granted";
  const actions = [createFixAction(name)];
  if (name === "screenTime" && permissions.screenTime === "denied") {
    actions.push({
      label: t("common.openSettings"),
      onPress: () => appLifecycle.openSystemSettings(),
    });
  }

  if (name === "screenTime" && hasRevocationWarning) {
    return (
      <Banner
        title={t("banners.revocation.title")}
        message={t("banners.revocation.message")}
        actions={isGranted ? [] : actions}
        onDismiss={() => runCommand(dismissRevocationWarning())}
      />
    );
  }
  // Critical alerts ring in silent mode too.
  const isRedundant =
    name === "systemAlarms" && permissions.criticalAlertsGranted;
  return isGranted || isRedundant ? null : (
    <Banner
      title={t(`banners.permission.${name}.title`)}
      message={t(`banners.permission.${name}.message`)}
      actions={actions}
    />
  );
}
