import {
  saveAlarm,
  setAlarmEnabled,
} from "../../../src/core/commands/alarmCommands";
import {
  dismissEarly,
  skipNextOccurrence,
} from "../../../src/core/commands/occurrenceCommands";
import { spendPass } from "../../../src/core/commands/passCommands";
import { dismissWithDock } from "../../../src/core/commands/ringingCommands";
import {
  stopSession,
  unblockAllWithDock,
} from "../../../src/core/commands/sessionCommands";
import {
  buildAlarm,
  buildGroup,
  buildSchedule,
  hallDock,
} from "../../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

const EVENING = "2027-01-10 20:00";
const sleepBlock = { groupId: "social", bedtimeMin: 22 * 60, extraMin: 30 };
const alarm = buildAlarm({ sleepBlock, savedAt: toEpochMs(EVENING) });
const state = {
  alarms: [alarm],
  blockGroups: [buildGroup({ requireDockToUnlock: false })],
};

async function openAppAt(time: string, stateOverrides = {}) {
  const result = await startClosedPhone({
    now: EVENING,
    state: { ...state, ...stateOverrides },
  });
  await result.phone.advanceTo(time);
  await result.phone.openApp();
  return result;
}

async function expectShieldToLiftAt(phone, time: string) {
  await phone.closeApp();
  await phone.advanceTo(toEpochMs(time) - 60_000);
  expect(phone.isAppShielded("Chatter")).toBe(true);
  await phone.advanceTo(time);
  expect(phone.isAppShielded("Chatter")).toBe(false);
}

test("shields from bedtime with the app closed", async () => {
  const { phone } = await startClosedPhone({ now: EVENING, state });

  await phone.advanceTo("2027-01-10 21:59");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await phone.advanceTo("2027-01-10 22:00");
  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("lifts the extra minutes after the dock dismissal", async () => {
  const { phone, runWithScan } = await openAppAt("06:05");

  await runWithScan(dismissWithDock(), hallDock);

  await expectShieldToLiftAt(phone, "06:35");
});

test("lifts the extra minutes after an early dismissal", async () => {
  const { phone, runWithScan } = await openAppAt("05:00");

  await runWithScan(dismissEarly(alarm.id), hallDock);

  await expectShieldToLiftAt(phone, "05:30");
});

test("lifts at once with the alarm's pass", async () => {
  const { phone, app } = await openAppAt("06:05");

  await app.runCommand(spendPass({ kind: "ringing" }, "Hotel"));

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("lifts 3 hours after a missed alarm", async () => {
  const { phone } = await openAppAt("07:00");

  await expectShieldToLiftAt(phone, "09:00");
});

test("lifts with a scan after a missed alarm", async () => {
  const { phone, runWithScan } = await openAppAt("07:00");

  await runWithScan(unblockAllWithDock(), hallDock);

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("returns the night after a dismissal", async () => {
  const { phone, runWithScan } = await openAppAt("06:05");
  await runWithScan(dismissWithDock(), hallDock);
  await phone.closeApp();

  await phone.advanceTo("22:00");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a dismissal does not release a schedule of the same group", async () => {
  const schedules = [buildSchedule({ startMin: 8 * 60 })];
  const { phone, runWithScan } = await openAppAt("06:05", { schedules });
  await runWithScan(dismissWithDock(), hallDock);
  await phone.closeApp();

  await phone.advanceTo("08:00");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("stopping an evening schedule without a dock does not release the night", async () => {
  const schedules = [buildSchedule({ startMin: 20 * 60, endMin: 23 * 60 })];
  const { phone, app } = await openAppAt("2027-01-10 21:00", { schedules });
  await app.runCommand(stopSession(app.state.activeState.sessions[0].id));
  await phone.closeApp();

  await phone.advanceTo("2027-01-10 22:00");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a skipped occurrence has no block", async () => {
  const { phone, app } = await openAppAt(EVENING);
  await app.runCommand(skipNextOccurrence(alarm.id));
  await phone.closeApp();

  await phone.advanceTo("01:00");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("needs the dock even if its group does not", async () => {
  const { app } = await openAppAt("01:00");

  expect(
    await app.runCommand(stopSession(app.state.activeState.sessions[0].id)),
  ).toMatchObject({ code: "scanRequired" });
});

test("makes its alarm read-only", async () => {
  const { app } = await openAppAt("01:00");

  expect(await app.runCommand(setAlarmEnabled(alarm.id, false))).toEqual({
    code: "sleepBlockActive",
  });
});

test("does not block when it is saved just after the alarm time", async () => {
  const { phone, app } = await startHeadlessPhone({
    now: "07:00",
    state: { ...state, alarms: [] },
  });

  await app.runCommand(saveAlarm(alarm));

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test.each([
  ["sleepBlockNeedsDockAlarm", { repeatDays: 0 }, {}],
  ["sleepBlockNeedsDockAlarm", { requireDock: false }, {}],
  ["groupRequired", { sleepBlock: { ...sleepBlock, groupId: "deleted" } }, {}],
  [
    "bedtimeOutOfRange",
    { sleepBlock: { ...sleepBlock, bedtimeMin: 6 * 60 } },
    {},
  ],
  [
    "bedtimeOutOfRange",
    { sleepBlock: { ...sleepBlock, bedtimeMin: 7 * 60 } },
    {},
  ],
  [
    "sleepBlockLimitReached",
    {},
    { alarms: [alarm, { ...alarm, id: "second" }] },
  ],
  [
    "scheduleLimitReached",
    {},
    {
      schedules: Array.from({ length: 15 }, (_, index) =>
        buildSchedule({ id: `schedule-${index}` }),
      ),
    },
  ],
])(
  "is refused with %s for the input %j",
  async (code, alarmOverrides, stateOverrides) => {
    const { app } = await openAppAt(EVENING, stateOverrides);

    expect(
      await app.runCommand(
        saveAlarm({ ...alarm, id: "new", ...alarmOverrides }),
      ),
    ).toEqual({ code });
  },
);
