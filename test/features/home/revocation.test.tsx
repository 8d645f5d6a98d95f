import { screen } from "@testing-library/react-native";

import { buildActiveSession, buildGroup } from "../../support/builders";
import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { SECOND_MS } from "../../support/time";

const WARNING_TITLE = "Screen Time access was turned off";

/** Revokes Screen Time during a block with the app closed, and opens it later. */
async function renderAfterRevocation() {
  const phone = await renderApp({
    state: {
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });
  await phone.closeApp();
  await phone.revokeScreenTime();
  await phone.advanceTo("08:00");
  await phone.openApp();
  // iOS reports no Screen Time status during the first seconds after launch.
  await phone.advanceBy(5 * SECOND_MS);
  return phone;
}

test("a revocation with the app closed shows its warning at the next launch", async () => {
  await renderAfterRevocation();

  expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
});

test("the warning replaces the permission banner", async () => {
  await renderAfterRevocation();

  expect(screen.queryByText("Screen Time access is off")).toBeNull();
});

test("a dismissed warning does not return after a relaunch", async () => {
  const phone = await renderAfterRevocation();
  await pressButton("Dismiss");

  await phone.closeApp();
  await phone.openApp();
  await phone.advanceBy(5 * SECOND_MS);

  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
});
