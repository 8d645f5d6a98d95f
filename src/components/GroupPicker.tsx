import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { blockGroupsAtom } from "../atoms/stateAtoms";
import { formatSelection } from "../core/i18n/formatSelection";
import type { BlockGroup } from "../models/BlockGroup";
import { findById } from "../models/StoredState";
import { Dialog } from "../ui/Dialog";
import { ListSection } from "../ui/ListSection";
import { ChoiceRow, NavigationRow } from "../ui/rows";

interface GroupPickerProps {
  title: string;
  groupId: string | null;
  onChange: (groupId: string | null) => void;
  /** Offers null as a choice, under this label. */
  noGroupLabel?: string;
  /** A group for which this returns a reason cannot be chosen. */
  getDisabledReason?: (group: BlockGroup) => string | undefined;
  hint?: string;
  disabled?: boolean;
}

/** A list row that shows the chosen group and opens a dialog to change it. */
export function GroupPicker({
  title,
  groupId,
  onChange,
  noGroupLabel,
  getDisabledReason,
  ...rowProps
}: GroupPickerProps) {
  const { t } = useTranslation();
  const groups = useAtomValue(blockGroupsAtom);
  const [isOpen, setIsOpen] = useState(false);

  function selectGroup(selectedGroupId: string | null) {
    setIsOpen(false);
    onChange(selectedGroupId);
  }

  return (
    <>
      <NavigationRow
        {...rowProps}
        icon="shield-outline"
        title={title}
        value={findById(groups, groupId)?.name ?? noGroupLabel}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={title}
        onDismiss={() => setIsOpen(false)}
        actions={[
          {
            label: t("common.cancel"),
            variant: "text",
            onPress: () => setIsOpen(false),
          },
        ]}
      >
        <ListSection>
          {noGroupLabel ? (
            <ChoiceRow
              title={noGroupLabel}
              checked={groupId === null}
              onPress={() => selectGroup(null)}
            />
          ) : null}
          {groups.map((group) => {
            const disabledReason = getDisabledReason?.(group);
            return (
              <ChoiceRow
                key={group.id}
                title={group.name}
                hint={disabledReason ?? formatSelection(group.selection)}
                disabled={disabledReason !== undefined}
                checked={group.id === groupId}
                onPress={() => selectGroup(group.id)}
              />
            );
          })}
        </ListSection>
      </Dialog>
    </>
  );
}
