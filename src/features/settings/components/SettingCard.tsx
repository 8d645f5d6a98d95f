import type { ReactNode } from "react";

import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Icon, type IconName } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";

interface SettingCardProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The control, and any note below it. */
  children: ReactNode;
}

export function SettingCard({
  icon,
  title,
  description,
  children,
}: SettingCardProps) {
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <Icon name={icon} />
        <Column fill>
          <AppText role="heading">{title}</AppText>
          {description ? (
            <AppText variant="secondary">{description}</AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
