import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { failedGroupIdsAtom } from "../../../atoms/deviceAtoms";
import { getGroupStatus } from "../../../core/blocks/groupStatus";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useStoredState } from "../../../hooks/useStoredState";
import type { BlockGroup } from "../../../models/BlockGroup";
import { Card } from "../../../ui/Card";
import { Row } from "../../../ui/layout";
import { GroupActionButton } from "./GroupActionButton";
import { GroupCardHeader } from "./GroupCardHeader";
import { GroupStatusText } from "./GroupStatusText";
import { ScheduleOverview } from "./ScheduleOverview";

export function GroupCard({ group }: { group: BlockGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useStoredState();
  const failedGroupIds = useAtomValue(failedGroupIdsAtom);
  const now = useCurrentInstant(millisecondsInMinute);
  const status = getGroupStatus(state, group, failedGroupIds, now);
  const openEditor = () =>
    navigation.navigate("GroupEditor", { groupId: group.id });

  return (
    <Card
      gap="md"
      variant={status.kind === "blocked" ? "block" : "plain"}
      accessibilityHint={t("blocks.card.editHint")}
      onPress={openEditor}
      footer={
        <Row wrap justify="space-between">
          <GroupStatusText status={status} now={now} />
          <GroupActionButton group={group} onChooseApps={openEditor} />
        </Row>
      }
    >
      <GroupCardHeader
        group={group}
        isDefault={state.settings.defaultGroupId === group.id}
        statusKind={status.kind}
      />
      <ScheduleOverview
        groupId={group.id}
        now={now}
        isMuted={status.kind !== "blocked" && status.kind !== "idle"}
      />
    </Card>
  );
}
