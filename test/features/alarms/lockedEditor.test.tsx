import { screen } from "@testing-library/react-native";

import { buildGroup } from "../../support/builders";
import { getSwitch, pressButton, pressSwitch } from "../../support/controls";
import { buildAlarmOptions, openStoredAlarm } from "./support";

/** Turns "Require dock" off without saving, then advances into the sleep block. */
async function editUntilBedtime() {
  const sleepBlock = { groupId: "social", bedtimeMin: 22 * 60, extraMin: 0 };
  const phone = await openStoredAlarm(
    buildAlarmOptions(
      { sleepBlock },
      { now: "21:58", state: { blockGroups: [buildGroup()] } },
    ),
  );
  await pressSwitch("Require dock");
  await phone.advanceTo("22:03");
}

test("an editor that becomes read-only shows the stored alarm", async () => {
  await editUntilBedtime();

  expect(getSwitch("Require dock")).toBeChecked();
});

test("an editor that becomes read-only closes without a question", async () => {
  await editUntilBedtime();

  await pressButton("Close");

  expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
});
