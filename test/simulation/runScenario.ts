import assert from "node:assert/strict";

import { DAY_MS, MINUTE_MS } from "../support/time";
import type { ValueOf } from "./arbitraries/records";
import { createPhoneOptions, type scenario } from "./arbitraries/scenarios";
import { checkDockAlarmEndings } from "./invariants/alarmEndings";
import { checkBlockEndings } from "./invariants/blocks";
import {
  checkDockAlarmRingsAgain,
  checkOccurrenceIsAudible,
  checkReadyAlarmIsAudible,
  checkSilenceAfterEnding,
} from "./invariants/delivery";
import {
  checkDeviceLimits,
  checkDockAlarmsHaveDock,
  checkLocks,
  checkPassAllowance,
} from "./invariants/limits";
import { checkSavedRecords } from "./invariants/records";
import { checkShieldsFollowSessions } from "./invariants/shields";
import { clearFaults, performAction, performEvent } from "./performEvent";
import { Simulation } from "./Simulation";
import type { Statistics } from "./Statistics";

const INVARIANTS = [
  checkReadyAlarmIsAudible,
  checkOccurrenceIsAudible,
  checkDockAlarmRingsAgain,
  checkSilenceAfterEnding,
  checkDockAlarmEndings,
  checkBlockEndings,
  checkShieldsFollowSessions,
  checkDeviceLimits,
  checkPassAllowance,
  checkLocks,
  checkDockAlarmsHaveDock,
  checkSavedRecords,
];

const WEEK_MS = 7 * DAY_MS;

/** No one is locked out: with storage working, the paired docks end everything. */
async function assertDocksEndEverything(simulation: Simulation): Promise<void> {
  const { phone } = simulation;
  const { docks } = simulation.current.state;
  await simulation.openApp();
  // An occurrence or a window can start during a round, which the next round ends.
  for (let round = 0; round < 4; round += 1) {
    const { ringingOccurrences, sessions } =
      simulation.current.state.activeState;
    const hasBlock = sessions.some(({ groupId }) => groupId !== null);
    if (ringingOccurrences.length === 0 && !hasBlock) {
      break;
    }
    const tagUid = docks[round % docks.length]?.tagUid ?? null;
    const names = tagUid
      ? (["dismissWithDock", "unblockAllWithDock"] as const)
      : (["stopRinging", "stopSession"] as const);
    for (const name of names) {
      await performAction(simulation, { name, tagUid, index: round });
    }
  }
  const { state, now, dueMs } = simulation.current;
  assert.deepEqual(
    state.activeState.ringingOccurrences,
    [],
    "No paired dock ended the ringing",
  );
  if (docks.length > 0 && dueMs - now.epochMs > MINUTE_MS) {
    assert.deepEqual(
      phone.state.screenTime.stores,
      {},
      "No paired dock ended the blocks",
    );
  }
}

export async function runScenario(
  { setup, steps, closedWeekCount, ...faults }: ValueOf<typeof scenario>,
  statistics: Statistics,
): Promise<void> {
  const simulation = new Simulation(
    { ...createPhoneOptions(setup), faults },
    INVARIANTS,
    statistics,
  );
  const { phone } = simulation;
  const trace: string[] = [];
  const formatNow = () =>
    `${new Date(phone.state.epochMs).toISOString()} ${phone.appStatus}`;

  try {
    await simulation.openApp();
    await simulation.closeApp();
    for (const step of steps) {
      await simulation.advanceBy(simulation.getWaitMs(step.wait));
      if (step.clearsFaults) {
        clearFaults(simulation);
      }
      const event = simulation.selectEvent(step);
      trace.push(
        `${formatNow()} ${JSON.stringify({ ...event, crash: step.crash ?? undefined })}`,
      );
      const outcome = await performEvent(simulation, event, step.crash);
      trace.push(
        `  ${outcome}; exit: ${step.exit}; faults cleared: ${step.clearsFaults}`,
      );
      statistics.add(`outcome ${outcome}`);
      statistics.add(
        `event ${event.name}`,
        Number(outcome === "accepted" || outcome === "performed"),
      );
      if (step.nextAction && ["startTimer", "failReads"].includes(event.name)) {
        trace.push(`  then ${JSON.stringify(step.nextAction)}`);
        await performAction(simulation, step.nextAction);
      }
      if (step.exit === "close") {
        await simulation.closeApp();
      } else if (step.exit === "background") {
        await phone.backgroundApp();
      }
    }
    clearFaults(simulation);
    await simulation.closeApp();
    trace.push(`${formatNow()} end of steps`);
    statistics.add("days with events", phone.state.elapsedMs / DAY_MS);
    await simulation.advanceBy(
      closedWeekCount * WEEK_MS - (phone.state.elapsedMs % WEEK_MS),
    );
    await assertDocksEndEverything(simulation);
  } catch (cause) {
    throw new Error([...trace, `${formatNow()} ${cause}`].join("\n"), {
      cause,
    });
  }
  statistics.add("scenarios");
  statistics.add("days", Math.floor(phone.state.elapsedMs / DAY_MS));
}
