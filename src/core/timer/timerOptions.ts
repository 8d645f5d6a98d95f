import type { BlockGroup } from "../../models/BlockGroup";
import { findById } from "../../models/recordLists";
import type { ActiveSession, TimerOptions } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";

const DEFAULT_TIMER_OPTIONS: TimerOptions = {
  durationMin: 25,
  groupId: null,
  requireDockToCancel: false,
  ringAtEnd: false,
};

/** Returns why a timer cannot block `group`, or undefined if it can. */
export function getGroupUnavailability(
  group: BlockGroup,
  sessions: readonly ActiveSession[],
): "groupSelectionMissing" | "groupActive" | undefined {
  if (group.selection === null) {
    return "groupSelectionMissing";
  }
  return sessions.some(({ groupId }) => groupId === group.id)
    ? "groupActive"
    : undefined;
}

/** Returns the options of the last timer, without a group that is unavailable now. */
export function getInitialTimerOptions(state: StoredState): TimerOptions {
  const options = state.settings.lastTimerOptions ?? DEFAULT_TIMER_OPTIONS;
  const group = findById(state.blockGroups, options.groupId);
  const isGroupAvailable =
    group && !getGroupUnavailability(group, state.activeState.sessions);
  return isGroupAvailable ? options : { ...options, groupId: null };
}
