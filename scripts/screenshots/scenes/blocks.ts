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
function pressButtons(...names: (string | RegExp)[]) {
  return async ({ screen }: PreviewPhone) => {
    await screen.getByRole("tab", { name: "Blocks" }).click();
    for (const name of names) {
      await screen.getByRole("button", { name }).last().click();
    }
  };
}

export const scenes: Scene[] = [
  { name: "empty", prepare: pressButtons() },
  { name: "list", options: blocked, prepare: pressButtons() },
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
    prepare: pressButtons(),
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
      await pressButtons()(phone);
    },
  },
  {
    name: "refused",
    options: {
      ...blocked,
      faults: { failingCalls: ["screenTimeGate.applyShield"] },
    },
    prepare: pressButtons(),
  },
  {
    name: "confirm-block",
    options: idle,
    prepare: pressButtons(/^Block now, Social/),
  },
  { name: "editor", options: idle, prepare: pressButtons(/^Social/) },
  { name: "editor-locked", options: blocked, prepare: pressButtons(/^Social/) },
  {
    name: "editor-errors",
    options: { state: { docks: [] } },
    prepare: pressButtons("Add group", "Save"),
  },
  {
    name: "confirm-delete",
    options: idle,
    prepare: pressButtons(/^Late night/, "Delete group"),
  },
  {
    name: "schedule",
    options: idle,
    prepare: pressButtons(/^Social/, /^9:00 AM/),
  },
  {
    name: "schedule-errors",
    options: idle,
    async prepare(phone) {
      await pressButtons(/^Games/, "Add schedule")(phone);
      await phone.pickTime(16, 55);
      await phone.pressButtons("Done");
    },
  },
  {
    name: "discard",
    options: idle,
    prepare: pressButtons(/^Games/, "Add schedule", "Done", "Cancel"),
  },
  {
    name: "confirm-save",
    options: blocked,
    prepare: pressButtons(/^Late night/, "Add schedule", "Done", /^Save$/),
  },
];
