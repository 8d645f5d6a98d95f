import {
  deleteAlarm,
  saveAlarm,
  setAlarmEnabled,
} from "../../../src/core/commands/alarmCommands";
import { buildAlarm, buildWakeEvent } from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

const permissions = { notifications: "denied" };

test("saving an alarm recalculates its next firing", async () => {
  const { app } = await startHeadlessPhone({
    state: { alarms: [buildAlarm()] },
  });

  await app.runCommand(saveAlarm(buildAlarm({ hour: 4 })));

  expect(app.state.alarms).toMatchObject([
    { nextFireAt: toEpochMs("2027-01-12 04:00") },
  ]);
});

test("a label of 41 characters is refused", async () => {
  const { app } = await startHeadlessPhone();

  expect(
    await app.runCommand(saveAlarm(buildAlarm({ label: "a".repeat(41) }))),
  ).toEqual({ code: "nameTooLong" });
});

test("a label of 40 emoji is accepted", async () => {
  const { app } = await startHeadlessPhone();

  expect(
    await app.runCommand(saveAlarm(buildAlarm({ label: "🌅".repeat(40) }))),
  ).toBeNull();
});

test("the 51st alarm is refused", async () => {
  const alarms = Array.from({ length: 50 }, (_, index) =>
    buildAlarm({ id: `stored-${index}` }),
  );
  const { app } = await startHeadlessPhone({ state: { alarms } });

  expect(await app.runCommand(saveAlarm(buildAlarm()))).toEqual({
    code: "alarmLimitReached",
  });
});

test("an alarm cannot accept only a dock that is not paired", async () => {
  const { app } = await startHeadlessPhone();

  expect(
    await app.runCommand(saveAlarm(buildAlarm({ acceptedDockIds: ["desk"] }))),
  ).toEqual({ code: "dockRequired" });
});

test("without notifications an alarm cannot be enabled", async () => {
  const { app } = await startHeadlessPhone({
    permissions,
    state: { alarms: [buildAlarm({ enabled: false })] },
  });

  expect(await app.runCommand(setAlarmEnabled("alarm-1", true))).toEqual({
    code: "notificationsRequired",
  });
});

test("without notifications a new alarm is saved disabled", async () => {
  const { app } = await startHeadlessPhone({ permissions });

  await app.runCommand(saveAlarm(buildAlarm()));

  expect(app.state.alarms).toMatchObject([{ enabled: false }]);
});

test("without notifications an enabled alarm stays enabled when it is edited", async () => {
  const { app } = await startHeadlessPhone({
    permissions,
    state: { alarms: [buildAlarm()] },
  });

  await app.runCommand(saveAlarm(buildAlarm({ hour: 7 })));

  expect(app.state.alarms).toMatchObject([{ enabled: true }]);
});

test("a disabled alarm leaves nothing scheduled", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: { alarms: [buildAlarm()] },
  });

  await app.runCommand(setAlarmEnabled("alarm-1", false));

  expect(phone.state.systemAlarms.registered).toEqual([]);
  expect(phone.state.notifications.pending).toEqual([]);
});

test("deleting an alarm keeps its history", async () => {
  const wakeEvents = [
    buildWakeEvent({ firedAt: toEpochMs("2027-01-10 06:00") }),
  ];
  const { phone, app } = await startHeadlessPhone({
    state: { alarms: [buildAlarm()], wakeEvents },
  });

  await app.runCommand(deleteAlarm("alarm-1"));

  expect(phone.readStored("wakeEvents")).toEqual(wakeEvents);
});

test("a command on a deleted alarm is refused", async () => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(setAlarmEnabled("alarm-1", true))).toEqual({
    code: "recordNotFound",
  });
});
