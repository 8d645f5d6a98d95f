import { screen } from "@testing-library/react-native";

import { buildPassUse } from "../support/builders";
import { getHoldButton, openPassConfirm } from "../support/passScreen";
import { renderRingingApp } from "../support/ringingScreen";

test("check 9: with no passes left, the button is disabled and the next month is shown", async () => {
  await renderRingingApp({
    settings: { passAllowance: 1 },
    passUses: [buildPassUse()],
  });

  await openPassConfirm();

  expect(getHoldButton()).toBeDisabled();
  expect(screen.getByText("No passes left until February 1")).toBeOnTheScreen();
});
