import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { Screen, type ScreenContentProps } from "./Screen";
import { spacing } from "./theme/spacing";

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** Icon buttons, placed before the settings button. */
  actions?: ReactNode;
  onOpenSettings: () => void;
}

export function TabScreen({
  title,
  actions,
  onOpenSettings,
  ...screenProps
}: TabScreenProps) {
  const { t } = useTranslation();
  const header = (
    <Row style={styles.header}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      {actions}
      <IconButton
        icon="cog-outline"
        accessibilityLabel={t("common.settings")}
        onPress={onOpenSettings}
      />
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.base + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
