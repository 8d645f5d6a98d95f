import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import type { ColorName } from "./theme/colors";
import type { TextVariant } from "./theme/typography";

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: TextVariant;
}

/** A small icon and a line of text in one color. */
export function IconLabel({
  icon,
  label,
  color = "onSurfaceVariant",
  variant = "secondary",
}: IconLabelProps) {
  return (
    <Row shrink>
      <Icon name={icon} size={18} color={color} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Row>
  );
}
