import { useState } from "react";

import { Dialog, type DialogProps } from "../ui/Dialog";

interface AsyncDialogOptions extends Pick<
  DialogProps,
  "title" | "message" | "icon" | "tone" | "shakesIcon"
> {
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  cancelLabel: string;
  destructive?: boolean;
}

/** Shows a dialog from an async flow. The caller renders `dialog`. */
export function useAsyncDialog() {
  const [props, setProps] = useState<Omit<DialogProps, "visible">>();

  /** Resolves to whether the user confirmed. */
  function showDialog({
    confirmLabel,
    cancelLabel,
    destructive,
    ...content
  }: AsyncDialogOptions): Promise<boolean> {
    const variant = destructive ? "destructiveTonal" : "primary";
    return new Promise((resolve) => {
      const close = (isConfirmed: boolean) => {
        setProps(undefined);
        resolve(isConfirmed);
      };
      setProps({
        ...content,
        onDismiss: () => close(false),
        actions: [
          ...(confirmLabel
            ? [
                {
                  label: confirmLabel,
                  variant,
                  onPress: () => close(true),
                } as const,
              ]
            : []),
          { label: cancelLabel, onPress: () => close(false) },
        ],
      });
    });
  }

  return { showDialog, dialog: props && <Dialog visible {...props} /> };
}
