import { AppText } from "../../../ui/AppText";
import type { IconName } from "../../../ui/Icon";
import { IconCircle } from "../../../ui/IconCircle";
import { Column, Row } from "../../../ui/layout";

interface StatementRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export function StatementRow({ icon, title, text }: StatementRowProps) {
  return (
    <Row accessible gap="base" align="flex-start">
      <IconCircle icon={icon} />
      <Column fill gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </Column>
    </Row>
  );
}
