import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildDock,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import {
  enterText,
  getButton,
  getSwitch,
  pressButton,
  pressSwitch,
} from "../../support/controls";
import { chooseApps, openGroup, openNewGroup } from "./support";

const blockGroups = [buildGroup()];

test("a new group requires the dock and restricts only app removal", async () => {
  const phone = await openNewGroup();
  await chooseApps(phone, ["Gem Drop"]);

  await pressButton("Save");

  expect(phone.readStored("blockGroups")).toMatchObject([
    {
      name: "Games",
      selection: { applicationCount: 1 },
      requireDockToUnlock: true,
      denyRemoval: true,
      denyInstall: false,
      denyPurchases: false,
      denyMature: false,
    },
  ]);
  expect(getButton("Block now, Games")).toBeOnTheScreen();
});

test.each([
  ["Require dock to unlock", { requireDockToUnlock: false }],
  ["No app removal", { denyRemoval: false }],
  ["No app installs", { denyInstall: true }],
  ["No in-app purchases", { denyPurchases: true }],
  ["No mature content", { denyMature: true }],
])("the switch %s saves %j", async (name, expectedChange) => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressSwitch(name);
  await pressButton("Save");

  expect(phone.readStored("blockGroups")).toEqual([buildGroup(expectedChange)]);
});

test.each([
  ["   ", "Enter a name."],
  ["x".repeat(41), "Use 40 characters or fewer."],
])("the name %j is refused with %j", async (name, expectedMessage) => {
  await openGroup({ state: { blockGroups } });

  await enterText("Name", name);
  await pressButton("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("without a dock the requirement is off and disabled, with the pairing hint", async () => {
  await openNewGroup({ state: { docks: [] } });

  expect(getSwitch("Require dock to unlock")).toBeDisabled();
  expect(getSwitch("Require dock to unlock")).not.toBeChecked();
  expect(screen.getByText("Pair a dock to use this")).toBeOnTheScreen();
});

test("Pair a dock starts a pairing scan", async () => {
  const phone = await openNewGroup({ state: { docks: [] } });

  await pressButton("Pair a dock");

  expect(phone.device.sheets.scan.isOpen).toBe(true);
});

test("a failed write is reported and keeps the form", async () => {
  const phone = await openNewGroup();
  await chooseApps(phone, ["Gem Drop"]);
  phone.faults.unwritableKeys = ["blockGroups"];

  await pressButton("Save");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await pressButton("OK");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Games");
});

test("Cancel leaves an unchanged form without a confirmation", async () => {
  await openGroup({ state: { blockGroups } });

  await pressButton("Cancel");

  expect(getButton("Block now, Social")).toBeOnTheScreen();
});

test("Cancel asks before it discards a change", async () => {
  const phone = await openGroup({ state: { blockGroups } });
  await enterText("Name", "Feeds");

  await pressButton("Cancel");
  await pressButton("Discard");

  expect(phone.readStored("blockGroups")).toEqual(blockGroups);
  expect(getButton("Block now, Social")).toBeOnTheScreen();
});

test("a confirmed deletion removes the group", async () => {
  await openGroup({ state: { blockGroups } });

  await pressButton("Delete group");
  await pressButton("Delete");

  expect(screen.getByText("No groups yet")).toBeOnTheScreen();
});

test("a cancelled deletion keeps the group", async () => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressButton("Delete group");
  await pressButton("Cancel");

  expect(screen.queryByText("Delete Social?")).not.toBeOnTheScreen();
  expect(phone.readStored("blockGroups")).toEqual(blockGroups);
});

test("the deletion dialog names the records that depend on the group", async () => {
  const sleepBlock = { groupId: "social", bedtimeMin: 23 * 60, extraMin: 0 };
  await openGroup({
    state: {
      blockGroups: [buildGroup({ requireDockToUnlock: false })],
      schedules: [buildSchedule()],
      alarms: [buildAlarm({ sleepBlock, enabled: false })],
      docks: [buildDock({ groupId: "social" })],
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  await pressButton("Delete group");

  expect(
    screen.getByText(
      "This also deletes its schedule and the sleep block of your 6:00 AM alarm. " +
        "Its apps unlock now. Hall will block your default group instead. Your stats are kept.",
    ),
  ).toBeOnTheScreen();
});
