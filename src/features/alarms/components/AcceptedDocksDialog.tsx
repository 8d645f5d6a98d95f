import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { docksAtom } from "../../../atoms/stateAtoms";
import { Dialog } from "../../../ui/Dialog";
import { ListSection } from "../../../ui/ListSection";
import { ChoiceRow } from "../../../ui/rows";

interface AcceptedDocksDialogProps {
  acceptedDockIds: string[];
  onConfirm: (acceptedDockIds: string[]) => void;
  onCancel: () => void;
}

/** An empty list is stored as "any dock", so that takes an explicit choice here. */
export function AcceptedDocksDialog({
  acceptedDockIds,
  onConfirm,
  onCancel,
}: AcceptedDocksDialogProps) {
  const { t } = useTranslation();
  const docks = useAtomValue(docksAtom);
  const [dockIds, setDockIds] = useState(acceptedDockIds);
  const [acceptsAny, setAcceptsAny] = useState(acceptedDockIds.length === 0);
  const isEmpty = !acceptsAny && dockIds.length === 0;

  function selectAnyDock() {
    setAcceptsAny(true);
    setDockIds([]);
  }

  function toggleDock(dockId: string) {
    setAcceptsAny(false);
    setDockIds((previousIds) =>
      previousIds.includes(dockId)
        ? previousIds.filter((id) => id !== dockId)
        : [...previousIds, dockId],
    );
  }

  return (
    <Dialog
      visible
      title={t("alarms.acceptedDocks.title")}
      message={t("alarms.acceptedDocks.message")}
      onDismiss={onCancel}
      actions={[
        {
          label: t("common.done"),
          disabled: isEmpty,
          onPress: () => onConfirm(dockIds),
        },
        { label: t("common.cancel"), onPress: onCancel },
      ]}
    >
      <ListSection
        inDialog
        error={isEmpty ? t("alarms.acceptedDocks.required") : undefined}
      >
        <ChoiceRow
          role="checkbox"
          title={t("alarms.acceptedDocks.any")}
          checked={acceptsAny}
          onPress={selectAnyDock}
        />
        {docks.map((dock) => (
          <ChoiceRow
            key={dock.id}
            role="checkbox"
            title={dock.name}
            checked={dockIds.includes(dock.id)}
            onPress={() => toggleDock(dock.id)}
          />
        ))}
      </ListSection>
    </Dialog>
  );
}
