import type { StoredState } from "../../../src/models/StoredState";
import type { UserAction } from "../arbitraries/actions";

// Independent of `isDockAccepted` in src/core, so that a fault in it is detected.

/** Tests whether `action` scanned one of `dockIds`. Empty means any paired dock. */
export function hasScannedDock(
  action: UserAction | null,
  state: StoredState,
  dockIds: string[] = [],
): boolean {
  return state.docks.some(
    ({ id, tagUid }) =>
      tagUid === action?.tagUid &&
      (dockIds.length === 0 || dockIds.includes(id)),
  );
}
