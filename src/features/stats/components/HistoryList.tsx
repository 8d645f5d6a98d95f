import { type Atom, useAtomValue } from "jotai";
import type { ComponentType, ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Divider } from "../../../ui/Divider";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";

interface HistoryListProps<Item> {
  recordsAtom: Atom<Item[]>;
  RecordRow: ComponentType<{ record: Item }>;
  emptyState: ReactNode;
}

function RowSeparator() {
  return <Divider inset={spacing.base} />;
}

export function HistoryList<Item extends { id: string }>({
  recordsAtom,
  RecordRow,
  emptyState,
}: HistoryListProps<Item>) {
  const { colors } = useAppTheme();
  const records = useAtomValue(recordsAtom);

  return records.length === 0 ? (
    emptyState
  ) : (
    <FlatList
      data={records}
      renderItem={({ item }) => <RecordRow record={item} />}
      ItemSeparatorComponent={RowSeparator}
      style={styles.card}
      contentContainerStyle={[styles.card, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
});
