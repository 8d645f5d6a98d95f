import type { Occurrence } from "../../models/Occurrence";
import { findById } from "../../models/recordLists";
import type { StoredState } from "../../models/StoredState";
import { findGroupSession } from "../blocks/sessions";
import { areKeysReadable, BLOCK_KEYS } from "../storage/storageKeys";

export interface SleepBlockStatus {
  groupId: string;
  groupName: string;
  /** Null if the group is no longer blocked. */
  endsAt: number | null;
}

export interface DismissalSummary {
  source: Occurrence["source"];
  /** From the firing to the dismissal. */
  durationMs: number;
  sleepBlocks: SleepBlockStatus[];
}

/** Omits a group that stays blocked for a reason other than its schedules. */
function listSleepBlockStatuses(
  state: StoredState,
  occurrences: readonly Occurrence[],
): SleepBlockStatus[] {
  // Shields stay as they are while a key is unreadable, so their end is unknown.
  if (!areKeysReadable(state, BLOCK_KEYS)) {
    return [];
  }
  const groupIds = occurrences.map(
    ({ sourceId }) => findById(state.alarms, sourceId)?.sleepBlock?.groupId,
  );
  return state.blockGroups
    .filter(({ id }) => groupIds.includes(id))
    .flatMap(({ id: groupId, name: groupName }): SleepBlockStatus[] => {
      const session = findGroupSession(state, groupId);
      if (!session) {
        return [{ groupId, groupName, endsAt: null }];
      }
      return session.kind === "scheduled" && session.plannedEnd !== null
        ? [{ groupId, groupName, endsAt: session.plannedEnd }]
        : [];
    });
}

/** `state` is the state after `occurrences` were dismissed. Null if there were none. */
export function summarizeDismissal(
  state: StoredState,
  occurrences: readonly Occurrence[],
  dismissedAt: number,
): DismissalSummary | null {
  const occurrence =
    occurrences.find(({ source }) => source === "alarm") ?? occurrences[0];
  return occurrence
    ? {
        source: occurrence.source,
        durationMs: Math.max(0, dismissedAt - occurrence.firedAt),
        sleepBlocks: listSleepBlockStatuses(state, occurrences),
      }
    : null;
}
