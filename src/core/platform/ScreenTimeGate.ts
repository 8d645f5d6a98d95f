import type { Selection } from "../../models/BlockGroup";
import type { BlockPlan, Restrictions } from "../../models/BlockPlan";
import type { PermissionStatus } from "../../models/Permissions";
import type { Unsubscribe } from "./Clock";

/** iOS monitors at most this many activities for the app and its extensions. */
export const MAX_ACTIVITY_COUNT = 20;

export interface ScreenTimeGate {
  /** Reads "notDetermined" for a moment after each launch, even if granted. */
  getAuthorizationStatus(): Promise<PermissionStatus>;
  /** Resolves to "denied" if the user declines. Shows no prompt if granted. */
  requestAuthorization(): Promise<PermissionStatus>;
  /** Shows the system picker, prefilled from `token`. Cancel resolves to null. */
  pickSelection(token: string | null): Promise<Selection | null>;
  /** A null `token` applies the restrictions and no shield, as a pause does. */
  applyShield(
    groupId: string,
    token: string | null,
    restrictions: Restrictions,
  ): Promise<void>;
  /** Removes the group's shields and restrictions. */
  clearShield(groupId: string): Promise<void>;
  /** Resolves to null if no plan is stored or the stored one does not decode. */
  getBlockPlan(): Promise<BlockPlan | null>;
  /**
   * Clears the groups that only the previous plan has, stores `plan`, stops the
   * activities that it does not name, then starts the missing ones. Rejects if
   * iOS refuses an activity.
   */
  setBlockPlan(plan: BlockPlan): Promise<void>;
  /** The names of the activities that iOS monitors. */
  getActivityNames(): Promise<string[]>;
  /** iOS does not report every revocation, so also read the status on foreground. */
  onRevoked(listener: () => void): Unsubscribe;
}
