import { useAtomValue } from "jotai";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { DockSwitchRow } from "../../../components/DockSwitchRow";
import { PairDockRow } from "../../../components/PairDockRow";
import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { ListSection } from "../../../ui/ListSection";
import { TextInputRow } from "../../../ui/TextInputRow";
import type { GroupFormValues } from "../groupForm";
import { SelectionRow } from "./SelectionRow";

export function GroupDetailsSection({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const hasDock = useAtomValue(docksAtom).length > 0;
  const { control } = useFormContext<GroupFormValues>();
  const { field: nameField, fieldState: nameState } = useController({
    control,
    name: "name",
  });
  const { field: dockField } = useController({
    control,
    name: "requireDockToUnlock",
  });

  return (
    <ListSection>
      <TextInputRow
        ref={nameField.ref}
        icon="label-outline"
        label={t("blocks.editor.name")}
        placeholder={t("blocks.editor.namePlaceholder")}
        value={nameField.value}
        error={formatFieldError(nameState.error)}
        disabled={disabled}
        onChangeText={nameField.onChange}
      />
      <SelectionRow disabled={disabled} />
      <DockSwitchRow
        title={t("blocks.editor.requireDock")}
        value={dockField.value}
        disabled={disabled}
        onValueChange={dockField.onChange}
      />
      {!hasDock && !disabled && <PairDockRow />}
    </ListSection>
  );
}
