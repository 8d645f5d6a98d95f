import assert from "node:assert/strict";

import {
  listEndedSessions,
  listWakeEvents,
} from "../../src/core/storage/history";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../support/time";
import { GROUP_IDS, type ValueOf } from "./arbitraries/records";
import {
  type benignScenario,
  createPhoneOptions,
} from "./arbitraries/scenarios";
import { getShieldStatus } from "./invariants/shields";
import { performEvent } from "./performEvent";
import { Simulation } from "./Simulation";
import type { Statistics } from "./Statistics";

/** Lists the saved history without the random ids, in a fixed order. */
function listHistory({ current: { saved } }: Simulation): string[] {
  return [
    ...listWakeEvents(saved),
    ...listEndedSessions(saved),
    ...saved.activeState.sessions,
    ...saved.passUses,
  ]
    .map((record) => JSON.stringify({ ...record, id: null, targetId: null }))
    .sort();
}

function listShields(simulation: Simulation): string[] {
  return GROUP_IDS.map((groupId) => getShieldStatus(simulation, groupId));
}

/**
 * Runs the same week on two phones. One keeps the app in the foreground, and the
 * other closes it after every event. It has no clock or zone change, revocation or
 * fault, because a closed app cannot date those.
 */
export async function compareOpenAndClosed(
  { setup, steps }: ValueOf<typeof benignScenario>,
  statistics: Statistics,
): Promise<void> {
  const [open, closed] = [0, 1].map(
    () => new Simulation(createPhoneOptions(setup), [], statistics),
  );
  const runOnBoth = async <Result>(
    run: (simulation: Simulation) => Promise<Result>,
  ) => [await run(open), await run(closed)];

  async function advanceBoth(durationMs: number) {
    const endMs = open.current.now.epochMs + durationMs;
    while (open.current.now.epochMs < endMs) {
      const { now, dueMs } = open.current;
      const stepMs =
        Math.min(endMs, dueMs, now.epochMs + HOUR_MS) - now.epochMs;
      await runOnBoth((simulation) => simulation.advanceBy(stepMs));
      // Either phone may apply a boundary early by the plan's tolerance.
      if (open.current.dueMs - open.current.now.epochMs > MINUTE_MS / 4) {
        assert.deepEqual(
          listShields(closed),
          listShields(open),
          `The shields differ at ${new Date(now.epochMs + stepMs).toISOString()}`,
        );
      }
    }
  }

  await runOnBoth((simulation) => simulation.openApp());
  for (const step of steps) {
    await closed.closeApp();
    await advanceBoth(open.getWaitMs(step.wait));
    const event = open.selectEvent(step);
    // Only the open app moves the backup alarm on, so one phone may have no alert to stop.
    const hasSameAlert =
      open.phone.alertingAlarm?.role === closed.phone.alertingAlarm?.role;
    if (event.name !== "pressSystemStop" || hasSameAlert) {
      const [openOutcome, closedOutcome] = await runOnBoth((simulation) =>
        performEvent(simulation, event),
      );
      assert.equal(
        closedOutcome,
        openOutcome,
        `The outcomes of ${event.name} differ`,
      );
    }
  }
  await closed.closeApp();
  await advanceBoth(Math.max(0, 7 * DAY_MS - open.phone.state.elapsedMs));
  await runOnBoth((simulation) => simulation.openApp());

  assert.deepEqual(listHistory(closed), listHistory(open));
  statistics.add("compared records", listHistory(open).length);
  statistics.add(
    "compared days",
    Math.floor(open.phone.state.elapsedMs / DAY_MS),
  );
}
