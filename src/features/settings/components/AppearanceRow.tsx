import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { appearanceAtom } from "../../../atoms/stateAtoms";
import { updateSettings } from "../../../core/commands/settingsCommands";
import { useCommand } from "../../../hooks/useCommand";
import { settingsSchema } from "../../../models/Settings";
import { OptionPicker } from "../../../ui/OptionPicker";

export function AppearanceRow() {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const appearance = useAtomValue(appearanceAtom);

  return (
    <>
      <OptionPicker
        icon="circle-half-full"
        title={t("settings.appearance.title")}
        options={settingsSchema.shape.appearance.options.map((value) => ({
          value,
          label: t(`settings.appearance.options.${value}`),
        }))}
        value={appearance}
        onChange={(value) => runCommand(updateSettings({ appearance: value }))}
      />
      {commandDialog}
    </>
  );
}
