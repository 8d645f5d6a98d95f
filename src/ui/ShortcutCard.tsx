import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Column, Row } from "./layout";
import type { Tone } from "./theme/colors";
import { spacing } from "./theme/spacing";

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  tone?: Tone;
}

export function ShortcutCard({
  icon,
  title,
  subtitle,
  onPress,
  tone,
}: ShortcutCardProps) {
  return (
    <Card padded={false} onPress={onPress} aria-label={`${title}, ${subtitle}`}>
      <Row gap="md" style={styles.content}>
        <IconCircle icon={icon} tone={tone} />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingVertical: spacing.md },
});
