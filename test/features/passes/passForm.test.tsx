import { screen } from "@testing-library/react-native";

import { buildPassUse, type StateOverrides } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import {
  getHoldButton,
  holdButton,
  openPassConfirm,
  typeReason,
} from "../../support/passScreen";
import { renderRingingApp } from "../../support/ringingScreen";
import { toEpochMs } from "../../support/time";

async function renderPassConfirm(state: StateOverrides = {}) {
  const phone = await renderRingingApp(state);
  await openPassConfirm();
  return phone;
}

test.each([
  [3, "2 passes left this month"],
  [2, "1 pass left this month"],
])(
  "subtracts a used pass from an allowance of %i",
  async (passAllowance, expectedText) => {
    await renderPassConfirm({
      settings: { passAllowance },
      passUses: [buildPassUse()],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ["an empty reason", "", "Write at least 3 characters."],
  ["a 2-character reason in spaces", "  no  ", "Write at least 3 characters."],
  ["a 201-character reason", "x".repeat(201), "Use 200 characters or fewer."],
])("refuses %s and keeps the text", async (_, reason, expectedError) => {
  const phone = await renderPassConfirm();
  await typeReason(reason);

  await holdButton(phone);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(screen.getByLabelText("Why do you need it?").props.value).toBe(reason);
  expect(phone.readStored("passUses")).toEqual([]);
});

test("typing clears the error", async () => {
  const phone = await renderPassConfirm();
  await holdButton(phone, 0);

  await typeReason("Away");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("typing is an interaction at most every five seconds", async () => {
  const phone = await renderPassConfirm();
  const interactionInstants = [];

  for (const time of ["06:10:00", "06:10:04", "06:10:05"]) {
    await phone.advanceTo(time);
    await typeReason(time);
    await phone.settle();
    const [occurrence] = phone.readStored("activeState").ringingOccurrences;
    interactionInstants.push(occurrence?.lastInteractionAt);
  }

  expect(interactionInstants).toEqual(
    ["06:10:00", "06:10:00", "06:10:05"].map((time) => toEpochMs(time)),
  );
});

test("Back returns to Ringing", async () => {
  await renderPassConfirm();

  await pressButton("Back");

  expect(getButton("Scan dock")).toBeOnTheScreen();
});

test("Back asks before it discards a typed reason", async () => {
  await renderPassConfirm();
  await typeReason("Away");

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("without a pass, it says that the alarm stops after 30 minutes", async () => {
  await renderPassConfirm({
    settings: { passAllowance: 1 },
    passUses: [buildPassUse()],
  });

  expect(screen.getByText(/after 30 minutes untouched/)).toBeOnTheScreen();
});

test.each<[string, StateOverrides]>([
  ["Emergency passes are off", { settings: { passAllowance: 0 } }],
  ["Your passes can’t be read", { unreadableKeys: ["passUses"] }],
])("“%s” disables the button and promises no date", async (title, state) => {
  await renderPassConfirm(state);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/February/)).toBeNull();
  expect(getHoldButton()).toBeDisabled();
});
