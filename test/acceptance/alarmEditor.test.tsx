import { screen } from "@testing-library/react-native";

import { openNewAlarm } from "../features/alarms/support";
import { getSwitch } from "../support/controls";

test("check 2: the dock option needs a pairing", async () => {
  await openNewAlarm({ state: { docks: [] } });

  const toggle = getSwitch("Require dock");
  expect(toggle).toBeDisabled();
  expect(toggle).not.toBeChecked();
  expect(screen.getByText("Pair a dock to use this")).toBeOnTheScreen();
});
