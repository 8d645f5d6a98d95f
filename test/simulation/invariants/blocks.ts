import assert from "node:assert/strict";

import { listEndedSessions } from "../../../src/core/storage/history";
import { findById } from "../../../src/models/recordLists";
import type { ActiveSession } from "../../../src/models/Session";
import type { StoredState } from "../../../src/models/StoredState";
import { MINUTE_MS } from "../../support/time";
import type { UserAction } from "../arbitraries/actions";
import { GROUP_IDS } from "../arbitraries/records";
import { selectTargets } from "../createCommand";
import type { Observation } from "../Observer";
import type { Check, Simulation } from "../Simulation";
import { hasScannedDock } from "./scans";

export function findSession(state: StoredState, groupId: string) {
  return state.activeState.sessions.find((item) => item.groupId === groupId);
}

/** Lists the alarms so near that their sleep block on the group must be active. */
function listImminentSleepAlarms({ state, now }: Observation, groupId: string) {
  return state.alarms.filter(
    ({ sleepBlock, nextFireAt }) =>
      state.activeState.releasedWindows.length === 0 &&
      sleepBlock?.groupId === groupId &&
      (nextFireAt ?? Infinity) - now.epochMs <= 15 * MINUTE_MS,
  );
}

export function needsDock(
  observation: Observation,
  session: ActiveSession,
): boolean {
  const group = findById(observation.state.blockGroups, session.groupId);
  return session.kind === "timer" || !group
    ? session.requireDockToCancel
    : group.requireDockToUnlock ||
        listImminentSleepAlarms(observation, group.id).length > 0;
}

function mayEndSession(
  action: UserAction,
  previous: Observation,
  session: ActiveSession,
): boolean {
  const { state } = previous;
  const targets = selectTargets(action, state);
  const hasScan = hasScannedDock(action, state);
  const hasSleepBlock =
    session.kind === "scheduled" &&
    state.alarms.some(
      ({ sleepBlock }) => sleepBlock?.groupId === session.groupId,
    );
  switch (action.name) {
    case "unblockAllWithDock":
      return hasScan;
    case "stopSession":
      return (
        targets.sessionId === session.id &&
        (hasScan || !needsDock(previous, session))
      );
    case "spendPassOnSession":
      return targets.sessionId === session.id;
    case "dismissWithDock":
    case "dismissEarly":
      return hasScan && hasSleepBlock;
    case "spendPassOnRinging":
      return hasSleepBlock;
    case "saveGroup":
    case "deleteGroup":
      return (
        targets.groupId === session.groupId && !needsDock(previous, session)
      );
    default:
      return false;
  }
}

const ALARM_EDITS = [
  "saveAlarm",
  "toggleAlarm",
  "deleteAlarm",
  "skipNextOccurrence",
];

/**
 * A block ends or shortens only by a paired dock, a pass, its planned end, a
 * revocation, or a Stop or an edit where it needs no dock. Schedules and timers
 * follow the clock, so only tap sessions are checked across a change of it.
 */
export function checkBlockEndings(simulation: Simulation): Check {
  const { phone, observer, statistics } = simulation;
  const releasedGroupIds = new Set<string>();

  return (previous, { now, state }) => {
    const { action } = simulation;
    for (const groupId of GROUP_IDS) {
      const session = findSession(previous.state, groupId);
      if (
        !session ||
        (simulation.hasUndatedClockChange && session.kind !== "tap")
      ) {
        continue;
      }
      if (action && mayEndSession(action, previous, session)) {
        releasedGroupIds.add(groupId);
      }
      const nextSession = findSession(state, groupId);
      const endMs = nextSession
        ? (nextSession.plannedEnd ?? Infinity)
        : now.epochMs;
      // An alarm edit can remove a future sleep block that the window would run into.
      const losesFutureWindow =
        nextSession &&
        action &&
        ALARM_EDITS.includes(action.name) &&
        !findById(
          listImminentSleepAlarms(previous, groupId),
          selectTargets(action, previous.state).alarmId,
        );
      assert.ok(
        endMs >= (session.plannedEnd ?? Infinity) ||
          // A window without a gap in the coming week has no planned end yet.
          (session.kind === "scheduled" &&
            !session.plannedEnd &&
            nextSession &&
            !action) ||
          losesFutureWindow ||
          releasedGroupIds.has(groupId) ||
          phone.state.permissions.screenTime !== "granted",
        `The ${session.kind} session of ${groupId} ends at ${endMs}, before ${session.plannedEnd}`,
      );
      if (
        nextSession &&
        nextSession.pauses.length > session.pauses.length &&
        action
      ) {
        assert.ok(
          hasScannedDock(action, previous.state),
          `${groupId} was paused without a dock`,
        );
      }
      if (!nextSession) {
        const record = listEndedSessions(state).find(
          (item) =>
            item.groupId === groupId && item.startedAt === session.startedAt,
        );
        assert.ok(
          record || simulation.hasUndatedClockChange,
          `The session of ${groupId} ended without a record`,
        );
        statistics.add(`block ended by ${record?.endedBy}`);
      }
    }
    // While keys are unreadable, an ending can stay in memory until they are read.
    if (!observer.hasUnreadableKeys) {
      releasedGroupIds.clear();
    }
  };
}
