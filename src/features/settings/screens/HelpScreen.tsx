import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../hooks/routes";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { DOCK_ICON } from "../../../ui/Icon";
import { StackScreen } from "../../../ui/StackScreen";
import { DisclosureCard } from "../components/DisclosureCard";

const TOPICS = [
  { name: "tags", icon: DOCK_ICON },
  { name: "sharing", icon: "account-multiple-outline" },
  { name: "lostDock", icon: "map-marker-question-outline" },
  { name: "systemStop", icon: "alarm" },
  { name: "limits", icon: "shield-alert-outline" },
] as const;

export function HelpScreen({ navigation, route }: ScreenProps<"Help">) {
  const { t } = useTranslation();
  const requestedName = route.params?.topic;
  const orderedTopics = [
    ...TOPICS.filter(({ name }) => name === requestedName),
    ...TOPICS.filter(({ name }) => name !== requestedName),
  ];

  return (
    <StackScreen title={t("help.title")} onBack={navigation.goBack}>
      {orderedTopics.map(({ name, icon }) => (
        <DisclosureCard
          key={name}
          icon={icon}
          title={t(`help.topics.${name}.title`)}
          isInitiallyExpanded={name === requestedName}
        >
          {t(`help.topics.${name}.paragraphs`, { returnObjects: true }).map(
            (paragraph) => (
              <AppText key={paragraph} color="onSurfaceVariant">
                {paragraph}
              </AppText>
            ),
          )}
          {name === "lostDock" && (
            <Button
              size="small"
              variant="tonal"
              label={t("help.openDocks")}
              onPress={() =>
                navigation.navigate("Docks", undefined, { pop: true })
              }
            />
          )}
        </DisclosureCard>
      ))}
    </StackScreen>
  );
}
