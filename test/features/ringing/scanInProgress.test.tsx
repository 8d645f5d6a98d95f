import { screen } from "@testing-library/react-native";

import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";

/** Starts a scan on Home, and advances until the alarm rings under the sheet. */
async function ringDuringScan() {
  const phone = await renderApp({
    now: "05:59:45",
    state: { alarms: [buildAlarm()] },
  });
  await pressButton("Already up");
  await phone.advanceTo("06:00:05");
  return phone;
}

test("a scan that was open when the alarm started dismisses it", async () => {
  const phone = await ringDuringScan();

  await phone.presentTag(hallDock.tagUid);

  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "dock" }]);
});

test("an unknown tag in that scan leaves the alarm ringing", async () => {
  const phone = await ringDuringScan();

  await phone.presentTag(deskDock.tagUid);

  expect(getButton("Scan dock")).toBeOnTheScreen();
});

test("cancelling that scan leaves no dialog behind Ringing", async () => {
  const phone = await ringDuringScan();

  await phone.failScan("cancelled");

  expect(
    screen.queryByText(/Not an accepted dock/, { includeHiddenElements: true }),
  ).toBeNull();
});
