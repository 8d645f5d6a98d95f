import type { BlockGroup } from "../../models/BlockGroup";
import type { StoredState } from "../../models/StoredState";
import { containsInstant } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { findGroupSession, findRunningPause } from "./sessions";
import { findCurrentOrNextWindow } from "./windows";

export interface GroupStatus {
  kind:
    | "syncFailed"
    | "selectionMissing"
    | "blocked"
    | "paused"
    | "released"
    | "idle";
  /** When the status changes by itself; null if it does not. */
  endMs: number | null;
}

/** A group in `failedGroupIds` is never "blocked", because iOS has not set its shields. */
export function getGroupStatus(
  state: StoredState,
  group: BlockGroup,
  failedGroupIds: readonly string[],
  now: ZonedInstant,
): GroupStatus {
  if (group.selection === null) {
    return { kind: "selectionMissing", endMs: null };
  }
  if (failedGroupIds.includes(group.id)) {
    return { kind: "syncFailed", endMs: null };
  }
  const session = findGroupSession(state, group.id);
  if (session) {
    const pause = findRunningPause(session, now.epochMs);
    return pause
      ? { kind: "paused", endMs: pause.endMs }
      : { kind: "blocked", endMs: session.plannedEnd };
  }
  const release = state.activeState.releasedWindows.find(
    (item) => item.groupId === group.id && containsInstant(item, now.epochMs),
  );
  if (release) {
    return { kind: "released", endMs: release.endMs };
  }
  const nextWindow = findCurrentOrNextWindow(state, group.id, now);
  return { kind: "idle", endMs: nextWindow?.startMs ?? null };
}
