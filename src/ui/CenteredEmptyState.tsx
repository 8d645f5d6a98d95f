import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "./EmptyState";
import { Column } from "./layout";
import { spacing } from "./theme/spacing";

export function CenteredEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <Column grow justify="center" style={styles.container}>
      <EmptyState {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl },
});
