import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { type Tone, toneColors } from "./theme/colors";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { MAX_TITLE_SCALE } from "./theme/typography";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "wake" }: BadgeProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      shrink
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant="caption"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
