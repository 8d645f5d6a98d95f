import { serializeEntries } from "../../src/core/storage/storageFormat";
import { createTimeWheel } from "../createTimeWheel";
import { createPhoneState } from "../phone/PhoneState";
import { SimulatedPhone } from "../phone/SimulatedPhone";
import { createSampleData } from "../sampleData";
import {
  browserKeyValueStore,
  loadPhone,
  saveEntries,
  savePhone,
} from "./browserStorage";
import { deletePickedFiles } from "./pickedFiles";

export const TICK_INTERVAL_MS = 100;
const IDLE_MICROTASK_COUNT = 50;

/** Unlike setTimeout, a message has no minimum delay. */
export function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/**
 * Skips the macrotask if the app starts no device call. React renders in
 * macrotasks, so a jump of the clock would otherwise draw every countdown tick.
 */
function createSettle(getCallCount: () => number): () => Promise<void> {
  let settledCallCount = 0;
  return async () => {
    for (let index = 0; index < IDLE_MICROTASK_COUNT; index += 1) {
      await Promise.resolve();
    }
    if (getCallCount() !== settledCallCount) {
      await waitForMacrotask();
      settledCallCount = getCallCount();
    }
  };
}

function createFreshState() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return createPhoneState({ epochMs: Date.now(), timeZone });
}

export function persistPhone(phone: SimulatedPhone): void {
  savePhone({
    state: phone.state,
    isAppOpen: phone.appStatus === "foreground",
    savedAtMs: Date.now(),
  });
}

function runInRealTime(phone: SimulatedPhone): void {
  let previousTickMs = Date.now();
  setInterval(() => {
    const durationMs = Math.max(0, Date.now() - previousTickMs);
    previousTickMs = Date.now();
    void phone.advanceBy(durationMs).then(() => persistPhone(phone));
  }, TICK_INTERVAL_MS);
  window.addEventListener("pagehide", () => persistPhone(phone));
}

/** Restores the phone of the previous visit. A first visit is a fresh install. */
export async function startPhone(): Promise<SimulatedPhone> {
  const savedPhone = loadPhone();
  const phone: SimulatedPhone = new SimulatedPhone(
    savedPhone?.state ?? createFreshState(),
    {
      storage: browserKeyValueStore,
      createTimePicker: createTimeWheel,
      settle: createSettle(() => phone.device.totalCallCount),
    },
  );
  if (savedPhone?.savedAtMs) {
    await phone.advanceBy(Math.max(0, Date.now() - savedPhone.savedAtMs));
  }
  if (savedPhone?.isAppOpen ?? true) {
    await phone.openApp();
  }
  runInRealTime(phone);
  return phone;
}

/** Reinstalls the app. The phone keeps its clock and its settings. */
export async function reinstallApp(
  phone: SimulatedPhone,
  { withSampleData }: { withSampleData: boolean },
): Promise<void> {
  await phone.closeApp();
  await deletePickedFiles();
  const { state } = phone;
  const { settings, elapsedMs } = state;
  const freshState = createPhoneState(
    state,
    withSampleData ? "granted" : "notDetermined",
  );
  Object.assign(state, freshState, { settings, elapsedMs });
  saveEntries(withSampleData ? serializeEntries(createSampleData(state)) : {});
  await phone.openApp();
}
