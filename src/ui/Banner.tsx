import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";
import { toneColors } from "./theme/colors";
import { radius, spacing } from "./theme/spacing";
import { useAppTheme } from "./theme/theme";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const SEVERITIES = {
  info: { ...toneColors.primary, icon: "information-outline" },
  success: { ...toneColors.success, icon: "check-circle" },
  warning: { ...toneColors.wake, icon: "alert-outline" },
  error: { ...toneColors.error, icon: "alert-circle-outline" },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  actions?: Pick<ButtonAction, "label" | "onPress">[];
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  severity = "warning",
  icon,
  actions = [],
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, background, icon: defaultIcon } = SEVERITIES[severity];
  const hasActions = actions.length > 0;
  useAnnouncement(
    severity === "error" || severity === "success" ? message : undefined,
  );

  return (
    <Row
      align="flex-start"
      gap="md"
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        hasActions && styles.bannerWithActions,
      ]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <Column fill>
        <Column accessible role="alert" gap="xs">
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant={title ? "secondary" : "body"} color="onSurface">
            {message}
          </AppText>
        </Column>
        {hasActions && (
          <Row wrap gap="none" style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                aria-label={label}
                onPress={onPress}
                style={styles.action}
              >
                <AppText variant="bodyStrong" color={foreground}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
      {onDismiss && (
        <Column style={styles.dismiss}>
          <IconButton
            icon="close"
            variant="muted"
            accessibilityLabel={t("common.dismiss")}
            onPress={onDismiss}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, padding: spacing.base },
  bannerWithActions: { paddingBottom: spacing.xs },
  // The negative margins align the content of 44-point targets with the text.
  actions: { marginLeft: -spacing.md },
  dismiss: { margin: -spacing.md },
  action: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
