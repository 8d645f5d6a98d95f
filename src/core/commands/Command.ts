import type { Permissions } from "../../models/Permissions";
import type { Refusal } from "../../models/Refusal";
import type { StorageKey, StoredState } from "../../models/StoredState";
import type { ZonedInstant } from "../time/localTime";

export interface CommandContext {
  now: ZonedInstant;
  createId: () => string;
  permissions: Permissions;
  /** The tag that the user scanned for this command. */
  scannedTagUid: string | null;
}

/** Every change to the stored state is a command. `runCommandAtom` executes it. */
export interface Command {
  /**
   * - "edit" takes effect once it is saved, and is refused while anything rings.
   * - "blockEdit" is an edit that is also refused if iOS rejects its blocks.
   * - "immediate" takes effect before it is saved, and even if the save fails.
   */
  mode: "edit" | "blockEdit" | "immediate";
  /** The command is refused if one of these keys is unreadable. */
  requiredKeys: readonly StorageKey[];
  /**
   * Whether it counts as an interaction with what rings, even if it is refused.
   * While anything rings, only an interaction updates the alarms that iOS holds.
   */
  isInteraction?: boolean;
  /** Pure. `state` has been advanced to `context.now`. */
  applyRule(state: StoredState, context: CommandContext): StoredState | Refusal;
}
