import { SAMPLE_TAG_UIDS } from "../../dev/phone/sampleTags";
import { createSelection } from "../../dev/phone/selections";
import { listScheduledAlarms } from "../../src/core/alarms/occurrences";
import {
  deleteAlarm,
  saveAlarm,
  setAlarmEnabled,
} from "../../src/core/commands/alarmCommands";
import type { Command } from "../../src/core/commands/Command";
import { pairDock, unpairDock } from "../../src/core/commands/dockCommands";
import { deleteGroup, saveGroup } from "../../src/core/commands/groupCommands";
import {
  dismissEarly,
  skipNextOccurrence,
  undoSkip,
} from "../../src/core/commands/occurrenceCommands";
import { spendPass } from "../../src/core/commands/passCommands";
import {
  dismissWithDock,
  stopRinging,
} from "../../src/core/commands/ringingCommands";
import {
  blockGroup,
  blockWithDock,
  pauseSession,
  resumeSession,
  stopSession,
  unblockAllWithDock,
} from "../../src/core/commands/sessionCommands";
import {
  setEditLock,
  setPassAllowance,
} from "../../src/core/commands/settingsCommands";
import {
  cancelTestAlarm,
  startTestAlarm,
} from "../../src/core/commands/testAlarmCommands";
import { startTimer } from "../../src/core/commands/timerCommands";
import { findById } from "../../src/models/recordLists";
import type { StoredState } from "../../src/models/StoredState";
import { buildGroup } from "../support/builders";
import type { UserAction } from "./arbitraries/actions";
import { ALARM_IDS, GROUP_IDS } from "./arbitraries/records";

const PASS_REASON = "Away from the dock";

function selectItem<Item>(
  items: readonly Item[],
  index: number,
): Item | undefined {
  return items[index % items.length];
}

/**
 * Returns the ids that `action` applies to, with a preference for the next alarm and
 * the newest session, which the locks protect. An id that no record has is refused.
 */
export function selectTargets(
  { name, index, tagUid }: UserAction,
  state: StoredState,
) {
  const alarmIds =
    name === "saveAlarm" ? ALARM_IDS : state.alarms.map(({ id }) => id);
  // The stored order depends on when the app ran.
  const sessions = [...state.activeState.sessions].sort(
    (first, second) =>
      first.startedAt - second.startedAt ||
      `${first.groupId}`.localeCompare(`${second.groupId}`),
  );
  const session =
    index % 2 === 0 ? sessions.at(-1) : selectItem(sessions, index);
  return {
    alarmId:
      (name === "dismissEarly" || index % 3 === 0
        ? listScheduledAlarms(state.alarms)[0]?.id
        : selectItem(alarmIds, index)) ?? "",
    groupId: selectItem(GROUP_IDS, index) ?? "",
    dockId:
      (state.docks.find((dock) => dock.tagUid === tagUid) ?? state.docks[0])
        ?.id ?? "",
    sessionId: session?.id ?? "",
    sessionGroupId: session?.groupId,
  };
}

/** Returns null for an action that is not a command. */
export function createCommand(
  action: UserAction,
  state: StoredState,
  tokenGeneration: number,
): Command | null {
  const { alarmId, groupId, dockId, sessionId } = selectTargets(action, state);
  switch (action.name) {
    case "saveAlarm":
      return saveAlarm({ ...action.alarm, id: alarmId });
    case "toggleAlarm":
      return setAlarmEnabled(
        alarmId,
        !findById(state.alarms, alarmId)?.enabled,
      );
    case "deleteAlarm":
      return deleteAlarm(alarmId);
    case "skipNextOccurrence":
      return skipNextOccurrence(alarmId);
    case "undoSkip":
      return undoSkip(alarmId);
    case "dismissEarly":
      return dismissEarly(alarmId);
    case "startTestAlarm":
      return startTestAlarm();
    case "cancelTestAlarm":
      return cancelTestAlarm();
    case "dismissWithDock":
      return dismissWithDock();
    case "stopRinging":
      return stopRinging();
    case "spendPassOnRinging":
      return spendPass({ kind: "ringing" }, PASS_REASON);
    case "spendPassOnSession":
      return spendPass({ kind: "session", sessionId }, PASS_REASON);
    case "saveGroup":
      return saveGroup(
        buildGroup({
          id: groupId,
          requireDockToUnlock: action.group.requireDockToUnlock,
          selection: createSelection({ apps: ["Clips"] }, tokenGeneration),
        }),
        action.group.schedules.map((fields, index) => ({
          ...fields,
          id: `${groupId}.${index}`,
          groupId,
        })),
      );
    case "deleteGroup":
      return deleteGroup(groupId);
    case "blockGroup":
      return blockGroup(groupId);
    case "blockWithDock":
      return blockWithDock();
    case "unblockAllWithDock":
      return unblockAllWithDock();
    case "stopSession":
      return stopSession(sessionId);
    case "pauseSession":
      return pauseSession(sessionId, action.durationMin);
    case "resumeSession":
      return resumeSession(sessionId);
    case "startTimer":
      return startTimer(action.timer);
    case "pairDock":
      return pairDock(Object.values(SAMPLE_TAG_UIDS)[action.index % 3], "Dock");
    case "unpairDock":
      return unpairDock(dockId);
    case "setPassAllowance":
      return setPassAllowance(action.passCount);
    case "setEditLock":
      return setEditLock(action.editLock);
    case "openApp":
    case "retryStorage":
      return null;
  }
}
