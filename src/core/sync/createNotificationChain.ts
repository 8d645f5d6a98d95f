import { millisecondsInMinute } from "date-fns/constants";

import type { Occurrence } from "../../models/Occurrence";
import { getMissedDeadline } from "../alarms/occurrences";
import { i18n } from "../i18n/i18n";
import type { ScheduledNotification } from "../platform/NotificationScheduler";
import { getAlertFileName } from "../sounds/builtInSounds";
import { getOffsetMs } from "../time/localTime";
import { createContentId } from "./createContentId";
import { getOccurrenceIdPrefix } from "./notificationIds";
import { getOccurrenceTitle } from "./occurrenceText";
import type { SyncInput } from "./SyncInput";

const MAX_CHAIN_LENGTH = 35;
const SHORT_INTERVAL_PERIOD_MS = 5 * millisecondsInMinute;
const SHORT_INTERVAL_MS = 30_000;
const LONG_INTERVAL_MS = 60_000;

function listAlertInstants(occurrence: Occurrence, nowMs: number): number[] {
  // `firedAt` is the later one only after the clock was set back.
  const startMs = Math.min(occurrence.firedAt, occurrence.lastInteractionAt);
  const instants: number[] = [];
  let epochMs = startMs;
  while (epochMs < getMissedDeadline(occurrence)) {
    if (epochMs > nowMs) {
      instants.push(epochMs);
    }
    const isEarly = epochMs - startMs < SHORT_INTERVAL_PERIOD_MS;
    epochMs += isEarly ? SHORT_INTERVAL_MS : LONG_INTERVAL_MS;
  }
  return instants.slice(0, MAX_CHAIN_LENGTH);
}

/** Creates the future alerts of `occurrence`, up to its missed deadline. */
export function createNotificationChain(
  occurrence: Occurrence,
  { now, permissions }: Pick<SyncInput, "now" | "permissions">,
): ScheduledNotification[] {
  const content: Omit<ScheduledNotification, "id" | "fireAtMs"> = {
    title: getOccurrenceTitle(occurrence),
    body: i18n.t(
      occurrence.requireDock ? "delivery.dockBody" : "delivery.plainBody",
    ),
    soundFileName: getAlertFileName(occurrence.soundId),
    interruptionLevel: permissions.criticalAlertsGranted
      ? "critical"
      : "timeSensitive",
    // Without the system follow-up, only this is audible at zero media volume.
    presentInForeground: permissions.systemAlarms !== "granted",
  };
  const { firedAt } = occurrence;
  const { timeZone } = now;
  const idPrefix = getOccurrenceIdPrefix(occurrence, timeZone);
  const contentId = createContentId(content);

  return listAlertInstants(occurrence, now.epochMs).map((fireAtMs) => {
    // The stop intent compares the id with the wall clock, which DST may have set back.
    const shiftMs =
      getOffsetMs(fireAtMs, timeZone) - getOffsetMs(firedAt, timeZone);
    const alertIdPrefix =
      shiftMs < 0
        ? getOccurrenceIdPrefix(
            { ...occurrence, firedAt: firedAt + shiftMs },
            timeZone,
          )
        : idPrefix;
    return {
      id: `${alertIdPrefix}.${contentId}.${fireAtMs}`,
      fireAtMs,
      ...content,
    };
  });
}
