import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildPassUse,
  hallDock,
} from "../../support/builders";
import { pressButton, pressRadio } from "../../support/controls";
import { openSettings } from "./support";

const ROW_NAME = /^Emergency passes/;
const LOCK_MESSAGE =
  "You can’t add passes during a block that needs your dock.";

const blockedState = {
  blockGroups: [buildGroup()],
  activeState: { sessions: [buildActiveSession()] },
};
const editLockedState = { alarms: [buildAlarm()], settings: { editLock: 60 } };

async function selectAllowance(optionName) {
  await pressButton(ROW_NAME);
  await pressRadio(optionName);
}

test("the allowance offers 0 to 5 passes and defaults to 3", async () => {
  await openSettings({}, ROW_NAME);

  expect(screen.getAllByRole("radio")).toHaveLength(6);
  expect(screen.getByRole("radio", { name: "3 a month" })).toBeChecked();
});

test("the remaining passes follow the allowance", async () => {
  await openSettings({ state: { passUses: [buildPassUse()] } });

  await selectAllowance("5 a month");

  expect(screen.getByText("4 of 5 left · Renews February 1")).toBeOnTheScreen();
});

test("an allowance of 0 explains its effect", async () => {
  await openSettings();

  await selectAllowance("None");

  expect(screen.getByText(/^Passes are off/)).toBeOnTheScreen();
});

test("a dock-required block shows the allowance as locked", async () => {
  await openSettings({ state: blockedState }, ROW_NAME);

  expect(screen.getByText(LOCK_MESSAGE)).toBeOnTheScreen();
});

test("a dock-required block disables each higher allowance", async () => {
  await openSettings({ state: blockedState }, ROW_NAME);

  expect(screen.getAllByRole("radio", { disabled: true })).toEqual(
    screen.getAllByRole("radio", { name: /^[45] a month/ }),
  );
});

test.each([
  ["Lower", 1],
  ["Cancel", 3],
])(
  "lowering a locked allowance to 1 asks first, and %s leaves %d",
  async (buttonName, expectedAllowance) => {
    const phone = await openSettings({ state: blockedState });

    await selectAllowance("1 a month");
    await pressButton(buttonName);

    expect(phone.readStored("settings").passAllowance).toBe(expectedAllowance);
  },
);

test("raising the allowance under the edit lock takes a scan", async () => {
  const phone = await openSettings({ state: editLockedState });

  await selectAllowance("5 a month");
  expect(phone.readStored("settings").passAllowance).toBe(3);
  await phone.scanDock(hallDock);

  expect(phone.readStored("settings").passAllowance).toBe(5);
});

test("lowering the allowance under the edit lock takes no scan", async () => {
  const phone = await openSettings({ state: editLockedState });

  await selectAllowance("2 a month");

  expect(phone.readStored("settings").passAllowance).toBe(2);
});
