import { millisecondsInDay } from "date-fns/constants";

import type { ActiveState } from "../../models/ActiveState";
import type { Alarm } from "../../models/Alarm";
import type { Occurrence } from "../../models/Occurrence";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { getNextOccurrence } from "../time/getNextOccurrence";
import {
  getLocalTime,
  withSupportedTimeZone,
  type ZonedInstant,
} from "../time/localTime";
import {
  createAlarmOccurrence,
  getNextFiring,
  isOccurrenceSkipped,
  isSameOccurrence,
  MISSED_TIMEOUT_MS,
} from "./occurrences";

export const MAX_CATCH_UP_MS = 31 * millisecondsInDay;

type LastFiring = ActiveState["lastFirings"][string];

/** Returns the instant after which the occurrences of `alarm` have not fired yet. */
function getCursor(alarm: Alarm, activeState: ActiveState, nowMs: number) {
  const cursorMs =
    activeState.alarmsAdvancedTo ??
    (alarm.nextFireAt === null ? nowMs : Math.min(nowMs, alarm.nextFireAt - 1));
  if (cursorMs - nowMs <= MISSED_TIMEOUT_MS) {
    return Math.min(cursorMs, nowMs);
  }
  // The clock was set back at an unknown time, so iOS may have fired since then.
  const lookBackMs = nowMs - MISSED_TIMEOUT_MS;
  const firedAt = activeState.lastFirings[alarm.id]?.firedAt ?? lookBackMs;
  return firedAt <= nowMs ? Math.max(lookBackMs, firedAt) : lookBackMs;
}

/**
 * The instant of a zone change while the app was closed is unknown, so `epochMs` can
 * fall on a day before `nextFireAt`. It then counts as a firing only within the missed
 * timeout, because a false miss would disable a one-time alarm.
 */
function isPlausibleFiring(
  { nextFireAt }: Alarm,
  epochMs: number,
  nowMs: number,
): boolean {
  return (
    nextFireAt === null ||
    epochMs >= nextFireAt ||
    isSameOccurrence(epochMs, nextFireAt) ||
    nowMs - epochMs < MISSED_TIMEOUT_MS
  );
}

/** Returns the occurrences from `cursorMs` to `now`, and the first one after them. */
function findOccurrenceInstants(
  alarm: Alarm,
  cursorMs: number,
  now: ZonedInstant,
) {
  const isOneTime = alarm.repeatDays === 0;
  const dueInstants: number[] = [];
  const startMs = isOneTime
    ? cursorMs
    : Math.max(cursorMs, now.epochMs - MAX_CATCH_UP_MS);
  let epochMs = getNextOccurrence(alarm, startMs, now.timeZone);
  while (epochMs <= now.epochMs && !(isOneTime && dueInstants.length > 0)) {
    if (isPlausibleFiring(alarm, epochMs, now.epochMs)) {
      dueInstants.push(epochMs);
    }
    epochMs = getNextOccurrence(alarm, epochMs, now.timeZone);
  }
  return { dueInstants, nextOccurrenceAt: epochMs };
}

function isRepeatAfterZoneChange(
  lastFiring: LastFiring | undefined,
  firing: ZonedInstant,
): boolean {
  if (!lastFiring || lastFiring.timeZone === firing.timeZone) {
    return false;
  }
  const previousFiring = withSupportedTimeZone(
    { epochMs: lastFiring.firedAt, timeZone: lastFiring.timeZone },
    firing.timeZone,
  );
  return (
    getLocalTime(previousFiring).dayNumber >= getLocalTime(firing).dayNumber
  );
}

function advanceAlarm(
  alarm: Alarm,
  activeState: ActiveState,
  now: ZonedInstant,
): { alarm: Alarm; occurrences: Occurrence[] } {
  if (!alarm.enabled) {
    return { alarm, occurrences: [] };
  }
  const { epochMs: nowMs, timeZone } = now;
  const cursorMs = getCursor(alarm, activeState, nowMs);
  const { dueInstants, nextOccurrenceAt } = findOccurrenceInstants(
    alarm,
    cursorMs,
    now,
  );
  const occurrences = dueInstants
    .filter((epochMs) => nowMs - epochMs <= MAX_CATCH_UP_MS)
    .filter((epochMs) => !isOccurrenceSkipped(alarm, epochMs))
    .map((epochMs) => ({
      ...createAlarmOccurrence(alarm, epochMs),
      repeatsAfterZoneChange: isRepeatAfterZoneChange(
        activeState.lastFirings[alarm.id],
        { epochMs, timeZone },
      ),
    }));

  const enabled = alarm.repeatDays !== 0 || dueInstants.length === 0;
  const isSkipPending = isOccurrenceSkipped(alarm, nextOccurrenceAt);
  const nextFireAt = isSkipPending
    ? getNextFiring(alarm, nowMs, timeZone)
    : nextOccurrenceAt;
  return {
    occurrences,
    alarm: {
      ...alarm,
      enabled,
      nextFireAt: enabled ? nextFireAt : null,
      skippedOccurrenceAt: isSkipPending ? nextOccurrenceAt : null,
      earlyDismissal: isSkipPending && alarm.earlyDismissal,
      // `savedAt` is later than `now` only after the clock was set back.
      savedAt: Math.min(alarm.savedAt, nowMs),
    },
  };
}

/** Starts every occurrence that was due up to `now`, and updates `nextFireAt`. */
export function advanceAlarms(
  state: StoredState,
  now: ZonedInstant,
): StoredState {
  const { activeState } = state;
  const results = state.alarms.map((alarm) =>
    advanceAlarm(alarm, activeState, now),
  );
  const lastFirings: ActiveState["lastFirings"] = {};
  for (const { alarm, occurrences } of results) {
    const firedAt = occurrences.at(-1)?.firedAt;
    const lastFiring =
      firedAt === undefined
        ? activeState.lastFirings[alarm.id]
        : { firedAt, timeZone: now.timeZone };
    if (lastFiring) {
      lastFirings[alarm.id] = lastFiring;
    }
  }
  return updateActiveState(
    { ...state, alarms: results.map(({ alarm }) => alarm) },
    {
      alarmsAdvancedTo: now.epochMs,
      lastFirings,
      ringingOccurrences: [
        ...activeState.ringingOccurrences,
        ...results.flatMap(({ occurrences }) => occurrences),
      ],
    },
  );
}
