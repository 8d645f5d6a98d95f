import { createSelection } from "../../../dev/phone/selections";
import { WEEKDAYS_MASK } from "../../../src/core/time/weekdays";
import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildSchedule,
} from "../../../test/support/builders";
import { SECOND_MS, toEpochMs } from "../../../test/support/time";
import type { Scene } from "../Scene";

const state = {
  blockGroups: [
    buildGroup(),
    buildGroup({
      id: "night",
      name: "Late night",
      selection: createSelection({ categories: ["Social", "Entertainment"] }),
      denyInstall: true,
    }),
    buildGroup({
      id: "games",
      name: "Games",
      selection: createSelection({ categories: ["Games"] }),
      denyRemoval: false,
      requireDockToUnlock: false,
    }),
  ],
  schedules: [buildSchedule({ days: WEEKDAYS_MASK })],
  alarms: [
    buildAlarm({
      savedAt: toEpochMs("08:00"),
      sleepBlock: { groupId: "night", bedtimeMin: 23 * 60, extraMin: 15 },
    }),
  ],
};
const idle = { now: "08:10", state };
const blocked = { now: "14:18", state };

/** Opens the Blocks tab, then presses each of the buttons in turn. */
function openBlocks(...names: (string | RegExp)[]) {
  return async (phone: PreviewPhone) => {
    await phone.openTab("Blocks");
    await phone.pressButtons(...names);
  };
}

export const scenes: Scene[] = [
  { name: "empty", prepare: openBlocks() },
  { name: "list", options: blocked, prepare: openBlocks() },
  {
    name: "paused",
    options: {
      now: "08:10",
      state: {
        ...state,
        activeState: {
          sessions: [
            buildActiveSession({
              pauses: [
                { startMs: toEpochMs("08:05"), endMs: toEpochMs("08:20") },
              ],
            }),
          ],
        },
      },
    },
    prepare: openBlocks(),
  },
  {
    name: "revoked",
    options: {
      permissions: { screenTime: "denied" },
      state: { ...state, activeState: { screenTimeWasGranted: true } },
      now: "08:10",
    },
    async prepare(phone) {
      // The app reads the Screen Time status a few seconds after launch.
      await phone.advanceBy(5 * SECOND_MS);
      await openBlocks()(phone);
    },
  },
  {
    name: "refused",
    options: {
      ...blocked,
      faults: { failingCalls: ["screenTimeGate.applyShield"] },
    },
    prepare: openBlocks(),
  },
  {
    name: "confirm-block",
    options: idle,
    prepare: openBlocks(/^Block now, Social/),
  },
  { name: "editor", options: idle, prepare: openBlocks(/^Social/) },
  { name: "editor-locked", options: blocked, prepare: openBlocks(/^Social/) },
  {
    name: "editor-errors",
    options: { state: { docks: [] } },
    prepare: openBlocks("Add group", "Save"),
  },
  {
    name: "confirm-delete",
    options: idle,
    prepare: openBlocks(/^Late night/, "Delete group"),
  },
  {
    name: "schedule",
    options: idle,
    prepare: openBlocks(/^Social/, /^9:00 AM/),
  },
  {
    name: "schedule-errors",
    options: idle,
    async prepare(phone) {
      await openBlocks(/^Games/, "Add schedule")(phone);
      await phone.pickTime(16, 55);
      await phone.pressButtons("Done");
    },
  },
  {
    name: "discard",
    options: idle,
    prepare: openBlocks(/^Games/, "Add schedule", "Done", "Cancel"),
  },
  {
    name: "confirm-save",
    options: blocked,
    prepare: openBlocks(/^Late night/, "Add schedule", "Done", "Save"),
  },
];
