import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PermissionBanner } from "../../../components/PermissionBanner";
import { StorageBanner } from "../../../components/StorageBanner";
import { ErrorText } from "../../../ui/ErrorText";
import { StackScreen } from "../../../ui/StackScreen";
import { DeleteGroupButton } from "../components/DeleteGroupButton";
import { GroupDetailsSection } from "../components/GroupDetailsSection";
import { RestrictionsSection } from "../components/RestrictionsSection";
import { SchedulesSection } from "../components/SchedulesSection";
import type { GroupFormValues } from "../groupForm";
import { useGroupSession } from "../hooks/useGroupSession";
import { useSaveGroup } from "../hooks/useSaveGroup";
import { LockedGroupScreen } from "./LockedGroupScreen";

interface GroupFormScreenProps {
  groupId: string;
  /** Null for a new group. */
  storedName: string | null;
  /** Called after a save or a deletion. */
  onFinish: () => void;
}

export function GroupFormScreen({
  groupId,
  storedName,
  onFinish,
}: GroupFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isSubmitted } = useFormState<GroupFormValues>();
  const { submitGroup, saveDialog } = useSaveGroup(onFinish);
  const session = useGroupSession(groupId);
  const hasSaveError = isSubmitted && Object.keys(errors).length > 0;

  if (session?.isGroupLocked) {
    return <LockedGroupScreen groupId={groupId} session={session} />;
  }
  return (
    <StackScreen
      title={storedName ?? t("blocks.editor.newTitle")}
      backVariant="cancel"
      onBack={() => navigation.goBack()}
      action={{ label: t("common.save"), onPress: submitGroup }}
      // The invalid field can be scrolled out of view when Save is pressed.
      footer={
        hasSaveError && (
          <ErrorText centered message={t("blocks.editor.notSaved")} />
        )
      }
    >
      <StorageBanner />
      <PermissionBanner name="screenTime" />
      <GroupDetailsSection />
      <SchedulesSection groupId={groupId} />
      <RestrictionsSection />
      {storedName !== null && (
        <DeleteGroupButton
          groupId={groupId}
          groupName={storedName}
          onDeleted={onFinish}
        />
      )}
      {saveDialog}
    </StackScreen>
  );
}
