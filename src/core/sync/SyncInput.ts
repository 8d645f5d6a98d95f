import type { StopLogEntry } from "../../models/AlarmPlan";
import type { Permissions } from "../../models/Permissions";
import type { StoredState } from "../../models/StoredState";
import type { ZonedInstant } from "../time/localTime";

/** The outcome of the latest command, from which the device is synced. */
export interface SyncInput {
  state: StoredState;
  /** The instant that `state` has been advanced to. */
  now: ZonedInstant;
  permissions: Permissions;
  /** Whether the user has interacted with what rings since the previous sync. */
  hasInteraction: boolean;
  /** The stop log entries whose effects have been saved. */
  savedStopLog: readonly StopLogEntry[];
}
