import type { TabParamList } from "../../src/hooks/routes";
import {
  buildActiveSession,
  buildAlarm,
  buildEndedSession,
  buildGroup,
  buildPassUse,
  buildSchedule,
  buildSound,
  buildWakeEvent,
  deskDock,
  hallDock,
} from "../support/builders";
import { pressButton, pressButtons } from "../support/controls";
import type { PhoneOptions } from "../support/createPhoneSeed";
import { scanNewTag } from "../support/docksScreen";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";
import { renderRingingApp } from "../support/ringingScreen";
import { findUnlabelledControls } from "./findUnlabelledControls";

const state = {
  docks: [hallDock, deskDock],
  alarms: [
    buildAlarm({
      hour: 9,
      acceptedDockIds: [hallDock.id],
      sleepBlock: { groupId: "social", bedtimeMin: 23 * 60, extraMin: 0 },
    }),
  ],
  blockGroups: [buildGroup()],
  schedules: [buildSchedule({ startMin: 14 * 60 })],
  sounds: [buildSound()],
  sessions: [buildEndedSession()],
  wakeEvents: [buildWakeEvent()],
  passUses: [buildPassUse()],
};
const populated = { now: "12:00", state };
const blocked = {
  now: "12:00",
  state: { ...state, activeState: { sessions: [buildActiveSession()] } },
};
const beforeAlarm = { state: { alarms: [buildAlarm()] } };
const empty = { state: { docks: [] } };
const failing: PhoneOptions = {
  permissions: { notifications: "denied", screenTime: "denied" },
  faults: { unreadableKeys: ["alarms", "wakeEvents"] },
};

/** The tab to open, followed by the buttons to press. */
type Route = [keyof TabParamList, ...(string | RegExp)[]];

async function expectLabelledControlsAlong(buttonNames: (string | RegExp)[]) {
  expect(findUnlabelledControls()).toEqual([]);
  for (const name of buttonNames) {
    await pressButton(name);
    expect(findUnlabelledControls()).toEqual([]);
  }
}

describe("every control has a role and a name", () => {
  test.each<[string, PhoneOptions, Route]>([
    ["on Home with an alarm due", beforeAlarm, ["Home"]],
    ["in the pause dialog", blocked, ["Home", "Pause"]],
    ["on Pass Confirm", blocked, ["Home", /Emergency pass/]],
    ["in the editor of a plain alarm", empty, ["Alarms", "Add alarm"]],
    ["in the sound picker", populated, ["Alarms", /^Morning run/, /^Sound,/]],
    [
      "in the accepted docks",
      populated,
      ["Alarms", /^Morning run/, /^Accepted docks/],
    ],
    [
      "in the sleep block",
      populated,
      ["Alarms", /^Morning run/, /^Sleep block/, /^Group,/],
    ],
    [
      "in an alarm's deletion",
      populated,
      ["Alarms", /^Morning run/, "Delete alarm"],
    ],
    ["in a new group", empty, ["Blocks", "Add group", "Add schedule"]],
    [
      "in a group's deletion",
      populated,
      ["Blocks", /Social · Default/, "Delete group"],
    ],
    ["in a locked group", blocked, ["Blocks", /Social · Default/]],
    ["in the block confirmation", populated, ["Blocks", /^Block now/]],
    ["in the focus timer", populated, ["Blocks", /^Focus timer/, "Start"]],
    ["in Stats and History", populated, ["Stats", /^History/]],
    ["on the empty Stats tab", empty, ["Stats"]],
    ["in the banners of Home", failing, ["Home"]],
    ["in the banners of Blocks", failing, ["Blocks"]],
    ["in the banners of Stats", failing, ["Stats"]],
  ])("%s", async (_description, options, [tabName, ...buttonNames]) => {
    await renderApp(options);
    await openTab(tabName);

    await expectLabelledControlsAlong(buttonNames);
  });

  test.each([
    [[/^Default group/]],
    [[/^Emergency passes/]],
    [[/^Lock before ringing/]],
    [[/^Appearance/]],
    [[/^Docks/, "Hall", "Unpair dock"]],
    [[/^Sounds/, "Rename Birds"]],
    [[/^Sounds/, "Delete Birds"]],
    [[/^Permissions/]],
    [["Help", "What if I lose my dock?"]],
    [["About", "Privacy"]],
    [["About", "Licenses"]],
  ])("in Settings along %p", async (buttonNames) => {
    await renderApp(populated);

    await expectLabelledControlsAlong(["Settings", ...buttonNames]);
  });

  test("in the prompt for a new dock's name", async () => {
    const phone = await renderApp(empty);
    await pressButtons("Settings", /^Docks/);

    await scanNewTag(phone, hallDock.tagUid);

    expect(findUnlabelledControls()).toEqual([]);
  });

  test("at each step of onboarding", async () => {
    await renderApp({ isFreshInstall: true });

    await expectLabelledControlsAlong([
      "Continue",
      "Continue",
      "Allow notifications",
      "Allow alarms",
      "Allow Screen Time",
      "Continue",
      "Not now",
    ]);
  });

  test.each([
    ["a dock alarm", true, "Emergency pass"],
    ["a plain alarm", false, "Stop"],
  ])("while %s rings", async (_description, requireDock, buttonName) => {
    await renderRingingApp({ alarms: [buildAlarm({ requireDock })] });

    await expectLabelledControlsAlong([buttonName]);
  });

  test("in the confirmation of a dock dismissal", async () => {
    const phone = await renderRingingApp();

    await phone.scanDock(hallDock);

    expect(findUnlabelledControls()).toEqual([]);
  });
});
