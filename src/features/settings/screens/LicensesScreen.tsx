import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "../../../hooks/routes";
import { AppText } from "../../../ui/AppText";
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
  // Moves the screen's bottom padding inside, so that cards scroll to the edge.
  const bottomPadding = useSafeAreaInsets().bottom + spacing.md;
  return (
    <StackScreen
      title={t("settings.licenses.title")}
      scrollable={false}
      onBack={navigation.goBack}
    >
      <FlatList
        data={components}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={renderLicense}
        ListHeaderComponent={
          <AppText centered variant="secondary" style={styles.summary}>
            {t("settings.licenses.summary")}
          </AppText>
        }
        style={{ marginBottom: -bottomPadding }}
        contentContainerStyle={[styles.list, { paddingBottom: bottomPadding }]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
