import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "../../../ui/layout";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";

interface PageDotsProps {
  stepIndex: number;
  stepCount: number;
}

export function PageDots({ stepIndex, stepCount }: PageDotsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t("onboarding.progress", {
        stepNumber: stepIndex + 1,
        stepCount,
      })}
      justify="center"
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex
              ? { width: spacing.lg, backgroundColor: colors.primary }
              : { width: spacing.sm, backgroundColor: colors.outlineVariant },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  dot: { height: spacing.sm, borderRadius: radius.pill },
});
