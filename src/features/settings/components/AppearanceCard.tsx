import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { appearanceAtom } from "../../../atoms/stateAtoms";
import { updateSettings } from "../../../core/commands/settingsCommands";
import { useCommand } from "../../../hooks/useCommand";
import { settingsSchema } from "../../../models/Settings";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { SettingCard } from "./SettingCard";

export function AppearanceCard() {
  const { t } = useTranslation();
  const { runCommand, commandDialog } = useCommand();
  const appearance = useAtomValue(appearanceAtom);

  return (
    <SettingCard icon="theme-light-dark" title={t("settings.appearance.title")}>
      <SegmentedControl
        accessibilityLabel={t("settings.appearance.title")}
        options={settingsSchema.shape.appearance.options.map((value) => ({
          value,
          label: t(`settings.appearance.options.${value}`),
        }))}
        value={appearance}
        onChange={(value) => runCommand(updateSettings({ appearance: value }))}
      />
      {commandDialog}
    </SettingCard>
  );
}
