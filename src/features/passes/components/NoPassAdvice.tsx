import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { MISSED_TIMEOUT_MS } from "../../../core/alarms/occurrences";
import type { PassTarget } from "../../../models/PassUse";
import { Banner } from "../../../ui/Banner";
import { DOCK_ICON } from "../../../ui/Icon";

/** Says how `target` can end while no pass is available. */
export function NoPassAdvice({ target }: { target: PassTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return target.kind === "ringing" ? (
    <Banner
      severity="info"
      icon="timer-sand"
      message={t("passes.missedNote", {
        minutes: MISSED_TIMEOUT_MS / millisecondsInMinute,
      })}
    />
  ) : (
    <Banner
      severity="info"
      icon={DOCK_ICON}
      message={t("passes.dockNote")}
      actions={[
        {
          label: t("docks.lostDock"),
          onPress: () => navigation.navigate("Help", { topic: "lostDock" }),
        },
      ]}
    />
  );
}
