import { millisecondsInHour } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { ScheduledAlarm } from "./occurrences";

const EARLY_DISMISSAL_PERIOD_MS = 2 * millisecondsInHour;

/** Tests whether a scan can dismiss the next occurrence before it rings. */
export function canDismissEarly(
  alarm: Alarm,
  nowMs: number,
): alarm is ScheduledAlarm {
  return (
    alarm.requireDock &&
    alarm.nextFireAt !== null &&
    alarm.nextFireAt - nowMs <= EARLY_DISMISSAL_PERIOD_MS
  );
}
