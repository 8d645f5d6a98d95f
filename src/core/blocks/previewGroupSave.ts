import type { BlockGroup } from "../../models/BlockGroup";
import { isRefusal } from "../../models/Refusal";
import type { Schedule } from "../../models/Schedule";
import type { StoredState } from "../../models/StoredState";
import { applyCommand } from "../commands/applyCommand";
import type { CommandContext } from "../commands/Command";
import { saveGroup } from "../commands/groupCommands";
import { isGroupLocked } from "./locks";
import { findGroupSession } from "./sessions";
import { findOpenWindow } from "./windows";

interface ImmediateBlock {
  /** Null if the block does not end by itself. */
  endMs: number | null;
  requiresDock: boolean;
}

/**
 * Returns the block that `saveGroup` would start, reschedule or lock at once.
 * Returns null if the save has no such effect or would be refused.
 */
export function previewGroupSave(
  state: StoredState,
  group: BlockGroup,
  schedules: Schedule[],
  context: CommandContext,
): ImmediateBlock | null {
  const { now } = context;
  const nextState = applyCommand(state, saveGroup(group, schedules), context);
  if (isRefusal(nextState)) {
    return null;
  }
  const session = findGroupSession(nextState, group.id);
  const window = findOpenWindow(nextState, group.id, now);
  const changesWindow =
    window !== undefined &&
    window.endMs !== findOpenWindow(state, group.id, now)?.endMs;
  const requiresDock = isGroupLocked(nextState, group.id, now);
  if (!session || !(changesWindow || requiresDock)) {
    return null;
  }
  // An open window continues the block when the session's timer expires.
  const endMs =
    session.plannedEnd && Math.max(session.plannedEnd, window?.endMs ?? 0);
  return { endMs, requiresDock };
}
