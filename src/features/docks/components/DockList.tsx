import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import type { Dock } from "../../../models/Dock";
import { DOCK_ICON } from "../../../ui/Icon";
import { ListSection } from "../../../ui/ListSection";
import { NavigationRow } from "../../../ui/rows";

export function DockList({ docks }: { docks: Dock[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithYear } = useFormatters();
  return (
    <ListSection footer={t("docks.listFooter")}>
      {docks.map(({ id, name, pairedAt }) => (
        <NavigationRow
          key={id}
          icon={DOCK_ICON}
          iconColor="primary"
          title={name}
          hint={t("docks.pairedOn", { date: formatDateWithYear(pairedAt) })}
          onPress={() => navigation.navigate("DockDetails", { dockId: id })}
        />
      ))}
    </ListSection>
  );
}
