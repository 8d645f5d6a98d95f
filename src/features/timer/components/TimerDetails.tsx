import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { failedGroupIdsAtom } from "../../../atoms/deviceAtoms";
import { blockGroupsAtom, unreadableKeysAtom } from "../../../atoms/stateAtoms";
import { formatSelection } from "../../../core/i18n/formatSelection";
import { findById } from "../../../models/recordLists";
import type { ActiveSession } from "../../../models/Session";
import { DOCK_ICON } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { ListSection } from "../../../ui/ListSection";

function BlockedGroupRow({ groupId }: { groupId: string | null }) {
  const { t } = useTranslation();
  const group = findById(useAtomValue(blockGroupsAtom), groupId);
  const failedGroupIds = useAtomValue(failedGroupIdsAtom);

  if (!group) {
    return <ListRow icon="shield-outline" title={t("timer.running.noGroup")} />;
  }
  const groupName = group.name;
  return failedGroupIds.includes(group.id) ? (
    <ListRow
      icon="shield-alert-outline"
      iconColor="error"
      title={t("timer.running.groupFailed", { groupName })}
    />
  ) : (
    <ListRow
      icon="shield-lock"
      iconColor="primary"
      title={t("timer.running.groupBlocked", { groupName })}
      value={formatSelection(group.selection)}
    />
  );
}

export function TimerDetails({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  // Unreadable groups say nothing about what the session blocks.
  const areGroupsReadable =
    !useAtomValue(unreadableKeysAtom).includes("blockGroups");
  return (
    <ListSection>
      {areGroupsReadable && <BlockedGroupRow groupId={session.groupId} />}
      {session.requireDockToCancel && (
        <ListRow
          icon={DOCK_ICON}
          iconColor="primary"
          title={t("timer.running.requiresDock")}
        />
      )}
      {session.ringAtEnd && (
        <ListRow
          icon="bell-ring-outline"
          iconColor="primary"
          title={t("timer.running.ringsAtEnd")}
        />
      )}
    </ListSection>
  );
}
