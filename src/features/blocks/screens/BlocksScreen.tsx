import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { blockGroupsAtom, unreadableKeysAtom } from "../../../atoms/stateAtoms";
import { PermissionBanner } from "../../../components/PermissionBanner";
import { StorageBanner } from "../../../components/StorageBanner";
import { SyncFailureBanner } from "../../../components/SyncFailureBanner";
import { TimerShortcut } from "../../../components/TimerShortcut";
import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { MAX_GROUP_COUNT } from "../../../models/BlockGroup";
import { Banner } from "../../../ui/Banner";
import { Card } from "../../../ui/Card";
import { EmptyState } from "../../../ui/EmptyState";
import { IconButton } from "../../../ui/IconButton";
import { TabScreen } from "../../../ui/TabScreen";
import { GroupCard } from "../components/GroupCard";

export function BlocksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useAtomValue(blockGroupsAtom);
  const isReadable = !useAtomValue(unreadableKeysAtom).includes("blockGroups");
  const isAtLimit = groups.length >= MAX_GROUP_COUNT;
  const addGroup = () => navigation.navigate("GroupEditor");

  return (
    <TabScreen
      title={t("blocks.title")}
      onOpenSettings={() => navigation.navigate("Settings")}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          accessibilityLabel={t("blocks.addGroup")}
          disabled={isAtLimit || !isReadable}
          onPress={addGroup}
        />
      }
    >
      <StorageBanner />
      <PermissionBanner name="screenTime" />
      <SyncFailureBanner channel="block" />
      {isAtLimit && (
        <Banner
          severity="info"
          message={formatRefusal({ code: "groupLimitReached" })}
        />
      )}
      {isReadable && groups.length === 0 && (
        <Card>
          <EmptyState
            icon="shield-lock-outline"
            title={t("blocks.empty.title")}
            message={t("blocks.empty.message")}
            action={{
              icon: "plus",
              label: t("blocks.empty.action"),
              onPress: addGroup,
            }}
          />
        </Card>
      )}
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <TimerShortcut />
    </TabScreen>
  );
}
