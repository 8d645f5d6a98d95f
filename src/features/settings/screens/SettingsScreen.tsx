import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { docksAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import { formatList } from "../../../core/i18n/formatList";
import type { ScreenProps } from "../../../hooks/routes";
import { DOCK_ICON } from "../../../ui/Icon";
import { ListSection } from "../../../ui/ListSection";
import { NavigationRow } from "../../../ui/rows";
import { StackScreen } from "../../../ui/StackScreen";
import { AppearanceCard } from "../components/AppearanceCard";
import { DefaultGroupRow } from "../components/DefaultGroupRow";
import { EditLockCard } from "../components/EditLockCard";
import { PassAllowanceCard } from "../components/PassAllowanceCard";
import { PERMISSION_ITEMS } from "../permissionItems";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const dockCount = useAtomValue(docksAtom).length;
  const permissions = useAtomValue(permissionsAtom);
  const missingPermissionNames = formatList(
    PERMISSION_ITEMS.filter(({ name }) => permissions[name] !== "granted").map(
      ({ name }) => t(`permissions.${name}.title`),
    ),
  );

  return (
    <StackScreen title={t("common.settings")} onBack={navigation.goBack}>
      <StorageBanner />
      <ListSection>
        <NavigationRow
          icon={DOCK_ICON}
          title={t("settings.docks.title")}
          hint={
            dockCount > 0
              ? t("settings.docks.count", { dockCount })
              : t("settings.docks.empty")
          }
          onPress={() => navigation.navigate("Docks")}
        />
        <DefaultGroupRow />
        <NavigationRow
          icon="music-note-outline"
          title={t("settings.sounds.title")}
          hint={t("settings.sounds.hint")}
          onPress={() => navigation.navigate("SoundLibrary")}
        />
        <NavigationRow
          icon={
            missingPermissionNames ? "alert-outline" : "check-circle-outline"
          }
          iconColor={missingPermissionNames ? "wake" : undefined}
          title={t("permissions.title")}
          hint={
            missingPermissionNames
              ? t("settings.permissions.missing", {
                  permissionNames: missingPermissionNames,
                })
              : t("settings.permissions.granted")
          }
          onPress={() => navigation.navigate("Permissions")}
        />
      </ListSection>
      <PassAllowanceCard />
      <EditLockCard />
      <AppearanceCard />
      <ListSection>
        <NavigationRow
          icon="help-circle-outline"
          title={t("help.title")}
          onPress={() => navigation.navigate("Help")}
        />
        <NavigationRow
          icon="information-outline"
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </ListSection>
    </StackScreen>
  );
}
