import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import type { ScreenProps } from "../../../hooks/routes";
import { DOCK_ICON } from "../../../ui/Icon";
import { Column } from "../../../ui/layout";
import { ListSection } from "../../../ui/ListSection";
import { NavigationRow } from "../../../ui/rows";
import { StackScreen } from "../../../ui/StackScreen";
import { AppearanceRow } from "../components/AppearanceRow";
import { DefaultGroupRow } from "../components/DefaultGroupRow";
import { EditLockRow } from "../components/EditLockRow";
import { PassAllowanceSection } from "../components/PassAllowanceSection";
import { PermissionsRow } from "../components/PermissionsRow";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const dockCount = useAtomValue(docksAtom).length;

  return (
    <StackScreen title={t("common.settings")} onBack={navigation.goBack}>
      <StorageBanner />
      <Column gap="base">
        <ListSection>
          <NavigationRow
            icon={DOCK_ICON}
            title={t("docks.title")}
            value={t("settings.dockCount", { count: dockCount })}
            onPress={() => navigation.navigate("Docks")}
          />
          <DefaultGroupRow />
          <EditLockRow />
        </ListSection>
        <PassAllowanceSection />
        <ListSection>
          <NavigationRow
            icon="music-note-outline"
            title={t("sounds.title")}
            onPress={() => navigation.navigate("SoundLibrary")}
          />
          <AppearanceRow />
          <PermissionsRow />
        </ListSection>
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
      </Column>
    </StackScreen>
  );
}
