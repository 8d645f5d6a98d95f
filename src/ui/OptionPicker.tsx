import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import type { RowContentProps } from "./ListRow";
import { ListSection } from "./ListSection";
import { ChoiceRow, NavigationRow } from "./rows";

interface OptionPickerProps<Value> extends RowContentProps {
  /** Shown in the dialog, above the options. */
  message?: string;
  options: { value: Value; label: string; hint?: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows the selected option and opens a dialog to change it. */
export function OptionPicker<Value extends string | number | null>({
  message,
  options,
  value: selectedValue,
  onChange,
  ...rowProps
}: OptionPickerProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <NavigationRow
        {...rowProps}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={rowProps.title}
        message={message}
        onDismiss={closeDialog}
        actions={[
          { label: t("common.cancel"), variant: "text", onPress: closeDialog },
        ]}
      >
        <ListSection inDialog>
          {options.map(({ value, label, ...optionProps }) => (
            <ChoiceRow
              key={value}
              title={label}
              {...optionProps}
              checked={value === selectedValue}
              onPress={() => {
                closeDialog();
                onChange(value);
              }}
            />
          ))}
        </ListSection>
      </Dialog>
    </>
  );
}
