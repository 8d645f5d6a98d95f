import { type Atom, useAtomValue } from "jotai";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "../../../ui/Divider";
import { ScreenList } from "../../../ui/ScreenList";
import { radius, spacing } from "../../../ui/theme/spacing";
import { useAppTheme } from "../../../ui/theme/theme";

interface HistoryListProps<Item> {
  recordsAtom: Atom<Item[]>;
  RecordRow: ComponentType<{ record: Item }>;
  emptyState: ReactNode;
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
    <ScreenList
      data={records}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === records.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider inset={spacing.base} />}
          <RecordRow record={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
