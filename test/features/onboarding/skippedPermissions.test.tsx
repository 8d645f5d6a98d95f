import { screen } from "@testing-library/react-native";

import { pressButton, pressButtons } from "../../support/controls";
import { completeOnboarding } from "../../support/onboarding";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";
import { MINUTE_MS } from "../../support/time";

const BANNERS = [
  ["notifications", "Alarms", "Notifications are off"],
  ["screenTime", "Blocks", "Screen Time access is off"],
];

async function skipPermission(name) {
  const phone = await renderApp({ isFreshInstall: true });
  await completeOnboarding(phone, { skippedPermissions: [name] });
  return phone;
}

/** Refuses any prompt that saving shows. */
async function addAlarm(phone) {
  phone.settings.promptAnswer = "denied";
  await openTab("Alarms");
  await pressButtons("Add alarm", "Save");
}

test.each(BANNERS)(
  "skipping %s shows a banner on %s",
  async (name, tabName, bannerTitle) => {
    await skipPermission(name);

    await openTab(tabName);

    expect(screen.getByText(bannerTitle)).toBeOnTheScreen();
  },
);

test.each(BANNERS)(
  "granting %s later removes the banner on %s at the next foreground",
  async (name, tabName, bannerTitle) => {
    const phone = await skipPermission(name);
    await openTab(tabName);

    await phone.backgroundApp();
    await phone.advanceBy(2 * MINUTE_MS);
    await phone.setPermission(name, "granted");
    await phone.openApp();

    expect(screen.queryByText(bannerTitle)).toBeNull();
  },
);

test("a skipped permission's banner leads to the system prompt", async () => {
  const phone = await skipPermission("notifications");
  await openTab("Alarms");

  await pressButton("Allow");

  expect(phone.state.permissions.notifications).toBe("granted");
});

test("without notifications an alarm is saved disabled", async () => {
  const phone = await skipPermission("notifications");

  await addAlarm(phone);

  expect(phone.readStored("alarms")).toMatchObject([{ enabled: false }]);
});

test("without notifications Blocks shows no banner", async () => {
  await skipPermission("notifications");

  await openTab("Blocks");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("without system alarms an alarm is enabled under a silent mode banner", async () => {
  const phone = await skipPermission("systemAlarms");

  await addAlarm(phone);

  expect(phone.readStored("alarms")).toMatchObject([{ enabled: true }]);
  expect(screen.getByText(/Silent mode will mute/)).toBeOnTheScreen();
});

test("without Screen Time an alarm is enabled and shows no banner", async () => {
  const phone = await skipPermission("screenTime");

  await addAlarm(phone);

  expect(phone.readStored("alarms")).toMatchObject([{ enabled: true }]);
  expect(screen.queryByRole("alert")).toBeNull();
});
