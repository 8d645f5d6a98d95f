import { screen } from "@testing-library/react-native";

import { getSwitch, pressButton, pressSwitch } from "../../support/controls";
import { buildAlarmOptions, openAlarms, openNewAlarm } from "./support";

const undetermined = {
  permissions: {
    notifications: "notDetermined",
    systemAlarms: "notDetermined",
  },
} as const;
const denied = { permissions: { notifications: "denied" } } as const;
const systemAlarmsDenied = {
  permissions: { systemAlarms: "denied" },
  settings: { areCriticalAlertsAllowed: false },
} as const;

test("the first save asks for notifications, then system alarms", async () => {
  const phone = await openNewAlarm({
    ...undetermined,
    settings: { promptAnswer: null },
  });
  const { permission } = phone.device.sheets;

  await pressButton("Save");
  const firstPrompt = permission.request;
  await phone.answerPrompt("granted");

  expect([firstPrompt, permission.request]).toEqual([
    "notifications",
    "systemAlarms",
  ]);
});

test("enabling an alarm asks for its permissions first", async () => {
  const phone = await openAlarms(
    buildAlarmOptions({ enabled: false }, undetermined),
  );

  await pressSwitch(/Morning run/);

  expect(getSwitch(/Morning run/)).toBeChecked();
  expect(phone.state.permissions.systemAlarms).toBe("granted");
});

test("with notifications denied an alarm is saved off, and the user is told", async () => {
  const phone = await openNewAlarm(denied);

  await pressButton("Save");

  expect(screen.getByText("Saved, but turned off")).toBeOnTheScreen();
  expect(phone.readStored("alarms")).toMatchObject([{ enabled: false }]);
});

test("the saved-off dialog leads to iOS Settings", async () => {
  const phone = await openNewAlarm(denied);
  await pressButton("Save");

  await pressButton("Open Settings");

  expect(phone.countCalls("appLifecycle.openSystemSettings")).toBe(1);
});

test("with notifications denied an alarm cannot be enabled", async () => {
  const phone = await openAlarms(buildAlarmOptions({ enabled: false }, denied));

  await pressSwitch(/Morning run/);

  expect(
    screen.getByText(/can’t ring without notifications/),
  ).toBeOnTheScreen();
  expect(phone.readStored("alarms")).toMatchObject([{ enabled: false }]);
});

test("denied notifications show a banner", async () => {
  await openAlarms(denied);

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

test("denied system alarms show a banner while an alarm is enabled", async () => {
  await openAlarms(buildAlarmOptions({}, systemAlarmsDenied));

  expect(screen.getByText(/Silent mode will mute/)).toBeOnTheScreen();
});

test("denied system alarms show no banner while every alarm is off", async () => {
  await openAlarms(buildAlarmOptions({ enabled: false }, systemAlarmsDenied));

  expect(screen.queryByText(/Silent mode will mute/)).toBeNull();
});
