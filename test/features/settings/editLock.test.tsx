import { screen } from "@testing-library/react-native";

import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { getButton, pressRadio } from "../../support/controls";
import { openSettings } from "./support";

const ROW_NAME = /^Lock before ringing/;

const lockedState = {
  docks: [hallDock, deskDock],
  alarms: [buildAlarm({ acceptedDockIds: [hallDock.id] })],
  settings: { editLock: 60 },
};

test("the edit lock is off by default", async () => {
  await openSettings();

  expect(getButton("Lock before ringing, Off")).toBeOnTheScreen();
});

test.each([
  ["30 minutes", 30],
  ["1 hour", 60],
  ["8 hours", 480],
])("the option %s saves %d minutes", async (name, expectedMinutes) => {
  const phone = await openSettings({}, ROW_NAME);

  await pressRadio(name);

  expect(phone.readStored("settings").editLock).toBe(expectedMinutes);
});

test("without a dock the edit lock is disabled and shows the pairing hint", async () => {
  await openSettings({ state: { docks: [] } });

  expect(getButton(ROW_NAME)).toBeDisabled();
  expect(screen.getByText("Pair a dock to use this")).toBeOnTheScreen();
});

test("an active edit lock turns off after a scan of an accepted dock", async () => {
  const phone = await openSettings({ state: lockedState }, ROW_NAME);

  await pressRadio("Off");
  await phone.scanDock(hallDock);

  expect(phone.readStored("settings").editLock).toBe(0);
});

test("an active edit lock stays on after a scan of another dock", async () => {
  const phone = await openSettings({ state: lockedState }, ROW_NAME);

  await pressRadio("Off");
  await phone.scanDock(deskDock);

  expect(phone.readStored("settings").editLock).toBe(60);
});
