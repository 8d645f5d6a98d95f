import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { isBlockLockActive } from "../../../core/blocks/locks";
import { setPassAllowance } from "../../../core/commands/settingsCommands";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { countRemainingPasses } from "../../../core/passes/passes";
import { getMonthInterval } from "../../../core/time/localMonth";
import { useAsyncDialog } from "../../../hooks/useAsyncDialog";
import { useCommand } from "../../../hooks/useCommand";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_PASS_ALLOWANCE } from "../../../models/Settings";
import { ListSection } from "../../../ui/ListSection";
import { OptionPicker } from "../../../ui/OptionPicker";

export function PassAllowanceSection() {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { runCommand, commandDialog } = useCommand();
  const { showDialog, dialog } = useAsyncDialog();
  const state = useAtomValue(storedStateAtom);
  const now = useCurrentInstant(millisecondsInMinute);
  const { passAllowance } = state.settings;
  const isLocked = isBlockLockActive(state, now);

  const options = Array.from(
    { length: MAX_PASS_ALLOWANCE + 1 },
    (_, count) => ({
      value: count,
      label: t("settings.passAllowance.option", { count }),
      disabled: isLocked && count > passAllowance,
    }),
  );
  const footer =
    passAllowance === 0
      ? t("settings.passAllowance.none")
      : t("settings.passAllowance.remaining", {
          remainingCount: countRemainingPasses(state, now),
          passAllowance,
          renewalDate: formatMonthDay(getMonthInterval(now).endMs),
        });

  function confirmDecrease(nextAllowance: number) {
    return showDialog({
      icon: "lock-outline",
      tone: "wake",
      title: t("settings.passAllowance.confirmTitle", {
        passAllowance: nextAllowance,
      }),
      message: t("settings.passAllowance.confirmMessage"),
      confirmLabel: t("settings.passAllowance.confirm"),
      cancelLabel: t("common.cancel"),
    });
  }

  async function changeAllowance(nextAllowance: number) {
    const isIrreversible = isLocked && nextAllowance < passAllowance;
    if (!isIrreversible || (await confirmDecrease(nextAllowance))) {
      await runCommand(setPassAllowance(nextAllowance));
    }
  }

  return (
    <>
      <ListSection footer={footer}>
        <OptionPicker
          icon="ticket-outline"
          title={t("settings.passAllowance.title")}
          message={
            isLocked
              ? formatRefusal({ code: "allowanceLocked" })
              : t("settings.passAllowance.description")
          }
          options={options}
          value={passAllowance}
          onChange={changeAllowance}
        />
      </ListSection>
      {dialog}
      {commandDialog}
    </>
  );
}
