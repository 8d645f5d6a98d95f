import { type Dock, MAX_DOCK_COUNT } from "../../models/Dock";
import { removeById } from "../../models/recordLists";
import type { DockDependent, Refusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";

/** A 4-byte UID that starts with 08 is generated anew for each read. */
const RANDOM_UID_PATTERN = /^08[0-9A-F]{6}$/i;

export function findDockByTagUid(
  docks: readonly Dock[],
  tagUid: string | null,
): Dock | undefined {
  return docks.find((dock) => dock.tagUid === tagUid?.toUpperCase());
}

/** Empty `acceptedDockIds` accepts any paired dock. */
export function isDockAccepted(
  acceptedDockIds: readonly string[],
  dock: Dock,
): boolean {
  return acceptedDockIds.length === 0 || acceptedDockIds.includes(dock.id);
}

export function validateDockCount(docks: readonly Dock[]): Refusal | null {
  return docks.length >= MAX_DOCK_COUNT ? { code: "dockLimitReached" } : null;
}

export function validateNewTag(
  docks: readonly Dock[],
  tagUid: string,
): Refusal | null {
  if (RANDOM_UID_PATTERN.test(tagUid)) {
    return { code: "tagUidRandom" };
  }
  const pairedDock = findDockByTagUid(docks, tagUid);
  return pairedDock
    ? { code: "tagAlreadyPaired", dockName: pairedDock.name }
    : null;
}

export function listDockDependents(
  state: StoredState,
  dockId: string,
): DockDependent[] {
  const otherDocks = removeById(state.docks, dockId);
  const alarmDependents = state.alarms
    .filter(
      ({ requireDock, acceptedDockIds }) =>
        requireDock &&
        !otherDocks.some((dock) => isDockAccepted(acceptedDockIds, dock)),
    )
    .map(({ id }): DockDependent => ({ kind: "alarm", id }));
  if (otherDocks.length > 0) {
    return alarmDependents;
  }
  return [
    ...alarmDependents,
    ...state.blockGroups
      .filter((group) => group.requireDockToUnlock)
      .map(({ id }): DockDependent => ({ kind: "group", id })),
    ...state.activeState.sessions
      .filter((session) => session.requireDockToCancel || session.ringAtEnd)
      .map(({ id }): DockDependent => ({ kind: "timer", id })),
  ];
}
