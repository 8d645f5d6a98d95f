import { screen } from "@testing-library/react-native";

import { deskDock, hallDock } from "../../support/builders";
import { saveDockName } from "../../support/docksScreen";
import {
  openAlarms,
  openNewAlarm,
  openStoredAlarm,
  pressButton,
  pressControl,
  pressDialogButton,
  withAlarm,
} from "./support";

const hallOnly = withAlarm(
  { acceptedDockIds: ["hall"] },
  { state: { docks: [hallDock, deskDock] } },
);
const editLocked = withAlarm({}, { state: { settings: { editLock: 60 } } });

test("a new alarm requires the dock while one is paired", async () => {
  await openNewAlarm();

  expect(screen.getByRole("switch", { name: "Require dock" })).toBeChecked();
});

test("with no dock paired a new alarm is saved as a plain one", async () => {
  const phone = await openNewAlarm({ state: { docks: [] } });

  await pressButton("Save");
  await phone.settle();

  expect(phone.readStored("alarms")).toMatchObject([{ requireDock: false }]);
});

test("pairing from the editor turns the requirement on", async () => {
  const phone = await openNewAlarm({ state: { docks: [] } });

  await pressButton("Pair a dock");
  await phone.presentTag(hallDock.tagUid);
  await saveDockName(phone, "Hall");

  expect(screen.getByRole("switch", { name: "Require dock" })).toBeChecked();
});

test("unreadable docks do not turn the requirement off", async () => {
  await openStoredAlarm({ ...hallOnly, faults: { unreadableKeys: ["docks"] } });

  expect(screen.getByRole("switch", { name: "Require dock" })).toBeChecked();
});

test.each([
  ["checkbox", "Desk", ["hall", "desk"]],
  ["radio", "Any paired dock", []],
] as const)(
  "the %s %s saves the accepted docks %j",
  async (role, name, acceptedDockIds) => {
    const phone = await openStoredAlarm(hallOnly);
    await pressButton(/^Accepted docks/);

    await pressControl(role, name);
    await pressButton("Done");
    await pressButton("Save");
    await phone.settle();

    expect(phone.readStored("alarms")).toMatchObject([{ acceptedDockIds }]);
  },
);

test("unchecking the last dock is an error, not any dock", async () => {
  await openStoredAlarm(hallOnly);
  await pressButton(/^Accepted docks/);

  await pressControl("checkbox", "Hall");

  expect(screen.getByText(/^Choose at least one dock/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("cancelling the dock choice keeps the accepted docks", async () => {
  await openStoredAlarm(hallOnly);
  await pressButton(/^Accepted docks/);
  await pressControl("radio", "Any paired dock");

  await pressDialogButton("Accepted docks", "Cancel");

  expect(
    screen.getByRole("button", { name: "Accepted docks, Hall" }),
  ).toBeOnTheScreen();
});

test("an edit-locked alarm says so on its card", async () => {
  await openAlarms(editLocked);

  expect(screen.getByText("Locked before ringing")).toBeOnTheScreen();
});

test("an edit-locked alarm says so in the editor", async () => {
  await openStoredAlarm(editLocked);

  expect(screen.getByText(/changing it takes a scan/)).toBeOnTheScreen();
});

test("an edit-locked alarm is saved after a scan", async () => {
  const phone = await openStoredAlarm(editLocked);
  await phone.pickTime(9, 0);
  await pressButton("Save");
  await phone.settle();

  await phone.scanDock(hallDock);

  expect(phone.readStored("alarms")).toMatchObject([{ hour: 9 }]);
});
