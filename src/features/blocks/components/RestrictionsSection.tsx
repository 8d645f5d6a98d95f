import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListSection } from "../../../ui/ListSection";
import { SwitchRow } from "../../../ui/rows";
import type { GroupFormValues } from "../groupForm";
import { RESTRICTION_NAMES } from "../restrictionNames";

const RESTRICTION_ICONS = {
  denyRemoval: "delete-off-outline",
  denyInstall: "download-off-outline",
  denyPurchases: "credit-card-off-outline",
  denyMature: "eye-off-outline",
} as const;

export function RestrictionsSection({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GroupFormValues>();

  return (
    <ListSection
      header={t("blocks.restrictions.header")}
      footer={t("blocks.restrictions.footer")}
    >
      {RESTRICTION_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              icon={RESTRICTION_ICONS[name]}
              title={t(`blocks.restrictions.${name}`)}
              value={field.value}
              disabled={disabled}
              onValueChange={field.onChange}
            />
          )}
        />
      ))}
    </ListSection>
  );
}
