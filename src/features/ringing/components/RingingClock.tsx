import { millisecondsInMinute } from "date-fns/constants";

import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useFormatters } from "../../../hooks/useFormatters";
import { AppText } from "../../../ui/AppText";
import { Figure } from "../../../ui/Figure";

export function RingingClock() {
  const { formatLongDate, formatTime, getTimeParts } = useFormatters();
  const { epochMs } = useCurrentInstant(millisecondsInMinute);
  return (
    <>
      <AppText centered variant="bodyLarge">
        {formatLongDate(epochMs)}
      </AppText>
      <Figure
        centered
        size="ringing"
        parts={getTimeParts(epochMs).map(({ value }) => ({ value }))}
        accessibilityLabel={formatTime(epochMs)}
      />
    </>
  );
}
