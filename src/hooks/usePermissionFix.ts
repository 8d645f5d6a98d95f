import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../atoms/deviceAtoms";
import { requestPermissionAtom } from "../atoms/permissionAtoms";
import type { PermissionName } from "../models/Permissions";
import { useDependencies } from "./useDependencies";

/** Returns a function that creates the button action which leads to a permission. */
export function usePermissionFix() {
  const { t } = useTranslation();
  const { appLifecycle } = useDependencies();
  const permissions = useAtomValue(permissionsAtom);
  const requestPermission = useSetAtom(requestPermissionAtom);

  return function createFixAction(name: PermissionName) {
    // After a refusal iOS prompts again only for Screen Time, which may have no
    // switch in Settings until it has been granted once.
    return permissions[name] === "denied" && name !== "screenTime"
      ? {
          label: t("common.openSettings"),
          onPress: () => appLifecycle.openSystemSettings(),
        }
      : { label: t("commands.allow"), onPress: () => requestPermission(name) };
  };
}
