import { useAtomValue } from "jotai";

import { blockGroupsAtom } from "../atoms/stateAtoms";
import { formatSelection } from "../core/i18n/formatSelection";
import type { BlockGroup } from "../models/BlockGroup";
import { OptionPicker } from "../ui/OptionPicker";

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
  groupId,
  noGroupLabel,
  getDisabledReason,
  ...pickerProps
}: GroupPickerProps) {
  const groupOptions = useAtomValue(blockGroupsAtom).map((group) => {
    const disabledReason = getDisabledReason?.(group);
    return {
      value: group.id,
      label: group.name,
      hint: disabledReason ?? formatSelection(group.selection),
      disabled: disabledReason !== undefined,
    };
  });
  return (
    <OptionPicker<string | null>
      {...pickerProps}
      icon="shield-outline"
      options={
        noGroupLabel
          ? [{ value: null, label: noGroupLabel }, ...groupOptions]
          : groupOptions
      }
      value={groupId}
    />
  );
}
