import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../atoms/stateAtoms";
import { needsPairing } from "../core/docks/needsPairing";
import { DOCK_ICON } from "../ui/Icon";
import { SwitchRow } from "../ui/rows";

/** A switch that is off and disabled, with the pairing hint, while no dock is paired. */
export function DockSwitchRow(rowProps: ComponentProps<typeof SwitchRow>) {
  const { t } = useTranslation();
  const isUnpaired = needsPairing(useAtomValue(storedStateAtom));
  const unpairedProps = {
    value: false,
    disabled: true,
    hint: t("common.pairingHint"),
  };
  return (
    <SwitchRow
      icon={DOCK_ICON}
      {...rowProps}
      {...(isUnpaired ? unpairedProps : {})}
    />
  );
}
