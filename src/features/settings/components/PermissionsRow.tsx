import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { formatList } from "../../../core/i18n/formatList";
import { NavigationRow } from "../../../ui/rows";
import { PERMISSION_ITEMS } from "../permissionItems";

export function PermissionsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = useAtomValue(permissionsAtom);
  const permissionNames = formatList(
    PERMISSION_ITEMS.filter(({ name }) => permissions[name] !== "granted").map(
      ({ name }) => t(`permissions.${name}.title`),
    ),
  );
  const rowProps = {
    title: t("permissions.title"),
    onPress: () => navigation.navigate("Permissions"),
  };

  return permissionNames ? (
    <NavigationRow
      {...rowProps}
      icon="alert-outline"
      iconColor="wake"
      hint={t("settings.missingPermissions", { permissionNames })}
    />
  ) : (
    <NavigationRow {...rowProps} icon="check-circle-outline" />
  );
}
