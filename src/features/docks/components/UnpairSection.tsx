import { useState } from "react";
import { useTranslation } from "react-i18next";

import { unpairDock } from "../../../core/commands/dockCommands";
import { useCommand } from "../../../hooks/useCommand";
import type { Dock } from "../../../models/Dock";
import type { DockDependent, Refusal } from "../../../models/Refusal";
import { ListSection } from "../../../ui/ListSection";
import { ActionRow } from "../../../ui/rows";
import { DependentsDialog } from "./DependentsDialog";

interface UnpairSectionProps {
  dock: Dock;
  onUnpaired: () => void;
}

export function UnpairSection({ dock, onUnpaired }: UnpairSectionProps) {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const [dependents, setDependents] = useState<DockDependent[]>();

  function handleRefusal(refusal: Refusal) {
    if (refusal.code !== "dockInUse") {
      return false;
    }
    setDependents(refusal.dependents);
    return true;
  }

  async function startUnpairing() {
    if (await runCommand(unpairDock(dock.id), { handleRefusal })) {
      onUnpaired();
    }
  }

  return (
    <>
      <ListSection footer={t("docks.details.unpairFooter")}>
        <ActionRow
          destructive
          icon="link-variant-off"
          title={t("docks.details.unpair")}
          onPress={startUnpairing}
        />
      </ListSection>
      {dependents && (
        <DependentsDialog
          dockName={dock.name}
          dependents={dependents}
          onClose={() => setDependents(undefined)}
        />
      )}
      {commandDialog}
    </>
  );
}
