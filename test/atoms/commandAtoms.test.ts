import { hasSaveFailedAtom } from "../../src/atoms/stateAtoms";
import { deleteAlarm, saveAlarm } from "../../src/core/commands/alarmCommands";
import { refreshState } from "../../src/core/commands/lifecycleCommands";
import { dismissWithDock } from "../../src/core/commands/ringingCommands";
import {
  blockGroup,
  unblockAllWithDock,
} from "../../src/core/commands/sessionCommands";
import { startTimer } from "../../src/core/commands/timerCommands";
import { buildAlarm, buildGroup, hallDock } from "../support/builders";
import { buildTimerOptions } from "../support/builders";
import { startHeadlessPhone } from "../support/startHeadlessPhone";

const state = { alarms: [buildAlarm()], blockGroups: [buildGroup()] };

describe("while writes fail", () => {
  async function startWithFailingWrites(now: string) {
    const result = await startHeadlessPhone({ now, state });
    result.phone.faults.failingCalls = ["keyValueStore.setMany"];
    return result;
  }

  test("an edit is refused and the previous value stays", async () => {
    const { app } = await startWithFailingWrites("05:00");

    expect(await app.runCommand(deleteAlarm("alarm-1"))).toEqual({
      code: "saveFailed",
    });
    expect(app.state.alarms).toHaveLength(1);
  });

  test("the write is attempted exactly twice", async () => {
    const { phone, app } = await startWithFailingWrites("05:00");
    const callCount = phone.countCalls("keyValueStore.setMany");

    await app.runCommand(deleteAlarm("alarm-1"));

    expect(phone.countCalls("keyValueStore.setMany") - callCount).toBe(2);
  });

  test("a block that cannot be saved leaves no shield", async () => {
    const { phone, app } = await startWithFailingWrites("05:00");

    await app.runCommand(blockGroup("social"));

    expect(phone.isAppShielded("Chatter")).toBe(false);
  });

  test("a valid scan still silences, and the failure is reported", async () => {
    const { phone, app, runWithScan } = await startWithFailingWrites("06:01");

    await runWithScan(dismissWithDock(), hallDock);

    expect(phone.isAudible()).toBe(false);
    expect(app.store.get(hasSaveFailedAtom)).toBe(true);
  });

  test("an ending is saved with the next command that can write", async () => {
    const { phone, app, runWithScan } = await startWithFailingWrites("06:01");
    await runWithScan(dismissWithDock(), hallDock);

    phone.faults.failingCalls = [];
    await app.runCommand(refreshState());

    expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "dock" }]);
  });
});

test("a valid scan unshields even if its write fails", async () => {
  const { phone, app, runWithScan } = await startHeadlessPhone({ state });
  await app.runCommand(blockGroup("social"));
  phone.faults.failingCalls = ["keyValueStore.setMany"];

  await runWithScan(unblockAllWithDock(), hallDock);

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("an edit is refused while an alarm rings", async () => {
  const { app } = await startHeadlessPhone({ now: "06:01", state });

  expect(
    await app.runCommand(saveAlarm(buildAlarm({ requireDock: false }))),
  ).toEqual({ code: "alarmRinging" });
});

test.each(["screenTimeGate.applyShield", "screenTimeGate.setBlockPlan"])(
  "a blocking timer does not start when %s fails",
  async (callName) => {
    const { phone, app } = await startHeadlessPhone({ state });
    phone.faults.failingCalls = [callName];

    const refusal = await app.runCommand(startTimer(buildTimerOptions()));

    expect(refusal).toEqual({ code: "screenTimeFailed" });
    expect(app.state.activeState.sessions).toEqual([]);
    expect(phone.isAppShielded("Chatter")).toBe(false);
  },
);

test("commands that overlap run in order", async () => {
  const { app } = await startHeadlessPhone();

  await Promise.all(
    ["first", "second"].map((id) =>
      app.runCommand(saveAlarm(buildAlarm({ id }))),
    ),
  );

  expect(app.state.alarms).toMatchObject([{ id: "first" }, { id: "second" }]);
});

test("a scan ends an alarm while the stop log is unreadable", async () => {
  const { phone, runWithScan } = await startHeadlessPhone({
    now: "06:01",
    state,
  });
  phone.faults.failingCalls = ["systemAlarmScheduler.readStopLog"];

  await runWithScan(dismissWithDock(), hallDock);

  expect(phone.isAudible()).toBe(false);
});

test("a failed read of the Screen Time status ends no block", async () => {
  const { phone, app } = await startHeadlessPhone({ state });
  await app.runCommand(blockGroup("social"));
  await phone.advanceTo("05:01");
  phone.faults.failingCalls = ["screenTimeGate.getAuthorizationStatus"];

  await phone.openApp();

  expect(app.state.activeState.sessions).toHaveLength(1);
});
