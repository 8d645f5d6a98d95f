import { dismissWithDock } from "../../src/core/commands/ringingCommands";
import { buildAlarm, hallDock } from "../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../support/startHeadlessPhone";
import { SECOND_MS, toEpochMs } from "../support/time";

const state = { alarms: [buildAlarm()] };

test("an alarm is audible after a force quit at night in silent mode", async () => {
  const savedAt = toEpochMs("2027-01-10 23:00");
  const { phone } = await startClosedPhone({
    now: savedAt,
    state: { alarms: [buildAlarm({ savedAt })] },
    settings: { isSilent: true },
  });

  await phone.advanceTo("06:00");

  expect(phone.isAudible()).toBe(true);
});

test("a force quit while ringing does not end or restart the occurrence", async () => {
  const { phone, app } = await startHeadlessPhone({ state });
  await phone.advanceTo("06:01");

  await phone.closeApp();
  await phone.advanceTo("06:05");
  await phone.openApp();

  expect(app.state.activeState.ringingOccurrences).toMatchObject([
    { firedAt: toEpochMs("06:00") },
  ]);
});

test("pressing the system Stop for 50 minutes neither silences nor misses the alarm", async () => {
  const { phone, app } = await startClosedPhone({ state });
  await phone.advanceTo("06:00");

  while (phone.state.epochMs < toEpochMs("06:50")) {
    await phone.pressSystemStop();
    await phone.advanceBy(15 * SECOND_MS);
    expect(phone.isAudible("systemAlarm")).toBe(true);
  }
  await phone.openApp();

  expect(app.state.activeState.ringingOccurrences).toHaveLength(1);
});

test("zero media volume gives at most 75 seconds of silence", async () => {
  const { phone } = await startClosedPhone({
    state,
    settings: { isSilent: true },
  });
  await phone.advanceTo("06:00");
  await phone.openApp();

  phone.settings.mediaVolume = 0;
  expect(phone.isAudible()).toBe(false);
  await phone.advanceBy(75 * SECOND_MS);

  expect(phone.isAudible()).toBe(true);
});

test("a backup alarm rings 20 minutes after a Stop whose intent was skipped", async () => {
  const { phone } = await startClosedPhone({
    state,
    settings: { isSilent: true },
  });
  await phone.advanceTo("06:00");

  await phone.pressSystemStop({ skipsIntent: true });
  await phone.advanceTo("06:20");

  expect(phone.isAudible("systemAlarm")).toBe(true);
});

describe("when the system Stop is pressed on a plain and a dock alarm at the same time", () => {
  async function pressStopOnBoth() {
    const plainAlarm = buildAlarm({ id: "plain", requireDock: false });
    const result = await startClosedPhone({
      state: { alarms: [plainAlarm, buildAlarm()] },
    });
    await result.phone.advanceTo("06:00");
    await result.phone.pressSystemStop();
    await result.phone.advanceBy(15 * SECOND_MS);
    return result;
  }

  test("it rings again", async () => {
    const { phone } = await pressStopOnBoth();

    expect(phone.isAudible("systemAlarm")).toBe(true);
  });

  test("one scan records a wake event for each", async () => {
    const { phone, runWithScan } = await pressStopOnBoth();

    await phone.openApp();
    await runWithScan(dismissWithDock(), hallDock);

    expect(phone.readStored("wakeEvents")).toMatchObject([
      { alarmId: "plain", method: "dock" },
      { alarmId: "alarm-1", method: "dock" },
    ]);
  });
});
