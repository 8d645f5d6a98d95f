import { screen } from "@testing-library/react-native";

import { deskDock, hallDock } from "../../support/builders";
import {
  getButton,
  getSwitch,
  pressButton,
  pressCheckbox,
} from "../../support/controls";
import { saveDockName } from "../../support/docksScreen";
import {
  buildAlarmOptions,
  openAlarms,
  openNewAlarm,
  openStoredAlarm,
} from "./support";

const hallOnly = buildAlarmOptions(
  { acceptedDockIds: ["hall"] },
  { state: { docks: [hallDock, deskDock] } },
);
const editLocked = buildAlarmOptions(
  {},
  { state: { settings: { editLock: 60 } } },
);

test("a new alarm requires the dock while one is paired", async () => {
  await openNewAlarm();

  expect(getSwitch("Require dock")).toBeChecked();
});

test("with no dock paired a new alarm is saved as a plain one", async () => {
  const phone = await openNewAlarm({ state: { docks: [] } });

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([{ requireDock: false }]);
});

test("pairing from the editor turns the requirement on", async () => {
  const phone = await openNewAlarm({ state: { docks: [] } });

  await pressButton("Pair a dock");
  await phone.presentTag(hallDock.tagUid);
  await saveDockName("Hall");

  expect(getSwitch("Require dock")).toBeChecked();
});

test("unreadable docks do not turn the requirement off", async () => {
  await openStoredAlarm({ ...hallOnly, faults: { unreadableKeys: ["docks"] } });

  expect(getSwitch("Require dock")).toBeChecked();
});

test.each([
  ["Desk", ["hall", "desk"]],
  ["Any paired dock", []],
])("choosing %s saves the accepted docks %j", async (name, acceptedDockIds) => {
  const phone = await openStoredAlarm(hallOnly);
  await pressButton(/^Accepted docks/);

  await pressCheckbox(name);
  await pressButton("Done");
  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([{ acceptedDockIds }]);
});

test("unchecking the last dock is an error, not any dock", async () => {
  await openStoredAlarm(hallOnly);
  await pressButton(/^Accepted docks/);

  await pressCheckbox("Hall");

  expect(screen.getByText(/^Choose at least one dock/)).toBeOnTheScreen();
  expect(getButton("Done")).toBeDisabled();
});

test("cancelling the dock choice keeps the accepted docks", async () => {
  await openStoredAlarm(hallOnly);
  await pressButton(/^Accepted docks/);
  await pressCheckbox("Any paired dock");

  await pressButton("Cancel");

  expect(getButton("Accepted docks, Hall")).toBeOnTheScreen();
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

  await phone.scanDock(hallDock);

  expect(phone.readStored("alarms")).toMatchObject([{ hour: 9 }]);
});
