import { toEpochMs } from "../../support/time";
import {
  buildAlarmPlan,
  buildNotification,
  buildSystemAlarm,
  openFakes,
} from "./phoneFixtures";

const laterAlarm = buildSystemAlarm({
  id: "later",
  schedule: { kind: "once", hour: 6, minute: 5 },
});

async function ringWithAppClosed({
  alarms = [buildSystemAlarm()],
  notifications = [],
  ...options
} = {}) {
  const { phone, systemAlarmScheduler, notificationScheduler } =
    await openFakes(options);
  await systemAlarmScheduler.setAlarmPlan(buildAlarmPlan(alarms));
  await Promise.all(alarms.map(systemAlarmScheduler.scheduleAlarm));
  await Promise.all(notifications.map(notificationScheduler.schedule));
  await phone.closeApp();
  await phone.advanceTo("06:00");
  return phone;
}

test("an alarm rings through silent mode with the app closed", async () => {
  const phone = await ringWithAppClosed({ settings: { isSilent: true } });

  expect(phone.isAudible("systemAlarm")).toBe(true);
});

test("an unattended alarm falls silent after 15 minutes", async () => {
  const phone = await ringWithAppClosed();

  await phone.advanceTo("06:15");

  expect(phone.isAudible()).toBe(false);
});

test("a weekly alarm follows the wall clock on its next weekday", async () => {
  const phone = await ringWithAppClosed();
  await phone.advanceTo("15:00");

  await phone.setTimeZone("Europe/London");
  await phone.advanceTo("2027-01-12 06:00");

  expect(phone.isAudible()).toBe(true);
});

test("Stop on a dock alarm rings a follow-up 15 seconds later", async () => {
  const phone = await ringWithAppClosed();

  await phone.pressSystemStop();
  expect(phone.isAudible()).toBe(false);
  await phone.advanceTo("06:00:15");

  expect(phone.alertingAlarm).toMatchObject({
    role: "followUp",
    title: "Work",
  });
});

test("Stop on a plain alarm removes only that occurrence's notifications", async () => {
  const fireAtMs = toEpochMs("06:10");
  const phone = await ringWithAppClosed({
    alarms: [buildSystemAlarm({ requireDock: false })],
    notifications: [
      buildNotification({ id: "plain-2027-01-11T06:00:00/1", fireAtMs }),
      buildNotification({ id: "plain-2027-01-12T06:00:00/1", fireAtMs }),
    ],
  });

  await phone.pressSystemStop();

  expect(phone.state.notifications.pending.map(({ id }) => id)).toEqual([
    "plain-2027-01-12T06:00:00/1",
  ]);
});

test("a skipped stop intent leaves no log entry and no follow-up", async () => {
  const phone = await ringWithAppClosed();

  await phone.pressSystemStop({ skipsIntent: true });
  await phone.advanceTo("06:01");

  expect(phone.state.systemAlarms.stopLog).toEqual([]);
  expect(phone.isAudible()).toBe(false);
});

test("a stop intent that is replayed after the deadline rings nothing", async () => {
  const phone = await ringWithAppClosed();
  await phone.pressSystemStop({ skipsIntent: true });
  await phone.advanceTo("09:00");

  await phone.replayStopIntent();
  await phone.advanceTo("09:01");

  expect(phone.state.systemAlarms.stopLog).toHaveLength(1);
  expect(phone.isAudible()).toBe(false);
});

test("overlapping alarms can silence each other", async () => {
  const phone = await ringWithAppClosed({
    alarms: [buildSystemAlarm(), laterAlarm],
    faults: { silencesOverlappingAlarms: true },
  });

  await phone.advanceTo("06:05");

  expect(phone.isAudible()).toBe(false);
});

test("stopAlarm keeps a weekly alarm and deletes a one-time alarm", async () => {
  const { systemAlarmScheduler } = await openFakes();
  await systemAlarmScheduler.scheduleAlarm(buildSystemAlarm());
  await systemAlarmScheduler.scheduleAlarm(laterAlarm);

  await systemAlarmScheduler.stopAlarm("weekly");
  await systemAlarmScheduler.stopAlarm("later");

  expect(await systemAlarmScheduler.getScheduledAlarms()).toEqual([
    { id: "weekly", isAlerting: false },
  ]);
});

test("scheduling rejects while alarms are denied", async () => {
  const { systemAlarmScheduler } = await openFakes({
    permissions: { systemAlarms: "denied" },
  });

  await expect(
    systemAlarmScheduler.scheduleAlarm(buildSystemAlarm()),
  ).rejects.toThrow("unauthorized");
});
