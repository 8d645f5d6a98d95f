import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorText } from "../../../ui/ErrorText";
import { NavigationRow } from "../../../ui/rows";
import { CARD_PADDING, spacing } from "../../../ui/theme/spacing";
import { useSelectionField } from "../hooks/useSelectionField";

export function SelectionRow({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const { selection, error, openPicker } = useSelectionField();

  return (
    <>
      <NavigationRow
        icon="apps"
        iconColor={error ? "error" : undefined}
        title={t("blocks.editor.selection")}
        value={
          selection
            ? t("blocks.editor.selectionCount", {
                count:
                  selection.applicationCount +
                  selection.categoryCount +
                  selection.webDomainCount,
              })
            : t("blocks.editor.selectionPrompt")
        }
        disabled={disabled}
        onPress={openPicker}
      />
      <ErrorText message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
});
