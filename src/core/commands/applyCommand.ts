import isEqual from "fast-deep-equal";

import { isRefusal, type Refusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { isRinging } from "../alarms/ringing";
import { advanceBlocks } from "../blocks/advanceBlocks";
import { areKeysReadable } from "../storage/storageKeys";
import { advanceState } from "./advanceState";
import type { Command, CommandContext } from "./Command";
import { removeDanglingReferences } from "./removeDanglingReferences";

/** Pure. `state` must have been advanced to `context.now`. */
export function applyCommand(
  state: StoredState,
  command: Command,
  context: CommandContext,
): StoredState | Refusal {
  if (!areKeysReadable(state, command.requiredKeys)) {
    return { code: "storageUnreadable" };
  }
  if (command.mode !== "immediate" && isRinging(state)) {
    return { code: "alarmRinging" };
  }
  const result = command.applyRule(state, context);
  if (isRefusal(result)) {
    return result;
  }
  // Advancing to the same instant derives `nextFireAt` and the scheduled sessions
  // from the changed records, so that no rule has to.
  const { now, createId } = context;
  const consistentState = removeDanglingReferences(result, now.epochMs);
  if (!isEqual(consistentState.alarms, state.alarms)) {
    return advanceState(consistentState, now, [], createId);
  }
  return isEqual(consistentState, state)
    ? state
    : advanceBlocks(consistentState, now, createId);
}
