import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../atoms/deviceAtoms";
import { usePermissionFix } from "../hooks/usePermissionFix";
import type { PermissionName } from "../models/Permissions";
import { Banner } from "../ui/Banner";

/** Renders nothing while the permission is granted. */
export function PermissionBanner({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const permissions = useAtomValue(permissionsAtom);
  const createFixAction = usePermissionFix();

  // Critical alerts ring in silent mode too.
  const isRedundant =
    name === "systemAlarms" && permissions.criticalAlertsGranted;
  if (permissions[name] === "granted" || isRedundant) {
    return null;
  }
  return (
    <Banner
      title={t(`banners.permission.${name}.title`)}
      message={t(`banners.permission.${name}.message`)}
      actions={[createFixAction(name)]}
    />
  );
}
