import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildOccurrence,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { hallAlarm, renderRingingApp } from "../../support/ringingScreen";
import { SECOND_MS } from "../../support/time";

function buildSleepState(extraMin: number) {
  const sleepBlock = { groupId: "social", bedtimeMin: 60, extraMin };
  return {
    blockGroups: [buildGroup()],
    alarms: [{ ...hallAlarm, sleepBlock }],
  };
}

test("shows how long getting up took", async () => {
  const phone = await renderRingingApp();
  await phone.advanceTo("06:01:12");

  await phone.scanDock(hallDock);

  expect(screen.getByText("1 min 12 s")).toBeOnTheScreen();
  expect(phone.device.lastHaptic).toBe("success");
});

test("closes by itself", async () => {
  const phone = await renderRingingApp();
  await phone.scanDock(hallDock);

  await phone.advanceBy(6 * SECOND_MS);

  expect(screen.queryByText("You’re up")).toBeNull();
});

test("a tap leads to Home after a launch into Ringing", async () => {
  const activeState = { ringingOccurrences: [buildOccurrence()] };
  const phone = await renderApp({ now: "06:00", state: { activeState } });
  await phone.scanDock(hallDock);

  await pressButton(/Tap to continue/);

  expect(getButton("Settings")).toBeOnTheScreen();
});

test("a new alarm replaces it permanently", async () => {
  const nextAlarm = buildAlarm({ id: "next", minute: 1, requireDock: false });
  const phone = await renderRingingApp({ alarms: [hallAlarm, nextAlarm] });
  await phone.advanceTo("06:00:59");
  await phone.scanDock(hallDock);

  await phone.advanceTo("06:01");
  await pressButton("Stop");

  expect(screen.queryByText("You’re up")).toBeNull();
});

test.each([
  [30, "Social unlocks at 6:30 AM"],
  [0, "Social is unlocked"],
])(
  "says when a sleep block with %i extra minutes lifts",
  async (extraMin, expectedText) => {
    const phone = await renderRingingApp(buildSleepState(extraMin));

    await phone.scanDock(hallDock);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("promises no unlock while a tap block holds the sleep block’s group", async () => {
  const phone = await renderRingingApp({
    ...buildSleepState(30),
    activeState: { sessions: [buildActiveSession()] },
  });

  await phone.scanDock(hallDock);

  expect(screen.getByText("You’re up")).toBeOnTheScreen();
  expect(screen.queryByText(/^Social/)).toBeNull();
});

test("promises no unlock while the schedules are unreadable", async () => {
  const phone = await renderRingingApp({
    ...buildSleepState(30),
    unreadableKeys: ["schedules"],
  });

  await phone.scanDock(hallDock);

  expect(screen.getByText("You’re up")).toBeOnTheScreen();
  expect(screen.queryByText(/^Social/)).toBeNull();
});

test("shows no time to get up for a timer", async () => {
  const activeState = {
    ringingOccurrences: [buildOccurrence({ source: "timer" })],
  };
  const phone = await renderApp({ now: "06:00", state: { activeState } });

  await phone.scanDock(hallDock);

  expect(screen.getByText("Focus timer finished")).toBeOnTheScreen();
  expect(screen.queryByText("Getting up took")).toBeNull();
});
