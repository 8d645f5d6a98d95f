import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { storedStateAtom } from "../../../atoms/stateAtoms";
import { StorageBanner } from "../../../components/StorageBanner";
import { StackScreen } from "../../../ui/StackScreen";
import { GroupDetailsSection } from "../components/GroupDetailsSection";
import { GroupLockBanner } from "../components/GroupLockBanner";
import { RestrictionsSection } from "../components/RestrictionsSection";
import { SchedulesSection } from "../components/SchedulesSection";
import { createGroupFormValues } from "../groupForm";
import type { GroupSession } from "../hooks/useGroupSession";

interface LockedGroupScreenProps {
  groupId: string;
  session: GroupSession;
}

/** Shows the stored group in a form of its own, because the draft is not in force. */
export function LockedGroupScreen({
  groupId,
  session,
}: LockedGroupScreenProps) {
  const navigation = useNavigation();
  const store = useStore();
  const [defaultValues] = useState(() =>
    createGroupFormValues(store.get(storedStateAtom), groupId),
  );
  const form = useForm({ defaultValues });

  return (
    <StackScreen
      title={defaultValues.name}
      backVariant="close"
      onBack={navigation.goBack}
    >
      <StorageBanner />
      <GroupLockBanner session={session} />
      <FormProvider {...form}>
        <GroupDetailsSection disabled />
        <SchedulesSection disabled groupId={groupId} />
        <RestrictionsSection disabled />
      </FormProvider>
    </StackScreen>
  );
}
