import { useTranslation } from "react-i18next";

import { Dialog, type DialogProps } from "./Dialog";

interface ConfirmDialogProps extends Pick<
  DialogProps,
  "visible" | "title" | "message" | "icon" | "children"
> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      tone={destructive ? "error" : "primary"}
      onDismiss={onCancel}
      actions={[
        {
          label: confirmLabel,
          variant: destructive ? "destructiveTonal" : "primary",
          onPress: onConfirm,
        },
        { label: cancelLabel ?? t("common.cancel"), onPress: onCancel },
      ]}
    />
  );
}
