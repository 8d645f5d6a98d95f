import type { Alarm } from "../../models/Alarm";
import type { ScheduledAlarm } from "./occurrences";

/** Tests whether `alarm` is an enabled, repeating alarm with no skip pending. */
export function canSkipNext(alarm: Alarm): alarm is ScheduledAlarm {
  return (
    alarm.nextFireAt !== null &&
    alarm.repeatDays !== 0 &&
    alarm.skippedOccurrenceAt === null
  );
}
