import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../hooks/routes";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { DOCK_ICON } from "../../../ui/Icon";
import { IconCircle } from "../../../ui/IconCircle";
import { StackScreen } from "../../../ui/StackScreen";
import { StatementRow } from "../components/StatementRow";

const TOPICS = [
  { name: "storage", icon: "cellphone" },
  { name: "apps", icon: "eye-off-outline" },
  { name: "docks", icon: DOCK_ICON },
  { name: "deletion", icon: "trash-can-outline" },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("settings.privacy.title")} onBack={navigation.goBack}>
      <Card variant="block" gap="sm">
        <IconCircle icon="shield-lock" tone="filled" size={56} />
        <AppText role="heading" variant="headline">
          {t("settings.privacy.headline")}
        </AppText>
        <AppText color="onSurfaceVariant">
          {t("settings.privacy.summary")}
        </AppText>
      </Card>
      <Card gap="lg">
        {TOPICS.map(({ name, icon }) => (
          <StatementRow
            key={name}
            icon={icon}
            title={t(`settings.privacy.topics.${name}.title`)}
            text={t(`settings.privacy.topics.${name}.text`)}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
