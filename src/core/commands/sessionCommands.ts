import { millisecondsInMinute } from "date-fns/constants";

import { findById } from "../../models/recordLists";
import { isRefusal, type Refusal } from "../../models/Refusal";
import type { ActiveSession, PAUSE_MINUTES } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import { isDockRequiredToEnd } from "../blocks/locks";
import {
  clipPauses,
  createSession,
  endBlockingSessionsWithDock,
  endSession,
  endSessionAndRelease,
  findGroupSession,
  findRunningPause,
  upsertSession,
} from "../blocks/sessions";
import { LOCK_KEYS, SESSION_KEYS } from "../storage/storageKeys";
import type { Command, CommandContext } from "./Command";
import { requireScannedDock, validateScan } from "./requireScan";

export function validateGroupCanStart(
  state: StoredState,
  groupId: string | null,
  { permissions }: CommandContext,
): Refusal | null {
  const group = findById(state.blockGroups, groupId);
  if (!group) {
    return { code: "groupRequired" };
  }
  if (permissions.screenTime !== "granted") {
    return { code: "screenTimeRequired" };
  }
  if (group.selection === null) {
    return { code: "selectionEmpty" };
  }
  return findGroupSession(state, group.id)
    ? { code: "groupAlreadyActive" }
    : null;
}

function startTapSession(
  state: StoredState,
  groupId: string | null,
  context: CommandContext,
): StoredState | Refusal {
  const session = createSession({
    id: context.createId(),
    kind: "tap",
    groupId,
    startedAt: context.now.epochMs,
  });
  return (
    validateGroupCanStart(state, groupId, context) ??
    upsertSession(state, session)
  );
}

/** "Block now", which needs no scan. */
export function blockGroup(groupId: string): Command {
  return {
    mode: "blockEdit",
    requiredKeys: SESSION_KEYS,
    applyRule: (state, context) => startTapSession(state, groupId, context),
  };
}

/** Blocks the scanned dock's group, else the default group. */
export function blockWithDock(): Command {
  return {
    mode: "blockEdit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      const dock = requireScannedDock(state, context);
      if (isRefusal(dock)) {
        return dock;
      }
      const groupId = dock.groupId ?? state.settings.defaultGroupId;
      return startTapSession(state, groupId, context);
    },
  };
}

/** Ends every block and blocking timer. */
export function unblockAllWithDock(): Command {
  return {
    mode: "immediate",
    requiredKeys: SESSION_KEYS,
    isInteraction: true,
    applyRule: (state, context) =>
      validateScan(state, context) ??
      endBlockingSessionsWithDock(state, context.now),
  };
}

function createSessionCommand(
  sessionId: string,
  mode: Command["mode"],
  applyRule: (
    state: StoredState,
    session: ActiveSession,
    context: CommandContext,
  ) => StoredState | Refusal,
): Command {
  return {
    mode,
    requiredKeys: SESSION_KEYS,
    isInteraction: mode === "immediate",
    applyRule(state, context) {
      const session = findById(state.activeState.sessions, sessionId);
      return session
        ? applyRule(state, session, context)
        : { code: "sessionEnded" };
    },
  };
}

/** Unlock or Stop on a block, and Cancel on a timer. Needs a scan if the session does. */
export function stopSession(sessionId: string): Command {
  return createSessionCommand(
    sessionId,
    "immediate",
    (state, session, context) => {
      const { now } = context;
      if (isDockRequiredToEnd(state, session, now)) {
        return (
          validateScan(state, context) ??
          endSessionAndRelease(state, session, "dock", now)
        );
      }
      // A timer releases no window, or a short one could end a block that needs the dock.
      return session.kind === "timer"
        ? endSession(state, session, "cancel", now.epochMs)
        : endSessionAndRelease(state, session, "cancel", now);
    },
  );
}

export function pauseSession(
  sessionId: string,
  durationMin: (typeof PAUSE_MINUTES)[number],
): Command {
  return createSessionCommand(
    sessionId,
    "blockEdit",
    (state, session, context) => {
      const startMs = context.now.epochMs;
      const isPauseRunning = state.activeState.sessions.some((item) =>
        findRunningPause(item, startMs),
      );
      if (session.kind === "timer" || isPauseRunning) {
        return { code: "pauseUnavailable" };
      }
      const endMs = startMs + durationMin * millisecondsInMinute;
      const pauses = [...session.pauses, { startMs, endMs }];
      return (
        validateScan(state, context) ??
        upsertSession(state, { ...session, pauses })
      );
    },
  );
}

/** Ends the running pause early. */
export function resumeSession(sessionId: string): Command {
  return createSessionCommand(
    sessionId,
    "blockEdit",
    (state, session, { now }) =>
      upsertSession(state, {
        ...session,
        pauses: clipPauses(session, now.epochMs),
      }),
  );
}
