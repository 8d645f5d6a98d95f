import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  hallDock,
} from "../../support/builders";
import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { toEpochMs } from "../../support/time";

const state = {
  alarms: [buildAlarm()],
  blockGroups: [buildGroup()],
  activeState: {
    sessions: [buildActiveSession({ startedAt: toEpochMs("01:00") })],
  },
};

test("during a block the next alarm is a row that opens its readiness", async () => {
  await renderApp({ now: "02:00", state });
  await pressButton("6:00 AM today, Next alarm · Morning run");
  expect(screen.getByText("Ready to ring, even on silent")).toBeOnTheScreen();
});

test("the row names a readiness problem", async () => {
  await renderApp({ state, permissions: { notifications: "denied" } });
  expect(
    screen.getByText("May not ring: notifications are off"),
  ).toBeOnTheScreen();
});

test("the row shows the countdown of a test alarm", async () => {
  await renderApp({ state });
  await pressButton(/^6:00 AM today/);
  await pressButton("Test alarm");
  await pressButton("Close");
  expect(screen.getByText("Test rings in 1:00")).toBeOnTheScreen();
});

test("the row leads to Already up", async () => {
  const phone = await renderApp({ state });
  await pressButton(/Already up\?/);
  await phone.scanDock(hallDock, "Already up");
  expect(screen.getByText("Up before your alarm")).toBeOnTheScreen();
});

test("the row leads to the alarm editor", async () => {
  await renderApp({ state });
  await pressButton(/^6:00 AM today/);
  await pressButton("Edit alarm");
  expect(screen.getByRole("heading", { name: "Edit alarm" })).toBeOnTheScreen();
});
