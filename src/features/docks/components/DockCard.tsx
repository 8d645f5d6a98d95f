import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  alarmsAtom,
  blockGroupsAtom,
  settingsAtom,
} from "../../../atoms/stateAtoms";
import { isDockAccepted } from "../../../core/docks/docks";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Dock } from "../../../models/Dock";
import { findById } from "../../../models/recordLists";
import { AppText } from "../../../ui/AppText";
import { Badge } from "../../../ui/Badge";
import { Card } from "../../../ui/Card";
import { DockIllustration } from "../../../ui/DockIllustration";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { spacing } from "../../../ui/theme/spacing";

export function DockCard({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithYear } = useFormatters();
  const { defaultGroupId } = useAtomValue(settingsAtom);
  const groups = useAtomValue(blockGroupsAtom);
  const group = findById(groups, dock.groupId ?? defaultGroupId);
  const alarmCount = useAtomValue(alarmsAtom).filter(
    (alarm) => alarm.requireDock && isDockAccepted(alarm.acceptedDockIds, dock),
  ).length;

  const pairingLabel = t("docks.pairedOn", {
    date: formatDateWithYear(dock.pairedAt),
  });
  const alarmsLabel =
    alarmCount > 0 && t("docks.usage.alarms", { count: alarmCount });
  const groupLabel = group && t("docks.usage.group", { groupName: group.name });

  return (
    <Card
      gap="md"
      accessibilityLabel={dock.name}
      accessibilityHint={[pairingLabel, alarmsLabel, groupLabel]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("DockDetails", { dockId: dock.id })}
    >
      <Row gap="md" style={styles.header}>
        <DockIllustration size={80} />
        <Column fill>
          <AppText variant="cardTitle">{dock.name}</AppText>
          <AppText variant="secondary">{pairingLabel}</AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {alarmsLabel || groupLabel ? (
        <Row wrap>
          {alarmsLabel ? <Badge icon="alarm" label={alarmsLabel} /> : null}
          {groupLabel ? (
            <Badge icon="shield-outline" tone="primary" label={groupLabel} />
          ) : null}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Offsets the faint outer halo, so that the disc aligns with the badges.
  header: { marginLeft: -spacing.xs },
});
