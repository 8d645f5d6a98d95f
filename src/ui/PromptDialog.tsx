import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, type DialogProps } from "./Dialog";
import { TextField } from "./TextField";

interface PromptDialogProps extends Pick<
  DialogProps,
  "visible" | "title" | "message" | "icon"
> {
  label: string;
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  /** Resolves to an error message to show at the field. The caller closes the dialog. */
  onSubmit: (text: string) => Promise<string | undefined>;
  onCancel: () => void;
}

interface PromptFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  "value"
> {
  initialValue: string;
}

/**
 * Holds the displayed text inside the portal. Props reach a portal one render
 * late, which moves the cursor of an input that is controlled from outside.
 */
function PromptField({
  initialValue,
  onChangeText,
  ...fieldProps
}: PromptFieldProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <TextField
      autoFocus
      {...fieldProps}
      value={value}
      onChangeText={(nextValue) => {
        setValue(nextValue);
        onChangeText?.(nextValue);
      }}
    />
  );
}

function OpenPromptDialog({
  label,
  initialValue = "",
  placeholder,
  maxLength,
  onSubmit,
  onCancel,
  ...dialogProps
}: PromptDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText() {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      setError(await onSubmit(text));
    } finally {
      setIsSubmitting(false);
    }
  }

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  return (
    <Dialog
      {...dialogProps}
      // A stray tap on the backdrop must not discard the typed text.
      dismissable={false}
      onDismiss={onCancel}
      actions={[
        {
          label: t("common.save"),
          loading: isSubmitting,
          onPress: submitText,
        },
        { label: t("common.cancel"), onPress: onCancel },
      ]}
    >
      <PromptField
        label={label}
        initialValue={initialValue}
        placeholder={placeholder}
        maxLength={maxLength}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}

/** Asks for one line of text. Each opening starts from `initialValue`. */
export function PromptDialog(props: PromptDialogProps) {
  return props.visible ? <OpenPromptDialog {...props} /> : null;
}
