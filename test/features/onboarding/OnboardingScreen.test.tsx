import { screen } from "@testing-library/react-native";

import { hallDock } from "../../support/builders";
import { pressButton, pressButtons } from "../../support/controls";
import { completeOnboarding } from "../../support/onboarding";
import { NEXT_BUTTON_NAMES } from "../../support/onboardingButtons";
import { renderApp } from "../../support/renderApp";

/** Skips every permission before the step. `stepNumber` starts at 1. */
async function openStep(stepNumber, options = {}) {
  const phone = await renderApp({ isFreshInstall: true, ...options });
  await pressButtons(...NEXT_BUTTON_NAMES.slice(0, stepNumber - 1));
  return phone;
}

test("a fresh install starts at the first step, without Back", async () => {
  await openStep(1);

  expect(screen.getByRole("heading", { name: /Put your dock/ })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
});

test("Back returns to the previous step", async () => {
  await openStep(3);

  await pressButton("Back");

  expect(screen.getByLabelText("Step 2 of 7")).toBeOnTheScreen();
});

test("allowing each permission grants all three", async () => {
  const phone = await openStep(1);

  await completeOnboarding(phone);

  expect(phone.state.permissions).toEqual({
    notifications: "granted",
    systemAlarms: "granted",
    screenTime: "granted",
  });
});

test("skipping a permission shows no prompt", async () => {
  const phone = await openStep(7);

  expect(phone.state.permissions).toEqual({
    notifications: "notDetermined",
    systemAlarms: "notDetermined",
    screenTime: "notDetermined",
  });
});

test("a completed onboarding does not return after a relaunch", async () => {
  const phone = await openStep(1);
  await completeOnboarding(phone);

  await phone.closeApp();
  await phone.openApp();

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("a permission that is already granted says so and offers no skip", async () => {
  await openStep(3, { permissions: { notifications: "granted" } });

  expect(screen.getByText("Notifications are allowed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Not now" })).toBeNull();
});

test("a refused permission says so", async () => {
  await openStep(3, { settings: { promptAnswer: "denied" } });

  await pressButton("Allow notifications");

  expect(screen.getByText("Notifications aren’t allowed")).toBeOnTheScreen();
});

test("a refused permission does not block the next step", async () => {
  await openStep(3, { settings: { promptAnswer: "denied" } });

  await pressButtons("Allow notifications", "Continue");

  expect(screen.getByLabelText("Step 4 of 7")).toBeOnTheScreen();
});

test("a refused permission can be granted in iOS Settings", async () => {
  const phone = await openStep(3, { permissions: { notifications: "denied" } });

  await pressButton("Open Settings");
  await phone.setPermission("notifications", "granted");
  await phone.openApp();

  expect(screen.getByText("Notifications are allowed")).toBeOnTheScreen();
});

test("a permission request that fails can still be skipped", async () => {
  await openStep(5, {
    faults: { failingCalls: ["screenTimeGate.requestAuthorization"] },
  });

  await pressButtons("Allow Screen Time", "Not now");

  expect(screen.getByLabelText("Step 6 of 7")).toBeOnTheScreen();
});

test("skipping dock reading leads to Home", async () => {
  await openStep(6);

  await pressButton("Not now");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("a phone without NFC is told so and gets no pairing offer", async () => {
  await openStep(6, { settings: { isNfcSupported: false } });
  expect(screen.getByText("This iPhone can’t read docks")).toBeOnTheScreen();

  await pressButton("Get started");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("the last step pairs a dock", async () => {
  const phone = await openStep(1);

  await completeOnboarding(phone, { dock: hallDock });

  expect(phone.readStored("docks")).toMatchObject([
    { name: "Hall", tagUid: hallDock.tagUid },
  ]);
});

test("a failed write is reported and can be retried", async () => {
  const phone = await openStep(7);
  phone.faults.unwritableKeys = ["settings"];
  await pressButton("Not now");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  phone.faults.unwritableKeys = [];
  await pressButtons("OK", "Not now");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});
