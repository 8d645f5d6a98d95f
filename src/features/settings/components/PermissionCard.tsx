import { useTranslation } from "react-i18next";

import { AppText } from "../../../ui/AppText";
import { Badge } from "../../../ui/Badge";
import { Button, type ButtonAction } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Icon, type IconName } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";

const STATUS_TONES = {
  granted: "success",
  denied: "error",
  notDetermined: "wake",
  off: "neutral",
  supported: "success",
  unsupported: "wake",
} as const;

interface PermissionCardProps {
  icon: IconName;
  title: string;
  reason: string;
  status: keyof typeof STATUS_TONES;
  fixAction?: ButtonAction;
}

export function PermissionCard({
  icon,
  title,
  reason,
  status,
  fixAction,
}: PermissionCardProps) {
  const { t } = useTranslation();
  const statusLabel = t(`permissions.statuses.${status}`);
  return (
    <Card gap="md">
      <Column
        accessible
        aria-label={`${title}, ${statusLabel}`}
        accessibilityHint={reason}
        gap="sm"
      >
        <Row wrap justify="space-between">
          <Row shrink gap="md">
            <Icon name={icon} />
            <AppText variant="bodyStrong">{title}</AppText>
          </Row>
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
        </Row>
        <AppText variant="secondary">{reason}</AppText>
      </Column>
      {fixAction && (
        <Button
          {...fixAction}
          size="small"
          variant={status === "off" ? "tonal" : "primary"}
          accessibilityLabel={t("permissions.fixLabel", {
            action: fixAction.label,
            permissionName: title,
          })}
        />
      )}
    </Card>
  );
}
