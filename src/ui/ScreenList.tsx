import { FlatList, type FlatListProps, StyleSheet } from "react-native";

import { spacing, type SpacingName } from "./theme/spacing";
import { useBottomPadding } from "./useBottomPadding";

interface ScreenListProps<Item> extends Omit<
  FlatListProps<Item>,
  "style" | "contentContainerStyle"
> {
  gap?: SpacingName;
}

/** The virtualized list of a screen that is not `scrollable`. It reaches the edges. */
export function ScreenList<Item>({ gap, ...listProps }: ScreenListProps<Item>) {
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      {...listProps}
      style={styles.list}
      contentContainerStyle={[
        styles.content,
        { gap: gap && spacing[gap], paddingBottom },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Moves the screen's side margins inside, so that the scroll indicator is at the edge.
  list: { marginHorizontal: -spacing.base },
  content: { flexGrow: 1, paddingHorizontal: spacing.base },
});
