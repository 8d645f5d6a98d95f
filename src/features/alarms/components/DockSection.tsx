import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import {
  findSleepBlockPrecondition,
  needsPairing,
} from "../../../core/alarms/alarmDraft";
import { findById } from "../../../models/StoredState";
import { DOCK_ICON } from "../../../ui/Icon";
import { ListSection } from "../../../ui/ListSection";
import { ActionRow, NavigationRow, SwitchRow } from "../../../ui/rows";
import { useAcceptedDocksLabel } from "../hooks/useAcceptedDocksLabel";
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
  const navigation = useNavigation();
  const state = useAtomValue(storedStateAtom);
  const acceptedDocksLabel = useAcceptedDocksLabel(draft.acceptedDockIds);
  const [isChoosingDocks, setIsChoosingDocks] = useState(false);
  const isUnpaired = needsPairing(state);
  const precondition = findSleepBlockPrecondition(state, draft);
  const sleepGroup = findById(
    state.blockGroups,
    draft.sleepBlock?.groupId ?? null,
  );

  return (
    <>
      <ListSection header={t("alarms.editor.gettingUp")}>
        <SwitchRow
          icon={DOCK_ICON}
          title={t("alarms.editor.requireDock")}
          hint={isUnpaired ? t("alarms.editor.pairingHint") : undefined}
          value={draft.requireDock}
          disabled={disabled || isUnpaired}
          onValueChange={(requireDock) => onChange({ requireDock })}
        />
        {isUnpaired && (
          <ActionRow
            icon="plus"
            title={t("alarms.editor.pairDock")}
            onPress={() =>
              navigation.navigate("Docks", { startsPairing: true })
            }
          />
        )}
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
          value={sleepGroup?.name ?? t("alarms.sleepBlock.off")}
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
