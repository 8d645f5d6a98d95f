import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { requestPermissionAtom } from "../../../atoms/permissionAtoms";
import { formatFieldError } from "../../../core/i18n/formatRefusal";
import { useDependencies } from "../../../hooks/useDependencies";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import type { GroupFormValues } from "../groupForm";

/** Marks the one error of this field that is not a refusal. */
const PICKER_ERROR_TYPE = "pickerFailed";

/** Connects the form's `selection` to the system picker. */
export function useSelectionField() {
  const { t } = useTranslation();
  const { screenTimeGate } = useDependencies();
  const { screenTime: permissionStatus } = useAtomValue(permissionsAtom);
  const requestPermission = useSetAtom(requestPermissionAtom);
  const { runTask } = useExclusiveTask();
  const { control, setError, setValue, trigger } =
    useFormContext<GroupFormValues>();
  const { field, fieldState } = useController({ control, name: "selection" });

  // A revocation invalidates the token of the draft too, which would shield nothing.
  useEffect(() => {
    if (permissionStatus === "denied") {
      setValue("selection", null);
    }
  }, [permissionStatus, setValue]);

  async function pickSelection() {
    Keyboard.dismiss();
    const status =
      permissionStatus === "notDetermined"
        ? await requestPermission("screenTime")
        : permissionStatus;
    if (status !== "granted") {
      setError("selection", { message: "screenTimeRequired" });
      return;
    }
    try {
      const token = field.value?.token ?? null;
      const selection = await screenTimeGate.pickSelection(token);
      if (selection) {
        field.onChange(selection);
        await trigger("selection");
      }
    } catch {
      setError("selection", { type: PICKER_ERROR_TYPE });
    }
  }

  return {
    selection: field.value,
    error:
      fieldState.error?.type === PICKER_ERROR_TYPE
        ? t("blocks.editor.pickerFailed")
        : formatFieldError(fieldState.error),
    openPicker: () => runTask(pickSelection),
  };
}
