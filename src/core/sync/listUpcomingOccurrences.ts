import type { Occurrence } from "../../models/Occurrence";
import type { StoredState } from "../../models/StoredState";
import {
  createAlarmOccurrence,
  getNextFiring,
  listFixedOccurrences,
  listScheduledAlarms,
} from "../alarms/occurrences";

/**
 * Lists one occurrence per instant, ascending: all of them up to `untilMs`, and the
 * first later one of each alarm. One that requires a dock takes precedence.
 */
export function listUpcomingOccurrences(
  state: StoredState,
  untilMs: number,
  timeZone: string,
): Occurrence[] {
  const occurrences = listFixedOccurrences(state);
  for (const alarm of listScheduledAlarms(state.alarms)) {
    let firedAt = alarm.nextFireAt;
    occurrences.push(createAlarmOccurrence(alarm, firedAt));
    while (alarm.repeatDays !== 0 && firedAt <= untilMs) {
      firedAt = getNextFiring(alarm, firedAt, timeZone);
      occurrences.push(createAlarmOccurrence(alarm, firedAt));
    }
  }
  return occurrences
    .sort(
      (first, second) =>
        first.firedAt - second.firedAt ||
        Number(second.requireDock) - Number(first.requireDock),
    )
    .filter((item, index, list) => item.firedAt !== list[index - 1]?.firedAt);
}
