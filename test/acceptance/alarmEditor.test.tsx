import { screen } from "@testing-library/react-native";

import { openNewAlarm } from "../features/alarms/support";

test("check 2: the dock option needs a pairing", async () => {
  await openNewAlarm({ state: { docks: [] } });

  const toggle = screen.getByRole("switch", { name: "Require dock" });
  expect(toggle).toBeDisabled();
  expect(toggle).not.toBeChecked();
  expect(screen.getByText("Pair a dock to use this")).toBeOnTheScreen();
});
