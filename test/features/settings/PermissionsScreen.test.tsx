import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/controls";
import { openSettings } from "./support";

const PERMISSIONS = [
  ["notifications", "Notifications"],
  ["systemAlarms", "System alarms"],
  ["screenTime", "Screen Time"],
];

test.each(PERMISSIONS)("Allow requests %s", async (name, title) => {
  await openSettings(
    { permissions: { [name]: "notDetermined" } },
    "Permissions",
  );
  expect(screen.getByLabelText(`${title}, Not set up`)).toBeOnTheScreen();

  await pressButton(`Allow: ${title}`);

  expect(screen.getByLabelText(`${title}, Allowed`)).toBeOnTheScreen();
});

test.each(PERMISSIONS)(
  "a grant of %s in iOS Settings is noticed on foreground",
  async (name, title) => {
    const phone = await openSettings(
      {
        permissions: { [name]: "denied" },
        faults: { screenTimeStatusDelayMs: 0 },
      },
      "Permissions",
    );

    await phone.setPermission(name, "granted");
    await phone.openApp();

    expect(screen.getByLabelText(`${title}, Allowed`)).toBeOnTheScreen();
  },
);

test("critical alerts that are off lead to iOS Settings", async () => {
  const phone = await openSettings(
    {},
    "Permissions",
    "Open Settings: Critical alerts",
  );

  expect(phone.countCalls("appLifecycle.openSystemSettings")).toBe(1);
});

test("granted permissions offer no fix", async () => {
  await openSettings(
    { settings: { areCriticalAlertsAllowed: true } },
    "Permissions",
  );

  expect(screen.getByLabelText("Critical alerts, Allowed")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /^(Allow|Open Settings)/ }),
  ).toBeNull();
});

test.each([
  [true, "Ready"],
  [false, "Unavailable"],
])("NFC support of %s reads as %s", async (isNfcSupported, status) => {
  await openSettings({ settings: { isNfcSupported } }, "Permissions");

  expect(screen.getByLabelText(`Dock reading, ${status}`)).toBeOnTheScreen();
});

test("refused notifications lead to iOS Settings", async () => {
  const phone = await openSettings(
    { permissions: { notifications: "denied" } },
    "Permissions",
    "Open Settings: Notifications",
  );

  expect(phone.countCalls("appLifecycle.openSystemSettings")).toBe(1);
});

test("refused Screen Time access can be requested again", async () => {
  await openSettings(
    {
      permissions: { screenTime: "denied" },
      faults: { screenTimeStatusDelayMs: 0 },
    },
    "Permissions",
    "Allow: Screen Time",
  );

  expect(screen.getByLabelText("Screen Time, Allowed")).toBeOnTheScreen();
});
