import { createSelection, SAMPLE_APPS } from "../../../dev/phone/selections";
import { WEEKDAYS_MASK } from "../../../src/core/time/weekdays";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildSchedule,
  deskDock,
  hallDock,
} from "../../../test/support/builders";
import { toEpochMs } from "../../../test/support/time";
import type { Scene } from "../Scene";

const alarm = buildAlarm({ minute: 30, acceptedDockIds: ["hall"] });
const sleepAlarm = {
  ...alarm,
  sleepBlock: { groupId: "social", bedtimeMin: 23 * 60, extraMin: 30 },
};
const socialGroup = buildGroup({
  selection: createSelection({ apps: SAMPLE_APPS.Social }),
});
const gamesGroup = buildGroup({
  id: "games",
  name: "Games",
  requireDockToUnlock: false,
});
const state = {
  docks: [hallDock],
  alarms: [alarm],
  blockGroups: [socialGroup],
};
const lastTimerOptions = {
  durationMin: 25,
  groupId: "social",
  requireDockToCancel: true,
  ringAtEnd: false,
};
const evening = {
  now: "22:42",
  state: { ...state, settings: { lastTimerOptions } },
};
const scheduledBlock = {
  now: "14:18",
  state: {
    ...state,
    schedules: [buildSchedule({ days: WEEKDAYS_MASK })],
    activeState: { blocksAdvancedTo: toEpochMs("08:00") },
  },
};
const sleepBlock = {
  now: "05:10",
  state: {
    ...state,
    alarms: [sleepAlarm],
    activeState: { blocksAdvancedTo: toEpochMs("2027-01-10 22:00") },
  },
};
const timerSession = buildActiveSession({
  id: "timer",
  kind: "timer",
  startedAt: toEpochMs("15:00"),
  plannedEnd: toEpochMs("15:25"),
  requireDockToCancel: true,
});

export const scenes: Scene[] = [
  { name: "empty", options: { now: "09:41", state: { docks: [] } } },
  { name: "next-alarm", options: evening },
  {
    name: "alarms-off",
    options: {
      now: "22:42",
      state: { alarms: [buildAlarm({ enabled: false })] },
    },
  },
  {
    name: "test-alarm",
    options: {
      now: "21:10",
      state: {
        alarms: [sleepAlarm],
        blockGroups: [socialGroup, gamesGroup],
        docks: [hallDock, { ...deskDock, groupId: "games" }],
      },
    },
    prepare: (phone) => phone.pressButtons("Test alarm"),
  },
  {
    name: "muted",
    options: {
      ...evening,
      permissions: { systemAlarms: "denied" },
      settings: { areCriticalAlertsAllowed: false },
    },
  },
  { name: "already-up", options: { now: "05:50", state } },
  {
    name: "already-up-confirmation",
    options: { now: "05:50", state },
    async prepare(phone) {
      await phone.pressButtons("Already up");
      await phone.presentTag("Hall");
    },
  },
  {
    name: "storage-unreadable",
    options: { now: "22:42", state: { ...state, unreadableKeys: ["docks"] } },
  },
  {
    name: "revoked",
    options: {
      now: "14:18",
      state: { ...state, activeState: { screenTimeWasGranted: true } },
    },
    async prepare(phone) {
      await phone.panel.getByLabel("Screen Time").selectOption("denied");
      await phone.screen.getByText(/access was turned off/).waitFor();
    },
  },
  {
    name: "scan-accepted",
    options: evening,
    async prepare(phone) {
      await phone.pressButtons(/^Tap dock/);
      await phone.presentTag("Hall");
    },
  },
  {
    name: "scan-rejected",
    options: evening,
    async prepare(phone) {
      await phone.pressButtons(/^Tap dock/);
      await phone.presentTag("Desk");
    },
  },
  { name: "block", options: scheduledBlock },
  {
    name: "block-refused",
    options: {
      ...scheduledBlock,
      faults: { failingCalls: ["screenTimeGate.applyShield"] },
    },
  },
  {
    name: "pause-dialog",
    options: scheduledBlock,
    prepare: (phone) => phone.pressButtons("Pause"),
  },
  {
    name: "paused",
    options: scheduledBlock,
    async prepare(phone) {
      await phone.pressButtons("Pause", "Scan dock");
      await phone.presentTag("Hall");
    },
  },
  {
    name: "timer-and-block",
    options: {
      now: "15:07:28",
      state: {
        ...state,
        blockGroups: [socialGroup, gamesGroup],
        activeState: {
          sessions: [
            timerSession,
            buildActiveSession({
              groupId: "games",
              startedAt: toEpochMs("13:40"),
            }),
          ],
        },
      },
    },
  },
  { name: "sleep-block", options: sleepBlock },
  {
    name: "alarm-details",
    options: sleepBlock,
    prepare: (phone) => phone.pressButtons(/^6:30 AM today/),
  },
];
