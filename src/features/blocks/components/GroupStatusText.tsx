import { useTranslation } from "react-i18next";

import type { GroupStatus } from "../../../core/blocks/groupStatus";
import type { ZonedInstant } from "../../../core/time/localTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";

interface GroupStatusTextProps {
  status: GroupStatus;
  now: ZonedInstant;
}

export function GroupStatusText({
  status: { kind, endMs },
  now,
}: GroupStatusTextProps) {
  const { t } = useTranslation();
  const { formatTimeAndDay } = useFormatters();

  if (kind === "selectionMissing" || kind === "syncFailed") {
    return (
      <AppText variant="label" color={kind === "syncFailed" ? "error" : "wake"}>
        {t(`blocks.status.${kind}Detail`)}
      </AppText>
    );
  }
  return (
    <AppText variant="label">
      {endMs === null
        ? t(`blocks.status.${kind === "idle" ? kind : "blocked"}Indefinitely`)
        : t(`blocks.status.${kind}Until`, {
            time: formatTimeAndDay(endMs, now),
          })}
    </AppText>
  );
}
