import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { docksAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { setEditLock } from "../../../core/commands/settingsCommands";
import { formatDuration } from "../../../core/i18n/formatDuration";
import { useCommand } from "../../../hooks/useCommand";
import { EDIT_LOCK_MINUTES } from "../../../models/Settings";
import { AppText } from "../../../ui/AppText";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { SettingCard } from "./SettingCard";

export function EditLockCard() {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const { editLock } = useAtomValue(settingsAtom);
  const hasDock = useAtomValue(docksAtom).length > 0;

  const options = EDIT_LOCK_MINUTES.map((minutes) => {
    const fullLabel = t(`settings.editLock.options.${minutes}`);
    return {
      value: minutes,
      label:
        minutes === 0
          ? fullLabel
          : formatDuration(minutes * millisecondsInMinute),
      accessibilityLabel: fullLabel,
    };
  });

  return (
    <SettingCard
      icon="lock-clock"
      title={t("settings.editLock.title")}
      description={t("settings.editLock.description")}
    >
      <SegmentedControl<number>
        accessibilityLabel={t("settings.editLock.title")}
        options={options}
        value={editLock}
        disabled={!hasDock}
        onChange={(minutes) => runCommand(setEditLock(minutes))}
      />
      {!hasDock && (
        <AppText centered variant="secondary">
          {t("common.pairingHint")}
        </AppText>
      )}
      {commandDialog}
    </SettingCard>
  );
}
