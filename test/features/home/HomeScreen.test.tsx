import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
} from "../../support/builders";
import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";
import { SECOND_MS } from "../../support/time";

test.each([
  ["03:59", "Good evening"],
  ["04:00", "Good morning"],
  ["12:00", "Good afternoon"],
  ["17:00", "Good evening"],
])("the greeting at %s is %s", async (now, name) => {
  await renderApp({ now });
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

test("the header's button opens Settings", async () => {
  await renderApp();
  await pressButton("Settings");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("Add alarm opens the alarm editor", async () => {
  await renderApp();
  await pressButton("Add alarm");
  expect(screen.getByRole("heading", { name: "New alarm" })).toBeOnTheScreen();
});

test("Add alarm stays reachable during a block", async () => {
  await renderApp({
    state: {
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });
  await pressButton("No alarms yet, Add alarm");
  expect(screen.getByRole("heading", { name: "New alarm" })).toBeOnTheScreen();
});

test("with every alarm off, Home leads to the alarm list", async () => {
  await renderApp({ state: { alarms: [buildAlarm({ enabled: false })] } });
  expect(screen.getByText("All alarms are off")).toBeOnTheScreen();
  await pressButton("Turn one on");
  expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
});

test("unreadable alarms show the storage banner instead of the empty state", async () => {
  await renderApp({ state: { unreadableKeys: ["alarms"] } });
  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("No alarms yet")).toBeNull();
});

test("the shortcut opens the focus timer", async () => {
  await renderApp();
  await pressButton(/^Focus timer/);
  expect(
    screen.getByRole("heading", { name: "Focus timer" }),
  ).toBeOnTheScreen();
});

test("the focus timer stays reachable during a block", async () => {
  await renderApp({
    state: {
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });
  await pressButton("Focus timer");
  expect(
    screen.getByRole("heading", { name: "Focus timer" }),
  ).toBeOnTheScreen();
});

test("a permission that nothing depends on shows no banner", async () => {
  await renderApp({
    permissions: {
      notifications: "denied",
      systemAlarms: "denied",
      screenTime: "denied",
    },
  });
  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["notifications", "Notifications are off"],
  ["systemAlarms", "Silent mode will mute your alarms"],
  ["screenTime", "Screen Time access is off"],
])(
  "denied %s shows its banner once a record depends on it",
  async (name, title) => {
    await renderApp({
      state: { alarms: [buildAlarm()], blockGroups: [buildGroup()] },
      permissions: { [name]: "denied" },
      settings: { areCriticalAlertsAllowed: false },
    });
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

test("a Screen Time revocation shows its warning", async () => {
  const phone = await renderApp({
    state: {
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });
  // iOS reports no Screen Time status during the first seconds after launch.
  await phone.advanceBy(10 * SECOND_MS);
  await phone.revokeScreenTime({ isReported: true });
  expect(
    screen.getByText("Screen Time access was turned off"),
  ).toBeOnTheScreen();
});
