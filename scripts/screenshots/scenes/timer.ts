import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import { buildGroup } from "../../../test/support/builders";
import type { Scene } from "../Scene";

function createOptions(durationMin: number, ringAtEnd = false) {
  const lastTimerOptions = {
    durationMin,
    groupId: "social",
    requireDockToCancel: true,
    ringAtEnd,
  };
  return {
    now: "15:00",
    state: { blockGroups: [buildGroup()], settings: { lastTimerOptions } },
  };
}

async function openTimer(phone: PreviewPhone) {
  await phone.openTab("Blocks");
  await phone.pressButtons(/^Focus timer/);
}

async function startTimer(phone: PreviewPhone) {
  await openTimer(phone);
  await phone.pressButtons("Start");
  await phone.screen.getByText("Needs a dock to cancel").last().waitFor();
}

export const scenes: Scene[] = [
  { name: "setup", options: createOptions(25), prepare: openTimer },
  { name: "setup-long", options: createOptions(475), prepare: openTimer },
  {
    name: "setup-error",
    options: { state: { docks: [] }, permissions: { notifications: "denied" } },
    async prepare(phone) {
      await openTimer(phone);
      await phone.screen.getByLabel("Length in minutes").fill("481");
      await phone.screen.getByLabel("Length in minutes").blur();
    },
  },
  {
    name: "running",
    options: createOptions(25),
    async prepare(phone) {
      await startTimer(phone);
      await phone.advanceTo("15:07:28");
    },
  },
  {
    name: "running-plain",
    async prepare(phone) {
      await openTimer(phone);
      await phone.pressButtons("Start");
      await phone.getButton("Cancel").waitFor();
    },
  },
  {
    name: "running-long",
    options: createOptions(480, true),
    prepare: startTimer,
  },
  {
    name: "finished",
    options: createOptions(25),
    async prepare(phone) {
      await startTimer(phone);
      await phone.advanceTo("15:26");
      await phone.screen.getByText("Start another").waitFor();
    },
  },
];
