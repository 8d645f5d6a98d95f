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

/** Unlike setTimeout, a message has no minimum delay. */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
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
  const phone = new SimulatedPhone(savedPhone?.state ?? createFreshState(), {
    storage: browserKeyValueStore,
    createTimePicker: createTimeWheel,
    settle: waitForMacrotask,
  });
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
