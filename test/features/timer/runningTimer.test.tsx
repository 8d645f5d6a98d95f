import { screen } from "@testing-library/react-native";

import type { ActiveSession } from "../../../src/models/Session";
import {
  buildActiveSession,
  buildGroup,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { SECOND_MS, toEpochMs } from "../../support/time";
import { openTimer } from "./support";

/** A timer that blocks "Social" from 04:50 to 05:15. The phone starts at 05:00. */
function buildTimerState(overrides: Partial<ActiveSession> = {}) {
  const timer = buildActiveSession({
    kind: "timer",
    startedAt: toEpochMs("04:50"),
    plannedEnd: toEpochMs("05:15"),
    ...overrides,
  });
  return { blockGroups: [buildGroup()], activeState: { sessions: [timer] } };
}

test("the countdown follows the clock", async () => {
  const phone = await openTimer({ state: buildTimerState() });

  await phone.advanceBy(2 * SECOND_MS);

  expect(screen.getByText("14:58")).toBeOnTheScreen();
});

test("the timer names the group that it blocks", async () => {
  await openTimer({ state: buildTimerState() });

  expect(screen.getByText("Social is blocked")).toBeOnTheScreen();
});

test("a group whose shields iOS refused is not shown as blocked", async () => {
  await openTimer({
    state: buildTimerState(),
    faults: { failingCalls: ["screenTimeGate.applyShield"] },
  });

  expect(screen.queryByText("Social is blocked")).not.toBeOnTheScreen();
  expect(screen.getByText("iOS refused to block Social")).toBeOnTheScreen();
});

test("Cancel ends a timer that needs no dock and returns to the form", async () => {
  const phone = await openTimer({ state: buildTimerState() });

  await pressButton("Cancel");

  expect(phone.isAppShielded("Chatter")).toBe(false);
  expect(getButton("Start")).toBeOnTheScreen();
});

test("a timer that needs no dock offers no emergency pass", async () => {
  await openTimer({ state: buildTimerState() });

  expect(screen.queryByText("Emergency pass")).not.toBeOnTheScreen();
});

test("a dock-required timer links to the emergency pass", async () => {
  await openTimer({
    state: buildTimerState({ requireDockToCancel: true }),
  });

  await pressButton("Emergency pass");

  expect(
    screen.getByRole("heading", { name: "Emergency pass" }),
  ).toBeOnTheScreen();
});

test("an expired timer shows the finished state", async () => {
  const phone = await openTimer({ state: buildTimerState() });

  await phone.advanceTo("05:15");

  expect(screen.getByText("You focused for 25 min.")).toBeOnTheScreen();
});

test("a timer that rings shows the finished state after the scan", async () => {
  const phone = await openTimer({
    state: buildTimerState({ ringAtEnd: true }),
  });
  await phone.advanceTo("05:15");

  await phone.scanDock(hallDock);
  await phone.advanceBy(10 * SECOND_MS);

  expect(screen.getByText("You focused for 25 min.")).toBeOnTheScreen();
});

test("Start another returns from the finished state to the form", async () => {
  const phone = await openTimer({ state: buildTimerState() });
  await phone.advanceTo("05:15");

  await pressButton("Start another");

  expect(getButton("Start")).toBeOnTheScreen();
});

test("a closed timer keeps running and shows its end on the shortcut", async () => {
  await openTimer({ state: buildTimerState() });

  await pressButton("Close");

  expect(getButton("Focus timer, Running · ends at 5:15 AM")).toBeOnTheScreen();
});
