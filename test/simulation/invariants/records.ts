import assert from "node:assert/strict";

import type { StoredState } from "../../../src/models/StoredState";
import type { Check, Simulation } from "../Simulation";

/** The commands that may remove a record from each list. */
const REMOVING_ACTIONS: Record<string, string[]> = {
  docks: ["unpairDock"],
  alarms: ["deleteAlarm"],
  blockGroups: ["deleteGroup"],
  schedules: ["saveGroup", "deleteGroup"],
};

function listRecords(state: StoredState): Record<string, { id: string }[]> {
  const { docks, alarms, blockGroups, schedules, passUses, activeState } =
    state;
  return {
    docks,
    alarms,
    blockGroups,
    schedules,
    passUses,
    // A pending event may repeat a stored one; appending it keeps one of the two.
    wakeEvents: [
      ...state.wakeEvents,
      ...new Map(
        activeState.pendingWakeEvents
          .filter(
            ({ id }) => !state.wakeEvents.some((event) => event.id === id),
          )
          .map((event) => [event.id, event]),
      ).values(),
    ],
    sessions: [
      ...state.sessions,
      ...activeState.pendingSessions,
      ...activeState.sessions,
    ],
  };
}

/** A session that is recorded twice has two ids, so it shows as an overlap. */
function assertSessionsAreDisjoint({ sessions }: StoredState): void {
  const endsByGroupId = new Map<string | null, number>();
  const sortedSessions = [...sessions].sort(
    (first, second) =>
      first.startedAt - second.startedAt || first.endedAt - second.endedAt,
  );
  for (const { groupId, startedAt, endedAt } of sortedSessions) {
    assert.ok(
      startedAt >= (endsByGroupId.get(groupId) ?? 0),
      `Two sessions of ${groupId} overlap at ${startedAt}`,
    );
    endsByGroupId.set(groupId, endedAt);
  }
}

/** No saved record is lost or duplicated, and none has a negative duration. */
export function checkSavedRecords(simulation: Simulation): Check {
  return (previous, { saved }) => {
    if (saved === previous.saved) {
      return;
    }
    const previousRecords = listRecords(previous.saved);
    for (const [key, records] of Object.entries(listRecords(saved))) {
      const ids = new Set(records.map(({ id }) => id));
      assert.equal(
        ids.size,
        records.length,
        `A record in ${key} is duplicated`,
      );
      if (!REMOVING_ACTIONS[key]?.includes(simulation.action?.name ?? "")) {
        const lostRecord = previousRecords[key].find(({ id }) => !ids.has(id));
        assert.equal(lostRecord, undefined, `A record in ${key} was lost`);
      }
    }
    assert.ok(
      saved.sessions.every(({ startedAt, endedAt }) => startedAt <= endedAt) &&
        saved.wakeEvents.every(
          ({ firedAt, dismissedAt }) => firedAt <= (dismissedAt ?? firedAt),
        ),
      "A record has a negative duration",
    );
    // A clock that was set back passes the same instants twice.
    if (
      simulation.clockChangeCount === 0 &&
      saved.sessions !== previous.saved.sessions
    ) {
      assertSessionsAreDisjoint(saved);
    }
  };
}
