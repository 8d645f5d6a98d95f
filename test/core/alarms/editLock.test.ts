import {
  deleteAlarm,
  saveAlarm,
  setAlarmEnabled,
} from "../../../src/core/commands/alarmCommands";
import { pairDock } from "../../../src/core/commands/dockCommands";
import { deleteGroup } from "../../../src/core/commands/groupCommands";
import { skipNextOccurrence } from "../../../src/core/commands/occurrenceCommands";
import {
  setEditLock,
  setPassAllowance,
} from "../../../src/core/commands/settingsCommands";
import {
  buildAlarm,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

const alarm = buildAlarm({ acceptedDockIds: ["hall"] });

function startWithEditLock(now: string, alarms = [alarm]) {
  return startHeadlessPhone({
    now,
    state: { docks: [hallDock, deskDock], alarms, settings: { editLock: 60 } },
  });
}

describe.each([
  ["editing the alarm", saveAlarm({ ...alarm, hour: 9 })],
  ["disabling the alarm", setAlarmEnabled(alarm.id, false)],
  ["skipping the alarm", skipNextOccurrence(alarm.id)],
  ["deleting the alarm", deleteAlarm(alarm.id)],
  ["shortening the lock", setEditLock(30)],
  ["raising the pass allowance", setPassAllowance(4)],
  ["pairing a dock", pairDock("04AABBCCDDEEFF", "Bedside")],
])("%s", (_action, command) => {
  test("needs no scan before the lock period", async () => {
    const { app } = await startWithEditLock("04:59");

    expect(await app.runCommand(command)).toBeNull();
  });

  test("needs a scan within the lock period", async () => {
    const { app } = await startWithEditLock("05:00");

    expect(await app.runCommand(command)).toEqual({
      code: "scanRequired",
      reason: "editLock",
      dockIds: ["hall"],
    });
  });

  test("is refused with a dock that the alarm does not accept", async () => {
    const { runWithScan } = await startWithEditLock("05:00");

    expect(await runWithScan(command, deskDock)).toEqual({
      code: "dockNotAccepted",
    });
  });

  test("succeeds with an accepted dock", async () => {
    const { runWithScan } = await startWithEditLock("05:00");

    expect(await runWithScan(command, hallDock)).toBeNull();
  });
});

test.each([
  ["lengthening the lock", setEditLock(480)],
  ["lowering the pass allowance", setPassAllowance(1)],
])("%s needs no scan", async (_action, command) => {
  const { app } = await startWithEditLock("05:00");

  expect(await app.runCommand(command)).toBeNull();
});

test.each([
  ["05:31:59", undefined],
  ["05:32:00", "scanRequired"],
])(
  "correcting at %s an alarm saved at 05:30 gives the refusal %s",
  async (time, code) => {
    const { phone, app } = await startWithEditLock("05:30", []);
    await app.runCommand(saveAlarm(alarm));

    await phone.advanceTo(time);

    expect((await app.runCommand(deleteAlarm(alarm.id)))?.code).toBe(code);
  },
);

test("a plain alarm is never locked", async () => {
  const { app } = await startWithEditLock("05:00", [
    buildAlarm({ requireDock: false }),
  ]);

  expect(await app.runCommand(deleteAlarm(alarm.id))).toBeNull();
});

test.each([[[]], [["desk"]]])(
  "a newer alarm that accepts the docks %j does not let another dock shorten the lock",
  async (acceptedDockIds) => {
    const newerAlarm = buildAlarm({
      id: "newer",
      hour: 5,
      minute: 30,
      acceptedDockIds,
      savedAt: toEpochMs("04:50"),
    });
    const { runWithScan } = await startWithEditLock("05:00", [
      newerAlarm,
      alarm,
    ]);

    expect(await runWithScan(setEditLock(0), deskDock)).toEqual({
      code: "dockNotAccepted",
    });
  },
);

test("deleting the group of a locked alarm's sleep block needs a scan", async () => {
  const sleepBlock = {
    groupId: "social",
    bedtimeMin: 5 * 60 + 30,
    extraMin: 0,
  };
  const { app } = await startHeadlessPhone({
    state: {
      alarms: [{ ...alarm, sleepBlock }],
      blockGroups: [buildGroup()],
      settings: { editLock: 60 },
    },
  });

  expect(await app.runCommand(deleteGroup("social"))).toMatchObject({
    code: "scanRequired",
  });
});
