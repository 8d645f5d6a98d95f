import { screen, userEvent } from "@testing-library/react-native";

import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { openSettings } from "./openSettings";

const lockedState = {
  docks: [hallDock, deskDock],
  alarms: [buildAlarm({ acceptedDockIds: [hallDock.id] })],
  settings: { editLock: 60 },
};

function selectOption(name) {
  return userEvent.press(screen.getByRole("radio", { name }));
}

test("the edit lock is off by default", async () => {
  await openSettings();

  expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
});

test.each([
  ["30 minutes", 30],
  ["1 hour", 60],
  ["8 hours", 480],
])("the option %s saves %d minutes", async (name, expectedMinutes) => {
  const phone = await openSettings();

  await selectOption(name);

  expect(phone.readStored("settings").editLock).toBe(expectedMinutes);
});

test("without a dock the edit lock is disabled and shows the pairing hint", async () => {
  await openSettings({ state: { docks: [] } });

  expect(screen.getByRole("radio", { name: "1 hour" })).toBeDisabled();
  expect(screen.getByText("Pair a dock to use this")).toBeOnTheScreen();
});

test("an active edit lock turns off after a scan of an accepted dock", async () => {
  const phone = await openSettings({ state: lockedState });

  await selectOption("Off");
  await phone.scanDock(hallDock);

  expect(phone.readStored("settings").editLock).toBe(0);
});

test("an active edit lock stays on after a scan of another dock", async () => {
  const phone = await openSettings({ state: lockedState });

  await selectOption("Off");
  await phone.scanDock(deskDock);

  expect(phone.readStored("settings").editLock).toBe(60);
});
