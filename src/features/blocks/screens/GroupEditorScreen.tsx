import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStore } from "jotai";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import type { ScreenProps } from "../../../hooks/routes";
import { useDiscardGuard } from "../../../ui/useDiscardGuard";
import {
  createGroupFormValues,
  type GroupEditorParamList,
  groupFormSchema,
} from "../groupForm";
import { GroupFormScreen } from "./GroupFormScreen";
import { ScheduleEditorScreen } from "./ScheduleEditorScreen";

const Stack = createNativeStackNavigator<GroupEditorParamList>();

/** Holds the draft of a group and its schedules, which are saved together. */
export function GroupEditorScreen({ route }: ScreenProps<"GroupEditor">) {
  const store = useStore();
  const [defaultValues] = useState(() =>
    createGroupFormValues(
      store.get(storedStateAtom),
      route.params?.groupId ?? null,
    ),
  );
  const form = useForm({
    defaultValues,
    resolver: standardSchemaResolver(groupFormSchema),
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(
    form.formState.isDirty,
  );
  const storedName =
    defaultValues.id === route.params?.groupId ? defaultValues.name : null;

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="GroupForm">
          {() => (
            <GroupFormScreen
              groupId={defaultValues.id}
              storedName={storedName}
              onFinish={leaveScreen}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      </Stack.Navigator>
      {discardDialog}
    </FormProvider>
  );
}
