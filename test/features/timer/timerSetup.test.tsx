import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import {
  getButton,
  getSwitch,
  pressButton,
  pressRadio,
  pressSwitch,
} from "../../support/controls";
import { chooseGroup, openTimer, typeMinutes } from "./support";

const blockGroups = [buildGroup()];
const lastTimerOptions = {
  durationMin: 45,
  groupId: "social",
  requireDockToCancel: true,
  ringAtEnd: true,
};

const getMinutesField = () => screen.getByLabelText("Length in minutes");

test("a preset sets the length", async () => {
  await openTimer();

  await pressRadio("45 min");

  expect(screen.getByText("Ends at 5:45 AM")).toBeOnTheScreen();
});

test("a length above one hour is also shown in hours", async () => {
  await openTimer();

  await typeMinutes("90");

  expect(screen.getByText("1 h 30 min · ends at 6:30 AM")).toBeOnTheScreen();
});

test.each([
  ["25", "Longer", "30"],
  ["25", "Shorter", "20"],
  ["37", "Longer", "40"],
  ["37", "Shorter", "35"],
])("from %s minutes, %s steps to %s", async (text, name, expectedText) => {
  await openTimer();
  await typeMinutes(text);

  await pressButton(name);

  expect(getMinutesField()).toHaveDisplayValue(expectedText);
});

test.each([
  ["5", "5:00"],
  ["480", "8:00:00"],
])("%s minutes start a countdown from %s", async (text, expectedCountdown) => {
  await openTimer();
  await typeMinutes(text);

  await pressButton("Start");

  expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
});

test.each(["4", "481", "", "7.5", "1e2"])(
  "the length %j is refused and kept",
  async (text) => {
    await openTimer();
    await typeMinutes(text);

    await pressButton("Start");

    expect(screen.getByText("Choose from 5 to 480 minutes.")).toBeOnTheScreen();
    expect(getMinutesField()).toHaveDisplayValue(text);
  },
);

test("the form is prefilled from the last timer", async () => {
  await openTimer({ state: { blockGroups, settings: { lastTimerOptions } } });

  expect(getMinutesField()).toHaveDisplayValue("45");
  expect(getButton("Block group, Social")).toBeOnTheScreen();
  expect(getSwitch("Require dock to cancel")).toBeChecked();
  expect(getSwitch("Ring until I tap the dock")).toBeChecked();
});

test("the group of the last timer is not prefilled while it is active", async () => {
  await openTimer({
    state: {
      blockGroups,
      settings: { lastTimerOptions },
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  expect(getButton("Block group, None")).toBeOnTheScreen();
});

test.each([
  [
    "is active",
    { blockGroups, activeState: { sessions: [buildActiveSession()] } },
  ],
  ["has no apps", { blockGroups: [buildGroup({ selection: null })] }],
])("a group that %s cannot be chosen", async (_description, state) => {
  await openTimer({ state });

  await pressButton(/^Block group/);

  expect(screen.getByRole("radio", { name: "Social" })).toBeDisabled();
});

test("without a group, the group row opens the group editor", async () => {
  await openTimer();

  await pressButton("Block group, Create one");

  expect(screen.getByRole("heading", { name: "New group" })).toBeOnTheScreen();
});

test("a group that became active after it was chosen is refused", async () => {
  const phone = await openTimer({
    now: "08:59",
    state: { blockGroups, schedules: [buildSchedule()] },
  });
  await chooseGroup("Social");
  await phone.advanceTo("09:00");

  await pressButton("Start");

  expect(screen.getByText("This group is already blocked.")).toBeOnTheScreen();
});

test("a block that iOS refuses starts no timer", async () => {
  await openTimer({
    state: { blockGroups },
    faults: { failingCalls: ["screenTimeGate.applyShield"] },
  });
  await chooseGroup("Social");

  await pressButton("Start");

  expect(screen.getByText(/iOS didn’t accept this block/)).toBeOnTheScreen();
  expect(getButton("Start")).toBeOnTheScreen();
});

test("without a dock both dock options are disabled, with the pairing hint", async () => {
  await openTimer({ state: { docks: [] } });

  expect(getSwitch("Require dock to cancel")).toBeDisabled();
  expect(getSwitch("Ring until I tap the dock")).toBeDisabled();
  expect(screen.getAllByText("Pair a dock to use this")).toHaveLength(2);
});

test("prefilled dock options are dropped without a dock", async () => {
  const phone = await openTimer({
    state: { docks: [], settings: { lastTimerOptions } },
  });

  await pressButton("Start");

  expect(phone.readStored("activeState").sessions).toMatchObject([
    { requireDockToCancel: false, ringAtEnd: false },
  ]);
});

test("Start asks for undetermined notification permission", async () => {
  const phone = await openTimer({
    permissions: { notifications: "notDetermined" },
  });

  await pressButton("Start");

  expect(phone.state.permissions.notifications).toBe("granted");
});

test("a plain timer starts without Screen Time and notifications", async () => {
  await openTimer({
    permissions: { notifications: "denied", screenTime: "denied" },
  });

  await pressButton("Start");

  expect(screen.getByText("25:00")).toBeOnTheScreen();
});

test("a timer that rings is refused without notifications", async () => {
  await openTimer({ permissions: { notifications: "denied" } });
  await pressSwitch("Ring until I tap the dock");

  await pressButton("Start");

  expect(screen.getByText(/can’t ring without notif/)).toBeOnTheScreen();
});
