import { screen, userEvent } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildPassUse,
  hallDock,
} from "../../support/builders";
import { pressButtons } from "../../support/onboarding";
import { openSettings } from "./openSettings";

const LOCK_MESSAGE =
  "You can’t add passes during a block that needs your dock.";

const blockedState = {
  blockGroups: [buildGroup()],
  activeState: { sessions: [buildActiveSession()] },
};
const editLockedState = { alarms: [buildAlarm()], settings: { editLock: 60 } };

function selectAllowance(passCount) {
  return userEvent.press(screen.getByRole("radio", { name: `${passCount}` }));
}

test("the allowance offers 0 to 5 passes and defaults to 3", async () => {
  await openSettings();

  expect(screen.getAllByRole("radio", { name: /^\d$/ })).toHaveLength(6);
  expect(screen.getByRole("radio", { name: "3" })).toBeChecked();
});

test("the remaining passes follow the allowance", async () => {
  await openSettings({ state: { passUses: [buildPassUse()] } });

  await selectAllowance(5);

  expect(screen.getByText("4 of 5 left · Renews February 1")).toBeOnTheScreen();
});

test("an allowance of 0 explains its effect", async () => {
  await openSettings();

  await selectAllowance(0);

  expect(screen.getByText(/^Passes are off/)).toBeOnTheScreen();
});

test("a dock-required block shows the allowance as locked", async () => {
  await openSettings({ state: blockedState });

  expect(screen.getByText(LOCK_MESSAGE)).toBeOnTheScreen();
});

test("raising the allowance is refused during a dock-required block", async () => {
  const phone = await openSettings({ state: blockedState });

  await selectAllowance(4);

  expect(screen.getByText("That didn’t work")).toBeOnTheScreen();
  expect(phone.readStored("settings").passAllowance).toBe(3);
});

test.each([
  ["Lower", 1],
  ["Cancel", 3],
])(
  "lowering a locked allowance to 1 asks first, and %s leaves %d",
  async (buttonName, expectedAllowance) => {
    const phone = await openSettings({ state: blockedState });

    await selectAllowance(1);
    await pressButtons(phone, buttonName);

    expect(phone.readStored("settings").passAllowance).toBe(expectedAllowance);
  },
);

test("raising the allowance under the edit lock takes a scan", async () => {
  const phone = await openSettings({ state: editLockedState });

  await selectAllowance(5);
  expect(phone.readStored("settings").passAllowance).toBe(3);
  await phone.scanDock(hallDock);

  expect(phone.readStored("settings").passAllowance).toBe(5);
});

test("lowering the allowance under the edit lock takes no scan", async () => {
  const phone = await openSettings({ state: editLockedState });

  await selectAllowance(2);

  expect(phone.readStored("settings").passAllowance).toBe(2);
});
