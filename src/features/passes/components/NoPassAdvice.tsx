import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { LostDockLink } from "../../../components/LostDockLink";
import { MISSED_TIMEOUT_MS } from "../../../core/alarms/occurrences";
import type { PassTarget } from "../../../models/PassUse";
import { Banner } from "../../../ui/Banner";

/** Says how `target` can end without a dock while no pass is available. */
export function NoPassAdvice({ target }: { target: PassTarget }) {
  const { t } = useTranslation();
  return target.kind === "ringing" ? (
    <Banner
      severity="info"
      icon="timer-sand"
      message={t("passes.missedNote", {
        minutes: MISSED_TIMEOUT_MS / millisecondsInMinute,
      })}
    />
  ) : (
    <LostDockLink />
  );
}
