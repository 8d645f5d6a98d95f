import {
  permissionsAtom,
  syncReportAtom,
} from "../../../src/atoms/deviceAtoms";
import { saveAlarm } from "../../../src/core/commands/alarmCommands";
import { getAlarmReadiness } from "../../../src/core/sync/alarmReadiness";
import { buildAlarm, buildGroup, buildSchedule } from "../../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../../support/startHeadlessPhone";
import { toZonedInstant } from "../../support/time";

const state = {
  alarms: [buildAlarm()],
  blockGroups: [buildGroup()],
  schedules: [buildSchedule()],
};

test("a foreground with nothing changed schedules and cancels nothing", async () => {
  const { phone } = await startHeadlessPhone({ now: "05:00", state });
  const readCallCounts = () =>
    [
      "notificationScheduler.schedule",
      "notificationScheduler.cancel",
      "systemAlarmScheduler.scheduleAlarm",
      "systemAlarmScheduler.cancelAlarm",
      "systemAlarmScheduler.setAlarmPlan",
      "screenTimeGate.setBlockPlan",
    ].map((callName) => phone.countCalls(callName));
  const expectedCounts = readCallCounts();

  await phone.backgroundApp();
  await phone.advanceTo("05:30");
  await phone.openApp();

  expect(readCallCounts()).toEqual(expectedCounts);
});

test("replacing a full set of notifications never exceeds the limit", async () => {
  const { phone, app } = await startHeadlessPhone({ state });

  await app.runCommand(saveAlarm(buildAlarm({ hour: 7 })));

  expect(phone.state.notifications.pending).toHaveLength(64);
  expect(phone.state.notifications.overflowCount).toBe(0);
});

test("notifications ring with the app closed when system alarms are denied", async () => {
  const { phone } = await startClosedPhone({
    state,
    permissions: { systemAlarms: "denied" },
  });

  await phone.advanceTo("06:00");

  expect(phone.isAudible("notification")).toBe(true);
});

test("a failure of system alarms is reported and leaves the notifications", async () => {
  const { phone, app } = await startHeadlessPhone({
    state,
    faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] },
  });

  expect(app.store.get(syncReportAtom).hasAlarmSyncFailed).toBe(true);
  expect(phone.state.notifications.pending).toHaveLength(64);
});

test("a system alarm keeps alerting if its follow-up cannot be scheduled", async () => {
  const { phone } = await startClosedPhone({ state });
  await phone.advanceTo("06:00");
  phone.faults.failingCalls = ["systemAlarmScheduler.scheduleAlarm"];

  await phone.openApp();

  expect(phone.isAudible("systemAlarm")).toBe(true);
});

test("a foreground repairs a shield whose callback was lost", async () => {
  const { phone } = await startHeadlessPhone({
    now: "10:00",
    state: { ...state, alarms: [] },
  });
  phone.state.screenTime.stores = {};

  await phone.openApp();

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a scheduled block gets its Live Activity at the next foreground", async () => {
  const { phone } = await startClosedPhone({ state: { ...state, alarms: [] } });
  await phone.advanceTo("10:00");

  await phone.openApp();

  expect(phone.listLockScreenActivities()).toMatchObject([
    { title: "Social is blocked" },
  ]);
});

test.each([
  ["ready", "everything is granted", {}],
  [
    "notificationsDenied",
    "notifications are denied",
    { permissions: { notifications: "denied" } },
  ],
  [
    "mutedWhenSilent",
    "system alarms are denied",
    { permissions: { systemAlarms: "denied" } },
  ],
  [
    "ready",
    "critical alerts replace system alarms",
    {
      permissions: { systemAlarms: "denied" },
      settings: { areCriticalAlertsAllowed: true },
    },
  ],
  [
    "notScheduled",
    "iOS refuses the system alarm",
    { faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] } },
  ],
  [
    "notScheduled",
    "iOS refuses the only channel",
    {
      permissions: { systemAlarms: "denied" },
      faults: { failingCalls: ["notificationScheduler.schedule"] },
    },
  ],
])(
  "readiness is %s when %s",
  async (expectedReadiness, _condition, options) => {
    const { app } = await startHeadlessPhone({ state, ...options });

    const readiness = getAlarmReadiness(
      app.state.alarms[0],
      app.store.get(permissionsAtom),
      app.store.get(syncReportAtom),
      toZonedInstant("05:00"),
    );

    expect(readiness).toBe(expectedReadiness);
  },
);
