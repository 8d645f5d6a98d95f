import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../ui/rows";

export function PairDockRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionRow
      icon="plus"
      title={t("common.pairDock")}
      onPress={() => navigation.navigate("Docks", { startsPairing: true })}
    />
  );
}
