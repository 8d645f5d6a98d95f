import { millisecondsInHour } from "date-fns/constants";

import type { LiveActivityContent } from "../../../src/core/platform/LiveActivityController";
import type { PhoneState } from "../PhoneState";

const MAX_ACTIVE_MS = 8 * millisecondsInHour;
const MAX_VISIBLE_MS = 12 * millisecondsInHour;

export interface LockScreenActivity extends LiveActivityContent {
  isFinished: boolean;
}

function listYoungerThan(
  state: PhoneState,
  maxAgeMs: number,
): LiveActivityContent[] {
  return state.liveActivities
    .filter(({ startElapsedMs }) => state.elapsedMs - startElapsedMs < maxAgeMs)
    .map(({ content }) => content);
}

export function listActiveActivities(state: PhoneState): LiveActivityContent[] {
  return listYoungerThan(state, MAX_ACTIVE_MS);
}

/** A finished activity shows its `finishedTitle` as `title`. */
export function listLockScreenActivities(
  state: PhoneState,
): LockScreenActivity[] {
  return listYoungerThan(state, MAX_VISIBLE_MS).map((content) => {
    const isFinished = content.endMs !== null && content.endMs <= state.epochMs;
    return {
      ...content,
      isFinished,
      title: isFinished ? content.finishedTitle : content.title,
    };
  });
}
