import { fireEvent, screen } from "@testing-library/react-native";

import {
  enterText,
  getButton,
  getSwitch,
  pressButton,
  pressCheckbox,
  pressSwitch,
} from "../../support/controls";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";
import { openNewAlarm, openStoredAlarm } from "./support";

test("Save stores the fields of a new alarm", async () => {
  const phone = await openNewAlarm();
  await phone.pickTime(18, 45);
  await pressCheckbox("Monday");
  await pressCheckbox("Friday");
  await enterText("Label", "  Swim ");
  await pressSwitch("Volume ramp");
  await pressSwitch("Require dock");

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([
    {
      hour: 18,
      minute: 45,
      repeatDays: 0b0100010,
      label: "Swim",
      rampVolume: false,
      requireDock: false,
      enabled: true,
    },
  ]);
});

test("Save returns to the Alarms tab when the editor was opened from Home", async () => {
  await renderApp();
  await pressButton("Add alarm");
  await enterText("Label", "Swim");

  await pressButton("Save");

  expect(getSwitch("Swim, 7:00 AM")).toBeChecked();
});

test("Save replaces the edited alarm", async () => {
  const phone = await openStoredAlarm();
  await enterText("Label", "Swim");

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([
    { id: "alarm-1", label: "Swim" },
  ]);
});

test("a daily 06:00 alarm saved at 23:00 before the DST gap rings in 6 hours", async () => {
  const phone = await openNewAlarm({ now: "2027-03-27 23:00" });
  await phone.pickTime(6, 0);
  for (const weekday of screen.getAllByRole("checkbox")) {
    await fireEvent.press(weekday);
  }
  expect(screen.getByText("Rings in 6 h")).toBeOnTheScreen();
  await pressButton("Save");
  expect(screen.getByText("Next one rings in 6 h")).toBeOnTheScreen();
  await openTab("Home");
  expect(screen.getByText(/in 6 h$/)).toBeOnTheScreen();

  await phone.advanceTo(Date.parse("2027-03-28T04:00:00Z"));

  expect(getButton("Scan dock")).toBeOnTheScreen();
});

test.each([
  [40, 1],
  [41, 0],
])("a label of %i characters saves %i alarms", async (length, alarmCount) => {
  const phone = await openNewAlarm();
  await enterText("Label", "a".repeat(length));

  await pressButton("Save");

  expect(phone.readStored("alarms")).toHaveLength(alarmCount);
});

test("a 41-character label shows its error and keeps the text", async () => {
  await openNewAlarm();

  await enterText("Label", "a".repeat(41));

  expect(screen.getByText("Use 40 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("a".repeat(41));
});

test("a double tap on Save adds one alarm", async () => {
  const phone = await openNewAlarm({
    permissions: { systemAlarms: "notDetermined" },
    settings: { promptAnswer: null },
  });

  await pressButton("Save");
  await pressButton("Save");
  await phone.answerPrompt("granted");

  expect(phone.readStored("alarms")).toHaveLength(1);
  expect(phone.countCalls("systemAlarmScheduler.requestAuthorization")).toBe(1);
});

test("a failed write is reported and keeps the form", async () => {
  await openNewAlarm({ faults: { unwritableKeys: ["alarms"] } });
  await enterText("Label", "Swim");

  await pressButton("Save");
  expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
  await pressButton("OK");

  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Swim");
});

test("Cancel leaves an unchanged form without asking", async () => {
  await openStoredAlarm();

  await pressButton("Cancel");

  expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
});

test("Cancel asks before it discards a changed time", async () => {
  const phone = await openStoredAlarm();
  await phone.pickTime(9, 0);

  await pressButton("Cancel");
  await pressButton("Discard");

  expect(getSwitch(/6:00 AM/)).toBeOnTheScreen();
});

test("Delete alarm removes it and leaves an edited form without asking", async () => {
  await openStoredAlarm();
  await enterText("Label", "Swim");

  await pressButton("Delete alarm");
  await pressButton("Delete");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});
