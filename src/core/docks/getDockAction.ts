import type { BlockGroup } from "../../models/BlockGroup";
import type { Permissions } from "../../models/Permissions";
import type { StoredState } from "../../models/StoredState";
import {
  endBlockingSessionsWithDock,
  findGroupSession,
  listBlockingSessions,
} from "../blocks/sessions";
import { findCurrentOrNextWindow } from "../blocks/windows";
import {
  areKeysReadable,
  LOCK_KEYS,
  SESSION_KEYS,
} from "../storage/storageKeys";
import type { ZonedInstant } from "../time/localTime";

export interface DockTarget {
  group: BlockGroup;
  /** The docks whose scan blocks `group`. */
  dockNames: string[];
}

export interface UnblockAction {
  kind: "unblock";
  groupNames: string[];
  endsTimer: boolean;
  /** The first window of these groups that the scan does not release. */
  nextBlock: { groupName: string; startMs: number } | undefined;
}

/** What the dock button on Home does. */
export type DockAction =
  | { kind: "unreadable" | "pairDock" | "createGroup" | "allowScreenTime" }
  | { kind: "chooseApps"; group: BlockGroup }
  | { kind: "block"; targets: [DockTarget, ...DockTarget[]] }
  | UnblockAction;

function createUnblockAction(
  state: StoredState,
  now: ZonedInstant,
): UnblockAction {
  const sessions = listBlockingSessions(state);
  const groups = state.blockGroups.filter(({ id }) =>
    findGroupSession(state, id),
  );
  const stateAfterScan = endBlockingSessionsWithDock(state, now);
  const [nextBlock] = groups
    .flatMap(({ id, name }) => {
      const window = findCurrentOrNextWindow(stateAfterScan, id, now);
      return window ? { groupName: name, startMs: window.startMs } : [];
    })
    .sort((first, second) => first.startMs - second.startMs);
  return {
    kind: "unblock",
    groupNames: groups.map(({ name }) => name),
    endsTimer: sessions.some(({ kind }) => kind === "timer"),
    nextBlock,
  };
}

function listDockTargets({
  blockGroups,
  docks,
  settings,
}: StoredState): DockTarget[] {
  return blockGroups
    .map((group) => ({
      group,
      dockNames: docks
        .filter(
          ({ groupId }) => (groupId ?? settings.defaultGroupId) === group.id,
        )
        .map(({ name }) => name),
    }))
    .filter(({ dockNames }) => dockNames.length > 0);
}

export function getDockAction(
  state: StoredState,
  permissions: Permissions,
  now: ZonedInstant,
): DockAction {
  const isBlocking = listBlockingSessions(state).length > 0;
  // Unblocking does not depend on the settings.
  if (!areKeysReadable(state, isBlocking ? SESSION_KEYS : LOCK_KEYS)) {
    return { kind: "unreadable" };
  }
  if (state.docks.length === 0) {
    return { kind: "pairDock" };
  }
  if (isBlocking) {
    return createUnblockAction(state, now);
  }
  const [firstTarget, ...otherTargets] = listDockTargets(state);
  if (!firstTarget) {
    return { kind: "createGroup" };
  }
  if (permissions.screenTime !== "granted") {
    return { kind: "allowScreenTime" };
  }
  return [firstTarget, ...otherTargets].some(({ group }) => group.selection)
    ? { kind: "block", targets: [firstTarget, ...otherTargets] }
    : { kind: "chooseApps", group: firstTarget.group };
}
