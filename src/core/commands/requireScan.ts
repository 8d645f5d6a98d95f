import type { Alarm } from "../../models/Alarm";
import type { Dock } from "../../models/Dock";
import { isRefusal, type Refusal, type ScanReason } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { getEditLockDockIds } from "../alarms/editLock";
import { findDockByTagUid, isDockAccepted } from "../docks/docks";
import type { CommandContext } from "./Command";

/** Returns the scanned dock if it is one of `dockIds`. Empty means any paired dock. */
export function requireScannedDock(
  state: StoredState,
  { scannedTagUid }: CommandContext,
  dockIds: string[] = [],
  reason: ScanReason = "action",
): Dock | Refusal {
  if (state.docks.length === 0) {
    return { code: "dockRequired" };
  }
  if (scannedTagUid === null) {
    return { code: "scanRequired", reason, dockIds };
  }
  const dock = findDockByTagUid(state.docks, scannedTagUid);
  return dock && isDockAccepted(dockIds, dock)
    ? dock
    : { code: "dockNotAccepted" };
}

/** Like `requireScannedDock`, for a rule that does not need the dock itself. */
export function validateScan(
  ...parameters: Parameters<typeof requireScannedDock>
): Refusal | null {
  const result = requireScannedDock(...parameters);
  return isRefusal(result) ? result : null;
}

/** Requires a scan while any of `alarms` is edit-locked. */
export function validateEditLock(
  state: StoredState,
  context: CommandContext,
  alarms: readonly Alarm[] = state.alarms,
): Refusal | null {
  const dockIds = getEditLockDockIds(state, alarms, context.now.epochMs);
  return dockIds && validateScan(state, context, dockIds, "editLock");
}
