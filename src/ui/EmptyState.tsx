import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Headline } from "./Headline";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Column } from "./layout";
import type { Tone } from "./theme/colors";
import { spacing } from "./theme/spacing";

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** Drawn in a circle when there is no `illustration`. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

/** Fits inside a Card, or on a screen that is `centered`. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <Column gap="base" style={styles.container}>
      <Column align="center" gap="base">
        {illustration ??
          (icon && <IconCircle icon={icon} tone={tone} size={80} />)}
        <Headline title={title} message={message} />
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
