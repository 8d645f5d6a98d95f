import { screen } from "@testing-library/react-native";

import { WEEKEND_MASK } from "../../../src/core/time/weekdays";
import { pressButton } from "../../support/controls";
import { toEpochMs } from "../../support/time";
import {
  buildAlarmOptions,
  openAlarms,
  openStoredAlarm,
  performCardAction,
} from "./support";

const skip = {
  skippedOccurrenceAt: toEpochMs("06:00"),
  nextFireAt: toEpochMs("2027-01-12 06:00"),
};

test("Skip next shows the skipped occurrence and the following one", async () => {
  await openAlarms(buildAlarmOptions());

  await pressButton("Skip next");

  expect(screen.getByText("Skipping 6:00 AM today")).toBeOnTheScreen();
  expect(screen.getByText("Next one rings in 1 d 1 h")).toBeOnTheScreen();
});

test("Undo restores a skipped occurrence", async () => {
  await openAlarms(buildAlarmOptions(skip));

  await pressButton("Undo skip");

  expect(screen.getByText("Next one rings in 1 h")).toBeOnTheScreen();
});

test("an alarm more than a day away is skipped through its card action", async () => {
  const phone = await openAlarms(
    buildAlarmOptions({ repeatDays: WEEKEND_MASK }),
  );

  await performCardAction("skipNext");
  await phone.settle();

  expect(screen.getByText("Skipping 6:00 AM on Saturday")).toBeOnTheScreen();
});

test("a one-time alarm offers no skip", async () => {
  await openAlarms(buildAlarmOptions({ repeatDays: 0 }));

  expect(screen.queryByRole("button", { name: "Skip next" })).toBeNull();
});

test("an early dismissal is shown without an undo", async () => {
  await openAlarms(buildAlarmOptions({ ...skip, earlyDismissal: true }));

  expect(screen.getByText(/^Already up/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Undo skip" })).toBeNull();
});

test("the editor counts down past a skipped occurrence", async () => {
  await openStoredAlarm(buildAlarmOptions(skip));

  expect(screen.getByText("Rings in 1 d 1 h")).toBeOnTheScreen();
});

test("the editor ignores the skip once the time is changed", async () => {
  const phone = await openStoredAlarm(buildAlarmOptions(skip));

  await phone.pickTime(6, 15);

  expect(screen.getByText("Rings in 1 h 15 min")).toBeOnTheScreen();
});

test("the second tap of a double tap on Skip next does not undo it", async () => {
  await openAlarms(buildAlarmOptions());

  await pressButton("Skip next");
  await pressButton("Undo skip");

  expect(screen.getByText("Skipping 6:00 AM today")).toBeOnTheScreen();
});
