import { screen } from "@testing-library/react-native";

import { hallDock } from "../../support/builders";
import { buildAlarmOptions, openAlarms } from "./support";

test.each([
  ["a repeating alarm", {}],
  ["a one-time alarm", { repeatDays: 0 }],
])("the card of %s dismisses it with a scan", async (_, overrides) => {
  const phone = await openAlarms(buildAlarmOptions(overrides));

  await phone.scanDock(hallDock, "Already up");

  expect(screen.getByText(/Your 6:00 AM alarm won’t ring/)).toBeOnTheScreen();
});

test.each([
  [
    "more than two hours before it rings",
    buildAlarmOptions({}, { now: "03:59" }),
  ],
  ["that requires no dock", buildAlarmOptions({ requireDock: false })],
])("Already up is not offered for an alarm %s", async (_, options) => {
  await openAlarms(options);

  expect(screen.queryByRole("button", { name: "Already up" })).toBeNull();
});
