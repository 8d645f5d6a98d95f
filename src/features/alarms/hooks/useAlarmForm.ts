import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createId } from "uuid";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import {
  alarmInputSchema,
  createAlarmInput,
  resolveAlarmDraft,
  toAlarmInput,
} from "../../../core/alarms/alarmDraft";
import type { AlarmInput } from "../../../models/Alarm";
import { findById } from "../../../models/recordLists";
import { useAlarmLock } from "./useAlarmLock";

export interface DraftProps {
  draft: AlarmInput;
  onChange: (changes: Partial<AlarmInput>) => void;
}

/** Without `alarmId` the form holds a new alarm, whose id is stable across saves. */
export function useAlarmForm(alarmId: string | undefined) {
  const state = useAtomValue(storedStateAtom);
  const storedAlarm = findById(state.alarms, alarmId ?? null);
  const [defaultValues] = useState(() =>
    storedAlarm ? toAlarmInput(storedAlarm) : createAlarmInput(createId()),
  );
  const form = useForm<AlarmInput>({
    defaultValues,
    mode: "onChange",
    resolver: standardSchemaResolver(alarmInputSchema),
  });

  const lock = useAlarmLock(storedAlarm);
  const isReadOnly = lock === "sleepBlock";

  // Edits that can no longer be saved must not read as the alarm's settings.
  useEffect(() => {
    if (isReadOnly && storedAlarm) {
      form.reset(toAlarmInput(storedAlarm));
    }
  }, [form, isReadOnly, storedAlarm]);

  return {
    storedAlarm,
    lock,
    isReadOnly,
    control: form.control,
    isDirty: form.formState.isDirty,
    draft: resolveAlarmDraft(state, form.watch()),
    updateDraft: (changes: Partial<AlarmInput>) =>
      form.setValues(changes, { shouldDirty: true }),
    submitDraft: (onValid: (input: AlarmInput) => unknown) =>
      form.handleSubmit((values) =>
        onValid(resolveAlarmDraft(state, values)),
      )(),
  };
}
