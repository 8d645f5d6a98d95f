import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildDock,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import { pressButton } from "../../support/pressButton";
import {
  chooseApps,
  getButton,
  getSwitch,
  openGroup,
  openNewGroup,
} from "./support";

const blockGroups = [buildGroup()];

test("a new group requires the dock and restricts only app removal", async () => {
  const phone = await openNewGroup();
  await chooseApps(phone, ["Gem Drop"]);

  await pressButton(phone, "Save");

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

  await fireEvent.press(getSwitch(name));
  await pressButton(phone, "Save");

  expect(phone.readStored("blockGroups")).toEqual([buildGroup(expectedChange)]);
});

test.each([
  ["   ", "Enter a name."],
  ["x".repeat(41), "Use 40 characters or fewer."],
])("the name %j is refused with %j", async (name, expectedMessage) => {
  const phone = await openGroup({ state: { blockGroups } });

  await fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton(phone, "Save");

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

  await pressButton(phone, "Pair a dock");

  expect(phone.device.sheets.scan.isOpen).toBe(true);
});

test("a failed write is reported and keeps the form", async () => {
  const phone = await openNewGroup();
  await chooseApps(phone, ["Gem Drop"]);
  phone.faults.unwritableKeys = ["blockGroups"];

  await pressButton(phone, "Save");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await pressButton(phone, "OK");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Games");
});

test("Cancel leaves an unchanged form without a question", async () => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressButton(phone, "Cancel");

  expect(getButton("Block now, Social")).toBeOnTheScreen();
});

test("Cancel asks before it discards a change", async () => {
  const phone = await openGroup({ state: { blockGroups } });
  await fireEvent.changeText(screen.getByLabelText("Name"), "Feeds");

  await pressButton(phone, "Cancel");
  await pressButton(phone, "Discard");

  expect(phone.readStored("blockGroups")).toEqual(blockGroups);
  expect(getButton("Block now, Social")).toBeOnTheScreen();
});

test("a confirmed deletion removes the group", async () => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressButton(phone, "Delete group");
  await pressButton(phone, "Delete");

  expect(screen.getByText("No groups yet")).toBeOnTheScreen();
});

test("a cancelled deletion keeps the group", async () => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressButton(phone, "Delete group");
  await fireEvent.press(screen.getAllByText("Cancel").at(-1)!);

  expect(screen.queryByText("Delete Social?")).not.toBeOnTheScreen();
  expect(phone.readStored("blockGroups")).toEqual(blockGroups);
});

test("the deletion dialog names what goes with the group", async () => {
  const sleepBlock = { groupId: "social", bedtimeMin: 23 * 60, extraMin: 0 };
  const phone = await openGroup({
    state: {
      blockGroups: [buildGroup({ requireDockToUnlock: false })],
      schedules: [buildSchedule()],
      alarms: [buildAlarm({ sleepBlock, enabled: false })],
      docks: [buildDock({ groupId: "social" })],
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  await pressButton(phone, "Delete group");

  expect(
    screen.getByText(
      "This also deletes its schedule and the sleep block of your 6:00 AM alarm. " +
        "Its apps unlock now. Hall will block your default group instead. Your stats are kept.",
    ),
  ).toBeOnTheScreen();
});
