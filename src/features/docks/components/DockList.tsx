import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatters } from "../../../hooks/useFormatters";
import type { Dock } from "../../../models/Dock";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { DockDisc } from "../../../ui/DockDisc";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { CARD_PADDING, spacing } from "../../../ui/theme/spacing";

function DockCard({ dock: { id, name, pairedAt } }: { dock: Dock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithYear } = useFormatters();
  const pairingDate = t("docks.pairedOn", {
    date: formatDateWithYear(pairedAt),
  });
  return (
    <Card
      padded={false}
      accessibilityLabel={name}
      accessibilityHint={pairingDate}
      onPress={() => navigation.navigate("DockDetails", { dockId: id })}
    >
      <Row gap="xs" style={styles.row}>
        <DockDisc size={76} />
        <Column fill>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="secondary">{pairingDate}</AppText>
        </Column>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Card>
  );
}

export function DockList({ docks }: { docks: Dock[] }) {
  const { t } = useTranslation();
  return (
    <>
      {docks.map((dock) => (
        <DockCard key={dock.id} dock={dock} />
      ))}
      <AppText variant="secondary" style={styles.note}>
        {t("docks.listFooter")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.base,
  },
  note: { paddingHorizontal: CARD_PADDING },
});
