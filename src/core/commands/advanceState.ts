import type { StopLogEntry } from "../../models/AlarmPlan";
import type { Occurrence } from "../../models/Occurrence";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { advanceAlarms } from "../alarms/advanceAlarms";
import { getMissedDeadline } from "../alarms/occurrences";
import {
  advanceRinging,
  endOccurrences,
  recordInteraction,
} from "../alarms/ringing";
import { advanceBlocks } from "../blocks/advanceBlocks";
import { ALARM_KEYS, areKeysReadable } from "../storage/storageKeys";
import { withSupportedTimeZone, type ZonedInstant } from "../time/localTime";

function advanceTo(
  state: StoredState,
  instant: ZonedInstant,
  createId: () => string,
): StoredState {
  const firedState = areKeysReadable(state, ["alarms"])
    ? advanceAlarms(state, instant)
    : state;
  return advanceRinging(
    advanceBlocks(firedState, instant, createId),
    instant.epochMs,
  );
}

/** Idempotent, because an entry is read again if `ALARM_KEYS` were unreadable. */
function applySystemStop(
  state: StoredState,
  { stoppedAtMs, endsPlainOccurrences }: StopLogEntry,
): StoredState {
  const isEnded = ({ requireDock, firedAt }: Occurrence) =>
    endsPlainOccurrences && !requireDock && firedAt <= stoppedAtMs;
  const isMissed = (item: Occurrence) => getMissedDeadline(item) <= stoppedAtMs;
  const ringingState = endOccurrences(state, isMissed, "missed", stoppedAtMs);
  return recordInteraction(
    endOccurrences(ringingState, isEnded, "stop", stoppedAtMs),
    stoppedAtMs,
  );
}

/**
 * Applies the firings, session boundaries, missed deadlines and `stopLog` entries up
 * to `now`. A record carries the instant of its event, not `now`.
 */
export function advanceState(
  state: StoredState,
  now: ZonedInstant,
  stopLog: readonly StopLogEntry[],
  createId: () => string,
): StoredState {
  let nextState = state;
  // Searches by equality: after the clock was set back, an applied entry can look new.
  const lastAppliedIndex = stopLog.findIndex(
    ({ stoppedAtMs }) => stoppedAtMs === state.activeState.lastAppliedStopAt,
  );
  for (const entry of stopLog.slice(lastAppliedIndex + 1)) {
    const { stoppedAtMs, timeZone } = entry;
    // An entry is later than `now` only if the clock has been set back since.
    if (stoppedAtMs > now.epochMs) {
      continue;
    }
    const { alarmsAdvancedTo, blocksAdvancedTo } = nextState.activeState;
    const advancedTo = Math.max(alarmsAdvancedTo ?? 0, blocksAdvancedTo ?? 0);
    if (stoppedAtMs > advancedTo || advancedTo > now.epochMs) {
      const instant = withSupportedTimeZone(
        { epochMs: stoppedAtMs, timeZone },
        now.timeZone,
      );
      nextState = advanceTo(nextState, instant, createId);
    }
    nextState = applySystemStop(nextState, entry);
    if (areKeysReadable(state, ALARM_KEYS)) {
      nextState = updateActiveState(nextState, {
        lastAppliedStopAt: stoppedAtMs,
      });
    }
  }
  return advanceTo(nextState, now, createId);
}
