import { findById } from "../../models/recordLists";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { endSession, listBlockingSessions } from "../blocks/sessions";
import { resolveSound } from "../sounds/builtInSounds";
import { areKeysReadable } from "../storage/storageKeys";

/** Also clears each dock requirement if `state.docks` is empty. */
function removeDockReferences(state: StoredState): StoredState {
  const hasDock = state.docks.length > 0;
  const updateRequirement = <
    Item extends { requireDock: boolean; acceptedDockIds: string[] },
  >(
    item: Item,
  ): Item => ({
    ...item,
    requireDock: item.requireDock && hasDock,
    acceptedDockIds: item.acceptedDockIds.filter((dockId) =>
      findById(state.docks, dockId),
    ),
  });
  const { ringingOccurrences, sessions } = state.activeState;
  return updateActiveState(
    {
      ...state,
      alarms: state.alarms.map((alarm) => ({
        ...updateRequirement(alarm),
        sleepBlock: hasDock ? alarm.sleepBlock : null,
      })),
      blockGroups: state.blockGroups.map((group) => ({
        ...group,
        requireDockToUnlock: group.requireDockToUnlock && hasDock,
      })),
    },
    {
      ringingOccurrences: ringingOccurrences.map(updateRequirement),
      sessions: sessions.map((session) => ({
        ...session,
        requireDockToCancel: session.requireDockToCancel && hasDock,
        ringAtEnd: session.ringAtEnd && hasDock,
      })),
    },
  );
}

function removeSoundReferences(state: StoredState): StoredState {
  return {
    ...state,
    alarms: state.alarms.map((alarm) => ({
      ...alarm,
      soundId: resolveSound(state.sounds, alarm.soundId).id,
    })),
  };
}

function removeGroupReferences(state: StoredState, nowMs: number): StoredState {
  const hasGroup = (groupId: string | null) =>
    findById(state.blockGroups, groupId) !== undefined;
  const nextState = listBlockingSessions(state)
    .filter(({ groupId }) => !hasGroup(groupId))
    .reduce(
      (currentState, session) =>
        endSession(currentState, session, "cancel", nowMs),
      state,
    );
  const needsDefaultGroup =
    areKeysReadable(state, ["settings"]) &&
    !hasGroup(state.settings.defaultGroupId);
  return {
    ...nextState,
    schedules: state.schedules.filter(({ groupId }) => hasGroup(groupId)),
    docks: state.docks.map((dock) =>
      hasGroup(dock.groupId) ? dock : { ...dock, groupId: null },
    ),
    alarms: state.alarms.map((alarm) =>
      alarm.sleepBlock && !hasGroup(alarm.sleepBlock.groupId)
        ? { ...alarm, sleepBlock: null }
        : alarm,
    ),
    settings: needsDefaultGroup
      ? { ...state.settings, defaultGroupId: state.blockGroups[0]?.id ?? null }
      : state.settings,
  };
}

/**
 * Updates the records that refer to a removed dock, sound or group, and makes the
 * first group the default if there is none. An unreadable list is not an empty one.
 */
export function removeDanglingReferences(
  state: StoredState,
  nowMs: number,
): StoredState {
  let nextState = state;
  if (areKeysReadable(state, ["docks"])) {
    nextState = removeDockReferences(nextState);
  }
  if (areKeysReadable(state, ["sounds"])) {
    nextState = removeSoundReferences(nextState);
  }
  if (areKeysReadable(state, ["blockGroups"])) {
    nextState = removeGroupReferences(nextState, nowMs);
  }
  return nextState;
}
