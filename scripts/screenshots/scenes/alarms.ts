import { WEEKDAYS_MASK, WEEKEND_MASK } from "../../../src/core/time/weekdays";
import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import { swipeLeft } from "../../../test/e2e/support/swipeLeft";
import {
  buildAlarm,
  buildGroup,
  buildSound,
  deskDock,
  hallDock,
} from "../../../test/support/builders";
import { toEpochMs } from "../../../test/support/time";
import type { Scene } from "../Scene";

const now = "22:42";
const savedAt = toEpochMs("22:40");
const morningRun = buildAlarm({
  minute: 30,
  repeatDays: WEEKDAYS_MASK,
  rampVolume: true,
  acceptedDockIds: [hallDock.id],
  sleepBlock: { groupId: "social", bedtimeMin: 23 * 60, extraMin: 30 },
  savedAt,
});
const slowStart = buildAlarm({
  id: "slow-start",
  label: "Slow start",
  hour: 8,
  minute: 45,
  repeatDays: WEEKEND_MASK,
  savedAt,
});
const nap = buildAlarm({
  id: "nap",
  label: "Nap",
  hour: 14,
  minute: 20,
  repeatDays: 0,
  requireDock: false,
  enabled: false,
});
const state = {
  alarms: [morningRun, slowStart, nap],
  docks: [hallDock, deskDock],
  blockGroups: [buildGroup()],
  sounds: [buildSound()],
};
const options = { now, state };

/** Opens the Alarms tab, then presses each button in turn. */
function openAlarms(...names: (string | RegExp)[]) {
  return async (phone: PreviewPhone) => {
    await phone.openTab("Alarms");
    await phone.pressButtons(...names);
  };
}

export const scenes: Scene[] = [
  { name: "list", options, prepare: openAlarms() },
  { name: "empty", prepare: openAlarms() },
  { name: "skipped", options, prepare: openAlarms(/^Skip next/) },
  {
    name: "already-up",
    options: { ...options, now: "2027-01-12 05:50" },
    prepare: openAlarms(),
  },
  {
    name: "swiped",
    options,
    async prepare(phone) {
      await openAlarms()(phone);
      await swipeLeft(phone, "8:45");
    },
  },
  {
    name: "notifications-denied",
    options: {
      ...options,
      now: "23:10",
      permissions: { notifications: "denied" },
    },
    prepare: openAlarms(),
  },
  { name: "editor", options, prepare: openAlarms(/Morning run/) },
  {
    name: "editor-unpaired",
    options: { state: { docks: [] } },
    prepare: openAlarms("Add alarm"),
  },
  {
    name: "editor-read-only",
    options: { ...options, now: "23:10" },
    prepare: openAlarms(/Morning run/),
  },
  {
    name: "editor-edit-lock",
    options: { now, state: { ...state, settings: { editLock: 480 } } },
    prepare: openAlarms(/Morning run/),
  },
  {
    name: "scan-first",
    options: { now, state: { ...state, settings: { editLock: 480 } } },
    async prepare(phone) {
      await phone.advanceTo("22:45");
      await openAlarms(/^Skip next/)(phone);
    },
  },
  {
    name: "discard",
    options,
    async prepare(phone) {
      await openAlarms(/Morning run/)(phone);
      await phone.screen.getByLabel("Label").fill("Swim");
      await phone.pressButtons("Cancel");
    },
  },
  {
    name: "sound-picker",
    options,
    prepare: openAlarms(/Morning run/, /^Sound,/),
  },
  {
    name: "accepted-docks",
    options,
    prepare: openAlarms(/Morning run/, /^Accepted docks/),
  },
  {
    name: "sleep-block",
    options,
    prepare: openAlarms(/Morning run/, /^Sleep block/),
  },
  {
    name: "sleep-block-confirmation",
    options: {
      now: "23:10",
      state: {
        ...state,
        alarms: [
          buildAlarm({ ...morningRun, enabled: false, nextFireAt: null }),
        ],
      },
    },
    prepare: openAlarms(/Morning run/, "Save"),
  },
  {
    name: "delete",
    options,
    prepare: openAlarms(/Morning run/, "Delete alarm"),
  },
  {
    name: "saved-off",
    options: { permissions: { notifications: "denied" } },
    prepare: openAlarms("Add alarm", "Save"),
  },
];
