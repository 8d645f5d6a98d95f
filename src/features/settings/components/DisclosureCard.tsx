import { type ReactNode, useState } from "react";

import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Icon, type IconName } from "../../../ui/Icon";
import { IconCircle } from "../../../ui/IconCircle";
import { Column, Row } from "../../../ui/layout";

interface DisclosureCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isInitiallyExpanded?: boolean;
  /** Rendered only while the card is expanded. */
  children: ReactNode;
}

export function DisclosureCard({
  title,
  subtitle,
  icon,
  isInitiallyExpanded = false,
  children,
}: DisclosureCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card
      aria-label={title}
      aria-expanded={isExpanded}
      accessibilityHint={subtitle}
      onPress={() => setIsExpanded(!isExpanded)}
      footer={isExpanded && <Column gap="md">{children}</Column>}
    >
      <Row gap="md">
        {icon && <IconCircle icon={icon} />}
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </Column>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </Row>
    </Card>
  );
}
