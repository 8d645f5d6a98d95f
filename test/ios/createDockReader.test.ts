import "./support/nativeNfcManager";

import { ScanError } from "../../src/core/platform/DockReader";
import { createDockReader } from "../../src/ios/createDockReader";
import {
  NFC_ERROR_CODES,
  nfcHardware,
  resetNfcHardware,
} from "./support/nativeNfcManager";

const TAG = { id: "04A1B2C3D4E5F6", tech: "mifare" };

let dockReader;

beforeEach(() => {
  jest.useFakeTimers();
  resetNfcHardware();
  dockReader = createDockReader();
});

/** Resolves once the sheet is open. `outcome` is the UID or the failure. */
async function startScan(timeoutMs) {
  const outcome = dockReader
    .scan(timeoutMs)
    .catch((error) => (error instanceof ScanError ? error.failure : error));
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

async function scanTag(tag) {
  const { outcome } = await startScan();
  nfcHardware.connectTag(tag);
  return outcome;
}

test("a scan resolves to the tag UID", async () => {
  expect(await scanTag(TAG)).toBe(TAG.id);
});

test("a scan polls for NTAG and ISO 15693 tags", async () => {
  await startScan();

  expect(nfcHardware.session.technologies).toEqual(["mifare", "iso15693"]);
});

test("the system sheet says where to hold the phone", async () => {
  await startScan();

  expect(nfcHardware.session.alertMessage).toBe(
    "Hold the top of your iPhone near your dock.",
  );
});

test("a successful scan closes its session and its timeout", async () => {
  await scanTag(TAG);

  expect(nfcHardware.session).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test("a scan resolves before its session has closed", async () => {
  nfcHardware.closeDurationMs = 2_000;

  expect(await scanTag(TAG)).toBe(TAG.id);
  expect(nfcHardware.session).not.toBeNull();
});

test("a scan waits until the previous session has closed", async () => {
  nfcHardware.closeDurationMs = 2_000;
  await scanTag({});

  const { outcome } = await startScan();
  await jest.advanceTimersByTimeAsync(2_000);
  nfcHardware.connectTag(TAG);

  expect(await outcome).toBe(TAG.id);
});

test.each([
  ["userCancel", "cancelled"],
  ["timeout", "timeout"],
  ["unsupportedFeature", "unsupported"],
  ["radioDisabled", "unsupported"],
  ["unexpected", "unreadable"],
])("the Core NFC error %s fails as %s", async (errorName, expectedFailure) => {
  const { outcome } = await startScan();

  nfcHardware.invalidateSession(NFC_ERROR_CODES[errorName]);

  expect(await outcome).toBe(expectedFailure);
});

test("a tag that disconnects before it is read is unreadable", async () => {
  expect(await scanTag({})).toBe("unreadable");
});

test("a phone without a reader fails as unsupported", async () => {
  nfcHardware.isAvailable = false;

  expect(await (await startScan()).outcome).toBe("unsupported");
});

test("the sheet stays open for 60 s by default", async () => {
  await startScan();

  await jest.advanceTimersByTimeAsync(59_999);

  expect(nfcHardware.session).not.toBeNull();
});

test("reaching timeoutMs closes the sheet and is no cancellation", async () => {
  const { outcome } = await startScan(5_000);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await outcome).toBe("timeout");
  expect(nfcHardware.session).toBeNull();
});

test("an overlapping scan is busy and leaves the first one running", async () => {
  const firstScan = await startScan();

  const secondScan = await startScan();
  nfcHardware.connectTag(TAG);

  expect(await secondScan.outcome).toBe("busy");
  expect(await firstScan.outcome).toBe(TAG.id);
});

test("an immediate retry waits until the reader is free", async () => {
  nfcHardware.busyDurationMs = 2_000;
  await scanTag({});

  const { outcome } = await startScan();
  await jest.advanceTimersByTimeAsync(2_000);
  nfcHardware.connectTag(TAG);

  expect(await outcome).toBe(TAG.id);
});

test("a reader that stays busy for 3 s fails as busy", async () => {
  nfcHardware.busyUntilMs = Infinity;

  const { outcome } = await startScan();
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await outcome).toBe("busy");
});
