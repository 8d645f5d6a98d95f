import { findById } from "../../models/recordLists";
import type { ActiveSession } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import type { ZonedInstant } from "../time/localTime";
import { findGroupSession } from "./sessions";
import { findActiveSleepAlarm, findOpenWindow } from "./windows";

/** A sleep block requires the dock even if its group does not. */
function isDockRequiredForGroup(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): boolean {
  return (
    findById(state.blockGroups, groupId)?.requireDockToUnlock === true ||
    findActiveSleepAlarm(state, groupId, now) !== undefined
  );
}

export function isDockRequiredToEnd(
  state: StoredState,
  session: ActiveSession,
  now: ZonedInstant,
): boolean {
  return session.kind === "timer" || session.groupId === null
    ? session.requireDockToCancel
    : isDockRequiredForGroup(state, session.groupId, now);
}

/** Tests whether the group and its schedules are read-only. */
export function isGroupLocked(
  state: StoredState,
  groupId: string,
  now: ZonedInstant,
): boolean {
  const session = findGroupSession(state, groupId);
  if (!session) {
    return false;
  }
  // A timer that needs no dock can run while a window that needs one is open.
  return (
    isDockRequiredToEnd(state, session, now) ||
    (isDockRequiredForGroup(state, groupId, now) &&
      findOpenWindow(state, groupId, now) !== undefined)
  );
}

/** Tests whether any block or timer currently needs the dock to end. */
export function isBlockLockActive(
  state: StoredState,
  now: ZonedInstant,
): boolean {
  return state.activeState.sessions.some((session) =>
    session.groupId === null
      ? session.requireDockToCancel
      : isGroupLocked(state, session.groupId, now),
  );
}
