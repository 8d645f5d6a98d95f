import { useTranslation } from "react-i18next";
import { type ListRenderItemInfo, StyleSheet } from "react-native";

import type { ScreenProps } from "../../../hooks/routes";
import { AppText } from "../../../ui/AppText";
import { ScreenList } from "../../../ui/ScreenList";
import { StackScreen } from "../../../ui/StackScreen";
import { spacing } from "../../../ui/theme/spacing";
import { DisclosureCard } from "../components/DisclosureCard";
// Metro inlines named imports, so this file loads when the screen first renders.
import { components, paragraphs } from "../licenses.json";

function renderLicense({
  item: { name, version, license, paragraphIndexes },
}: ListRenderItemInfo<(typeof components)[number]>) {
  return (
    <DisclosureCard
      title={name}
      subtitle={version ? `${version} · ${license}` : license}
    >
      <AppText selectable variant="secondary">
        {paragraphIndexes.map((index) => paragraphs[index]).join("\n\n")}
      </AppText>
    </DisclosureCard>
  );
}

export function LicensesScreen({ navigation }: ScreenProps<"Licenses">) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t("settings.licenses.title")}
      scrollable={false}
      onBack={navigation.goBack}
    >
      <ScreenList
        gap="sm"
        data={components}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={renderLicense}
        ListHeaderComponent={
          <AppText centered variant="secondary" style={styles.summary}>
            {t("settings.licenses.summary")}
          </AppText>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
