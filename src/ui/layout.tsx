import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacing, type SpacingName } from "./theme/spacing";

interface FlexProps extends ViewProps {
  gap?: SpacingName | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of the parent, and in a row an equal share of it. */
  fill?: boolean;
  /** Takes the free space, but never less than its content needs. */
  grow?: boolean;
  shrink?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = "none",
  align,
  justify,
  fill,
  grow,
  shrink,
  wrap,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { alignItems: align, justifyContent: justify },
        gap !== "none" && { gap: spacing[gap] },
        fill && styles.fill,
        grow && styles.grow,
        shrink && styles.shrink,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  style,
  ...flexProps
}: FlexProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, style]}
      {...flexProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: "wrap" },
});
