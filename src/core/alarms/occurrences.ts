import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { Occurrence } from "../../models/Occurrence";
import type { ActiveSession } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import { DEFAULT_SOUND } from "../sounds/builtInSounds";
import { getNextOccurrence } from "../time/getNextOccurrence";

export const MISSED_TIMEOUT_MS = 30 * millisecondsInMinute;

/**
 * Tests whether two instants are the same daily occurrence of one alarm. They
 * differ if the time zone changed after one of them was stored.
 */
export function isSameOccurrence(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) < 12 * millisecondsInHour;
}

export function isOccurrenceSkipped(alarm: Alarm, epochMs: number): boolean {
  return (
    alarm.skippedOccurrenceAt !== null &&
    isSameOccurrence(alarm.skippedOccurrenceAt, epochMs)
  );
}

/** Returns the first occurrence after `afterMs` that is not skipped. */
export function getNextFiring(
  alarm: Alarm,
  afterMs: number,
  timeZone: string,
): number {
  const epochMs = getNextOccurrence(alarm, afterMs, timeZone);
  return isOccurrenceSkipped(alarm, epochMs)
    ? getNextOccurrence(alarm, epochMs, timeZone)
    : epochMs;
}

/** Also the id of its wake event, so the format is stored. */
export function getOccurrenceId({ sourceId, firedAt }: Occurrence): string {
  return `${sourceId}@${firedAt}`;
}

export function getMissedDeadline(occurrence: Occurrence): number {
  return occurrence.lastInteractionAt + MISSED_TIMEOUT_MS;
}

/** Creates an occurrence with the default sound that needs no dock. */
export function createOccurrence(
  source: Occurrence["source"],
  sourceId: string,
  firedAt: number,
): Occurrence {
  return {
    source,
    sourceId,
    firedAt,
    lastInteractionAt: firedAt,
    label: "",
    soundId: DEFAULT_SOUND.id,
    rampVolume: false,
    requireDock: false,
    acceptedDockIds: [],
    repeatsAfterZoneChange: false,
  };
}

export function createAlarmOccurrence(
  alarm: Alarm,
  firedAt: number,
): Occurrence {
  const { label, soundId, rampVolume, requireDock, acceptedDockIds } = alarm;
  return {
    ...createOccurrence("alarm", alarm.id, firedAt),
    label,
    soundId,
    rampVolume,
    requireDock,
    acceptedDockIds,
  };
}

/** Returns no occurrence unless `session` is a timer that rings at its end. */
export function listTimerOccurrences(session: ActiveSession): Occurrence[] {
  if (!session.ringAtEnd || session.plannedEnd === null) {
    return [];
  }
  const occurrence = createOccurrence("timer", session.id, session.plannedEnd);
  return [{ ...occurrence, requireDock: true }];
}

/** Lists the future occurrences that belong to no alarm. */
export function listFixedOccurrences({ activeState }: StoredState) {
  const { sessions, testOccurrence } = activeState;
  return [
    ...sessions.flatMap(listTimerOccurrences),
    ...(testOccurrence ? [testOccurrence] : []),
  ];
}

/**
 * Returns the item whose sound and title represent overlapping `items`: the first
 * that requires a dock, else the first.
 */
export function selectPrimary<Item extends { requireDock: boolean }>(
  items: readonly Item[],
): Item | undefined {
  return items.find((item) => item.requireDock) ?? items[0];
}

export type ScheduledAlarm = Alarm & { nextFireAt: number };

/** Lists the enabled alarms, ordered by their next firing. */
export function listScheduledAlarms(
  alarms: readonly Alarm[],
): ScheduledAlarm[] {
  return alarms
    .filter((alarm): alarm is ScheduledAlarm => alarm.nextFireAt !== null)
    .sort(
      (first, second) =>
        first.nextFireAt - second.nextFireAt ||
        Number(second.requireDock) - Number(first.requireDock),
    );
}

/** Returns when the next occurrence starts, or Infinity. */
export function getNextFiringInstant(state: StoredState): number {
  return Math.min(
    ...state.alarms.map(({ nextFireAt }) => nextFireAt ?? Infinity),
    ...listFixedOccurrences(state).map(({ firedAt }) => firedAt),
  );
}
