import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { DockSwitchRow } from "../../../components/DockSwitchRow";
import { PairDockRow } from "../../../components/PairDockRow";
import { findSleepBlockPrecondition } from "../../../core/alarms/alarmDraft";
import { needsPairing } from "../../../core/docks/needsPairing";
import { useAcceptedDocksLabel } from "../../../hooks/useAcceptedDocksLabel";
import { findById } from "../../../models/recordLists";
import { ListSection } from "../../../ui/ListSection";
import { NavigationRow } from "../../../ui/rows";
import type { DraftProps } from "../hooks/useAlarmForm";
import { AcceptedDocksDialog } from "./AcceptedDocksDialog";

interface DockSectionProps extends DraftProps {
  disabled: boolean;
  onOpenSleepBlock: () => void;
}

export function DockSection({
  draft,
  onChange,
  disabled,
  onOpenSleepBlock,
}: DockSectionProps) {
  const { t } = useTranslation();
  const state = useAtomValue(storedStateAtom);
  const acceptedDocksLabel = useAcceptedDocksLabel(draft.acceptedDockIds);
  const [isChoosingDocks, setIsChoosingDocks] = useState(false);
  const precondition = findSleepBlockPrecondition(state, draft);
  const sleepBlockValue =
    findById(state.blockGroups, draft.sleepBlock?.groupId ?? null)?.name ??
    t("alarms.sleepBlock.off");

  return (
    <>
      <ListSection header={t("alarms.editor.gettingUp")}>
        <DockSwitchRow
          title={t("alarms.editor.requireDock")}
          value={draft.requireDock}
          disabled={disabled}
          onValueChange={(requireDock) => onChange({ requireDock })}
        />
        {needsPairing(state) && <PairDockRow />}
        {draft.requireDock && (
          <NavigationRow
            icon="map-marker-outline"
            title={t("alarms.acceptedDocks.title")}
            value={acceptedDocksLabel}
            disabled={disabled}
            onPress={() => setIsChoosingDocks(true)}
          />
        )}
        <NavigationRow
          icon="shield-moon-outline"
          title={t("alarms.sleepBlock.title")}
          value={precondition ? undefined : sleepBlockValue}
          hint={
            precondition
              ? t(`alarms.sleepBlock.unavailable.${precondition}`)
              : undefined
          }
          disabled={disabled || precondition !== null}
          onPress={onOpenSleepBlock}
        />
      </ListSection>
      {isChoosingDocks && (
        <AcceptedDocksDialog
          acceptedDockIds={draft.acceptedDockIds}
          onConfirm={(acceptedDockIds) => {
            setIsChoosingDocks(false);
            onChange({ acceptedDockIds });
          }}
          onCancel={() => setIsChoosingDocks(false)}
        />
      )}
    </>
  );
}
