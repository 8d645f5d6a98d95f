import type { Occurrence } from "../../models/Occurrence";
import { formatLocalDateTime, type ZonedInstant } from "../time/localTime";

export const PLAIN_ID_PREFIX = "plain.";
const DOCK_ID_PREFIX = "dock.";

/** The stop intent finds the notifications of an occurrence by this prefix. */
export function getOccurrenceIdPrefix(
  { requireDock, firedAt }: Occurrence,
  timeZone: string,
): string {
  const timestamp = formatLocalDateTime({ epochMs: firedAt, timeZone });
  return `${requireDock ? DOCK_ID_PREFIX : PLAIN_ID_PREFIX}${timestamp}`;
}

/** Tests whether `notificationId` belongs to an occurrence at or before `now`. */
export function hasOccurrenceFired(
  notificationId: string,
  now: ZonedInstant,
): boolean {
  const timestamp = formatLocalDateTime(now);
  return [PLAIN_ID_PREFIX, DOCK_ID_PREFIX].some(
    (prefix) =>
      notificationId.startsWith(prefix) &&
      notificationId.slice(prefix.length, prefix.length + timestamp.length) <=
        timestamp,
  );
}
