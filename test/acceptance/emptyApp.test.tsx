import { screen } from "@testing-library/react-native";

import { completeOnboarding } from "../support/onboarding";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";

test("check 1: a fresh install shows the empty states of Home and Stats", async () => {
  await completeOnboarding(await renderApp({ isFreshInstall: true }));
  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();

  await openTab("Stats");
  expect(
    screen.getByText("Your stats appear after your first alarm or block."),
  ).toBeOnTheScreen();
});
