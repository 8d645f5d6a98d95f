import type { BlockGroup } from "../../models/BlockGroup";
import { findById } from "../../models/recordLists";
import { isRefusal } from "../../models/Refusal";
import type { StoredState } from "../../models/StoredState";
import { isSleepBlockActive } from "../blocks/windows";
import type { Command, CommandContext } from "./Command";

/**
 * Dry-runs `command`, and returns the group that the sleep block of the alarm with
 * `alarmId` would then block at once.
 */
export function findGroupBlockedByCommand(
  state: StoredState,
  command: Command,
  alarmId: string,
  context: CommandContext,
): BlockGroup | undefined {
  // The edit lock only defers the command until a scan, so the dry run ignores it.
  const result = command.applyRule(
    { ...state, settings: { ...state.settings, editLock: 0 } },
    context,
  );
  if (isRefusal(result)) {
    return undefined;
  }
  const alarm = findById(result.alarms, alarmId);
  return alarm?.sleepBlock && isSleepBlockActive(result, alarm, context.now)
    ? findById(result.blockGroups, alarm.sleepBlock.groupId)
    : undefined;
}
