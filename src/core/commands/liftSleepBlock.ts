import { millisecondsInMinute } from "date-fns/constants";

import type { Alarm } from "../../models/Alarm";
import type { StoredState } from "../../models/StoredState";
import { endSession, findGroupSession } from "../blocks/sessions";
import { overrideSleepWindow } from "../blocks/sleepWindows";
import { findOpenWindow } from "../blocks/windows";
import { areKeysReadable, BLOCK_KEYS } from "../storage/storageKeys";
import type { ZonedInstant } from "../time/localTime";

/** A dock dismissal ends the sleep block after its extra minutes, a pass at once. */
export function liftSleepBlock(
  state: StoredState,
  alarm: Alarm,
  occurrenceAt: number,
  method: "dock" | "pass",
  now: ZonedInstant,
): StoredState {
  if (alarm.sleepBlock === null) {
    return state;
  }
  const { groupId, extraMin } = alarm.sleepBlock;
  const delayMs = method === "dock" ? extraMin * millisecondsInMinute : 0;
  const endMs = now.epochMs + delayMs;
  const nextState = overrideSleepWindow(state, alarm, occurrenceAt, endMs);

  const session = findGroupSession(nextState, groupId);
  const endsSession =
    session?.kind === "scheduled" &&
    areKeysReadable(state, BLOCK_KEYS) &&
    !findOpenWindow(nextState, groupId, now);
  return endsSession
    ? endSession(nextState, session, method, now.epochMs)
    : nextState;
}
