import { useTranslation } from "react-i18next";

import { formatRefusal } from "../../../core/i18n/formatRefusal";
import { Banner } from "../../../ui/Banner";
import type { ScanOutcome } from "../hooks/useRingingScan";

export function ScanOutcomeBanner({ outcome }: { outcome: ScanOutcome }) {
  const { t } = useTranslation();
  if (outcome.kind === "partial") {
    return <Banner severity="success" message={t("ringing.stillRinging")} />;
  }
  const refusalText = formatRefusal(outcome.refusal);
  return outcome.cause ? (
    <Banner severity="error" title={refusalText} message={outcome.cause} />
  ) : (
    <Banner severity="error" message={refusalText} />
  );
}
