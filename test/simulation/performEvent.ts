import assert from "node:assert/strict";

import { retryStorageAtom } from "../../src/atoms/storageAtoms";
import type { UserAction } from "./arbitraries/actions";
import type { PhoneEvent, Step } from "./arbitraries/steps";
import { createCommand } from "./createCommand";
import type { Simulation } from "./Simulation";

/** The open app notices a change of the clock or the zone within this time. */
const CLOCK_POLL_MS = 15_000;

/** Returns the refusal code, "accepted", or "crashed". */
export async function performAction(
  simulation: Simulation,
  action: UserAction,
  crash: Step["crash"] = null,
): Promise<string> {
  const { phone, app, observer } = simulation;
  if (crash?.during === "launch") {
    await simulation.closeApp();
    phone.crashAfterCalls(crash.callCount);
  }
  await simulation.openApp();
  if (!observer.lastRun) {
    return "crashed";
  }
  if (action.name === "retryStorage") {
    await app.store.set(retryStorageAtom);
    await phone.settle();
    simulation.checkInvariants();
  }
  const command = createCommand(
    action,
    simulation.current.state,
    phone.state.screenTime.tokenGeneration,
  );
  if (!command) {
    return "accepted";
  }
  const hadUnreadableKeys = observer.hasUnreadableKeys;
  phone.crashAfterCalls(
    crash?.during === "command" ? crash.callCount : Infinity,
  );
  simulation.action = action;
  const refusal = await app.runCommand(command, {
    scannedTagUid: action.tagUid ?? undefined,
  });
  phone.crashAfterCalls(Infinity);
  const hasCrashed = phone.appStatus === "closed";
  // A channel whose keys are unreadable is left as it is, even after a change.
  if (hasCrashed || (hadUnreadableKeys && !refusal)) {
    simulation.isSynced = false;
  }
  simulation.checkInvariants();
  return hasCrashed ? "crashed" : (refusal?.code ?? "accepted");
}

async function changeClock(
  simulation: Simulation,
  change: () => Promise<void>,
) {
  const { phone, observer, isSynced } = simulation;
  simulation.recordClockChange();
  await change();
  observer.invalidate();
  simulation.checkInvariants();
  if (phone.appStatus === "foreground") {
    const wasRinging = simulation.isRinging;
    await simulation.advanceBy(CLOCK_POLL_MS);
    simulation.isSynced =
      isSynced &&
      !wasRinging &&
      !simulation.isRinging &&
      !observer.hasUnreadableKeys;
  }
}

async function runStopIntent(simulation: Simulation, run: () => Promise<void>) {
  const { stopLog } = simulation.phone.state.systemAlarms;
  const lastEntry = stopLog.at(-1);
  await run();
  simulation.hasInteraction = stopLog.at(-1) !== lastEntry;
  simulation.observer.invalidate();
}

async function performPhoneEvent(
  simulation: Simulation,
  event: PhoneEvent,
): Promise<void> {
  const { phone } = simulation;
  switch (event.name) {
    case "pressSystemStop":
      if (phone.alertingAlarm) {
        simulation.statistics.add(
          event.skipsIntent ? "Stop without intent" : "Stop with intent",
        );
        await runStopIntent(simulation, () => phone.pressSystemStop(event));
      }
      break;
    case "replayStopIntent":
      if (phone.state.systemAlarms.lastStoppedId) {
        await runStopIntent(simulation, () => phone.replayStopIntent());
      }
      break;
    case "setAudioSettings":
      phone.settings.isSilent = event.isSilent;
      phone.settings.mediaVolume = event.mediaVolume;
      break;
    case "setTimeZone":
      return changeClock(simulation, () => phone.setTimeZone(event.timeZone));
    case "shiftClock":
      return changeClock(simulation, () =>
        phone.setClock(phone.state.epochMs + event.offsetMs),
      );
    case "togglePermission": {
      const isGranted = phone.state.permissions[event.permission] === "granted";
      simulation.isSynced = false;
      await phone.backgroundApp();
      await phone.setPermission(
        event.permission,
        isGranted ? "denied" : "granted",
      );
      break;
    }
    case "failReads":
      // The app reads its keys only at launch.
      await simulation.closeApp();
      phone.faults.unreadableKeys.push(event.key);
      break;
    case "failWrites":
      phone.faults.unwritableKeys.push(event.key);
      break;
    case "failDeviceCall":
      phone.faults.failingCalls.push(event.callName);
      break;
    default:
      assert.fail(`Unknown event ${JSON.stringify(event satisfies never)}`);
  }
  simulation.checkInvariants();
}

export function clearFaults({ phone }: Simulation): void {
  Object.assign(phone.faults, {
    unreadableKeys: [],
    unwritableKeys: [],
    failingCalls: [],
  });
}

export async function performEvent(
  simulation: Simulation,
  event: UserAction | PhoneEvent,
  crash: Step["crash"] = null,
): Promise<string> {
  if ("tagUid" in event) {
    return performAction(simulation, event, crash);
  }
  await performPhoneEvent(simulation, event);
  return "performed";
}
