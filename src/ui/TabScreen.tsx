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
  /** A line below the title, which scrolls with the content. */
  subtitle?: string;
  /** Icon buttons, placed before the settings button. */
  actions?: ReactNode;
  onOpenSettings: () => void;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  onOpenSettings,
  children,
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
  return (
    <Screen hasTabBar header={header} {...screenProps}>
      {subtitle ? (
        <AppText color="onSurfaceVariant" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.base + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  subtitle: { flexShrink: 0, paddingHorizontal: spacing.xs },
});
