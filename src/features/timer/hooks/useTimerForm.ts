import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useStore } from "jotai";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod/v3";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { requestPermissionAtom } from "../../../atoms/permissionAtoms";
import { docksAtom, storedStateAtom } from "../../../atoms/stateAtoms";
import { startTimer } from "../../../core/commands/timerCommands";
import { getInitialTimerOptions } from "../../../core/timer/timerOptions";
import { useCommand } from "../../../hooks/useCommand";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import type { Refusal } from "../../../models/Refusal";
import { timerOptionsSchema } from "../../../models/Session";
import { parseDurationText } from "../parseDurationText";

const GROUP_REFUSAL_CODES: Refusal["code"][] = [
  "groupAlreadyActive",
  "screenTimeFailed",
  "selectionEmpty",
];

const timerFormSchema = timerOptionsSchema.omit({ durationMin: true }).extend({
  durationText: z
    .string()
    .refine(
      (text) => parseDurationText(text) !== null,
      "timerDurationOutOfRange",
    ),
});

type TimerFormValues = z.infer<typeof timerFormSchema>;

/** Holds the set-up form and starts its timer. The caller renders `commandDialog`. */
export function useTimerForm() {
  const store = useStore();
  const { runCommand, commandDialog } = useCommand();
  const { runTask, isRunning } = useExclusiveTask();
  const [defaultValues] = useState<TimerFormValues>(() => {
    const { durationMin, ...options } = getInitialTimerOptions(
      store.get(storedStateAtom),
    );
    return { ...options, durationText: String(durationMin) };
  });
  const { control, handleSubmit, setError } = useForm({
    defaultValues,
    mode: "onTouched",
    resolver: standardSchemaResolver(timerFormSchema),
  });

  function handleRefusal({ code }: Refusal): boolean {
    const isGroupError = GROUP_REFUSAL_CODES.includes(code);
    if (isGroupError) {
      setError("groupId", { message: code });
    }
    return isGroupError;
  }

  async function startFromValues(values: TimerFormValues) {
    Keyboard.dismiss();
    if (store.get(permissionsAtom).notifications === "notDetermined") {
      await store.set(requestPermissionAtom, "notifications");
    }
    // The prefilled options can be older than the unpairing of the last dock.
    const hasDock = store.get(docksAtom).length > 0;
    const command = startTimer({
      durationMin: Number(values.durationText),
      groupId: values.groupId,
      requireDockToCancel: values.requireDockToCancel && hasDock,
      ringAtEnd: values.ringAtEnd && hasDock,
    });
    await runCommand(command, { handleRefusal });
  }

  return {
    control,
    submitTimer: () => runTask(handleSubmit(startFromValues)),
    isStarting: isRunning,
    commandDialog,
  };
}
