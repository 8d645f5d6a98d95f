import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../support/builders";
import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";

const state = { alarms: [buildAlarm()] };
const READY_TEXT = "Ready to ring, even on silent";

test("an alarm that iOS holds is ready", async () => {
  await renderApp({ state });
  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

test.each([
  ["notifications", "May not ring: notifications are off"],
  ["systemAlarms", "Won’t ring on silent"],
])("missing %s permission links to its prompt", async (name, problem) => {
  await renderApp({
    state,
    permissions: { [name]: "notDetermined" },
    settings: { areCriticalAlertsAllowed: false },
  });
  await pressButton(`Fix: ${problem}`);
  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

test("an alarm that iOS refused links to a new attempt", async () => {
  const phone = await renderApp({
    state,
    faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] },
  });
  phone.faults.failingCalls = [];
  await pressButton("Fix: May not ring: iOS hasn’t set it");
  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

test("a pending sync shows a check in progress instead of a failure", async () => {
  const phone = await renderApp({
    state,
    faults: { failingCalls: ["systemAlarmScheduler.scheduleAlarm"] },
  });
  phone.faults.pendingCalls = ["systemAlarmScheduler.getScheduledAlarms"];
  await pressButton(/^Fix/);
  expect(screen.getByText("Checking with iOS…")).toBeOnTheScreen();
});
