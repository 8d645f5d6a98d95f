import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../../ui/Button";

export function LostDockLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      label={t("docks.lostDock")}
      onPress={() => navigation.navigate("Help", { topic: "lostDock" })}
    />
  );
}
