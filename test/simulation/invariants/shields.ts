import assert from "node:assert/strict";

import { GROUP_IDS } from "../arbitraries/records";
import type { Observation } from "../Observer";
import type { Check, Simulation } from "../Simulation";
import { findSession } from "./blocks";

/** The extension evaluates the plan this far ahead. */
const BOUNDARY_TOLERANCE_MS = 15_000;

function getExpectedStatus(
  { state, now }: Observation,
  groupId: string,
): string {
  const session = findSession(state, groupId);
  if (!session) {
    return "clear";
  }
  return session.pauses.some(
    ({ startMs, endMs }) => startMs <= now.epochMs && now.epochMs < endMs,
  )
    ? "paused"
    : "shielded";
}

export function getShieldStatus(
  { phone }: Simulation,
  groupId: string,
): string {
  const store = phone.state.screenTime.stores[groupId];
  if (!store) {
    return "clear";
  }
  return store.token === null ? "paused" : "shielded";
}

/** The shields are those of the open app, except while a callback is early or late. */
export function checkShieldsFollowSessions(simulation: Simulation): Check {
  const { phone } = simulation;
  const mismatches = new Map<
    string,
    { sinceMs: number; description: string }
  >();

  return (_previous, current) => {
    const { elapsedMs, faults, permissions } = phone.state;
    const maxDelayMs = Math.max(BOUNDARY_TOLERANCE_MS, faults.callbackOffsetMs);
    for (const groupId of GROUP_IDS) {
      const mismatch = mismatches.get(groupId);
      assert.ok(
        !mismatch || elapsedMs - mismatch.sinceMs <= maxDelayMs,
        mismatch?.description,
      );
      const actual = getShieldStatus(simulation, groupId);
      const expected = getExpectedStatus(current, groupId);
      if (
        actual === expected ||
        !simulation.isSynced ||
        permissions.screenTime !== "granted"
      ) {
        mismatches.delete(groupId);
      } else {
        const description = `${groupId} is ${actual} instead of ${expected}`;
        if (mismatch?.description !== description) {
          mismatches.set(groupId, { sinceMs: elapsedMs, description });
        }
      }
    }
  };
}
