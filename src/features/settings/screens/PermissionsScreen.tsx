import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import type { ScreenProps } from "../../../hooks/routes";
import { useDependencies } from "../../../hooks/useDependencies";
import { usePermissionFix } from "../../../hooks/usePermissionFix";
import { AppText } from "../../../ui/AppText";
import { DOCK_ICON } from "../../../ui/Icon";
import { StackScreen } from "../../../ui/StackScreen";
import { CARD_PADDING } from "../../../ui/theme/spacing";
import { PermissionCard } from "../components/PermissionCard";
import { PERMISSION_ITEMS } from "../permissionItems";

export function PermissionsScreen({ navigation }: ScreenProps<"Permissions">) {
  const { t } = useTranslation();
  const { appLifecycle } = useDependencies();
  const createFixAction = usePermissionFix();
  const permissions = useAtomValue(permissionsAtom);
  const { criticalAlertsGranted, dockReadingSupported } = permissions;

  // iOS lists critical alerts only once notifications are allowed.
  const canFixCriticalAlerts =
    permissions.notifications === "granted" && !criticalAlertsGranted;
  const openSettingsAction = {
    label: t("common.openSettings"),
    onPress: () => appLifecycle.openSystemSettings(),
  };

  return (
    <StackScreen title={t("permissions.title")} onBack={navigation.goBack}>
      {PERMISSION_ITEMS.map(({ name, icon }) => (
        <PermissionCard
          key={name}
          icon={icon}
          title={t(`permissions.${name}.title`)}
          reason={t(`permissions.${name}.reason`)}
          status={permissions[name]}
          fixAction={
            permissions[name] === "granted" ? undefined : createFixAction(name)
          }
        />
      ))}
      <PermissionCard
        icon={DOCK_ICON}
        title={t("permissions.dockReading.title")}
        reason={
          dockReadingSupported
            ? t("permissions.dockReading.reason")
            : t("permissions.dockReading.unsupportedReason")
        }
        status={dockReadingSupported ? "supported" : "unsupported"}
      />
      <PermissionCard
        icon="bell-alert-outline"
        title={t("permissions.criticalAlerts.title")}
        reason={t("permissions.criticalAlerts.reason")}
        status={criticalAlertsGranted ? "granted" : "off"}
        fixAction={canFixCriticalAlerts ? openSettingsAction : undefined}
      />
      <AppText variant="secondary" style={styles.note}>
        {t("permissions.summary")}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: CARD_PADDING },
});
