import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../hooks/routes";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { DockIllustration } from "../../../ui/DockIllustration";
import { Column } from "../../../ui/layout";
import { ListSection, SectionHeader } from "../../../ui/ListSection";
import { NavigationRow } from "../../../ui/rows";
import { StackScreen } from "../../../ui/StackScreen";
import { APP_VERSION } from "../appVersion";
import { StatementRow } from "../components/StatementRow";

const PROMISES = [
  { name: "subscription", icon: "infinity" },
  { name: "ads", icon: "advertisements-off" },
  { name: "data", icon: "eye-off-outline" },
] as const;

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("settings.about.title")} onBack={navigation.goBack}>
      <Column align="center" gap="xs">
        <DockIllustration tone="wake" size={160} />
        <AppText variant="screenTitle">{t("settings.about.appName")}</AppText>
        <AppText variant="secondary">
          {t("settings.about.version", { version: APP_VERSION })}
        </AppText>
      </Column>
      <Column gap="sm">
        <SectionHeader title={t("settings.about.promiseHeader")} />
        <Card gap="base">
          {PROMISES.map(({ name, icon }) => (
            <StatementRow
              key={name}
              icon={icon}
              title={t(`settings.about.promises.${name}.title`)}
              text={t(`settings.about.promises.${name}.text`)}
            />
          ))}
        </Card>
      </Column>
      <ListSection>
        <NavigationRow
          icon="shield-lock-outline"
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <NavigationRow
          icon="file-document-outline"
          title={t("settings.licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </ListSection>
    </StackScreen>
  );
}
