import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { Dock } from "../../src/models/Dock";
import type { PermissionName } from "../../src/models/Permissions";
import type { RenderedPhone } from "./renderApp";

const ALLOW_BUTTON_NAMES = {
  notifications: "Allow notifications",
  systemAlarms: "Allow alarms",
  screenTime: "Allow Screen Time",
};

interface OnboardingOptions {
  /** Answered with "Not now". The others are allowed. */
  skippedPermissions?: PermissionName[];
  /** Paired at the last step. Without it the offer is declined. */
  dock?: Pick<Dock, "name" | "tagUid">;
}

/** Presses each named button in turn, and lets the app react to each. */
export async function pressButtons(
  phone: RenderedPhone,
  ...buttonNames: string[]
): Promise<void> {
  for (const name of buttonNames) {
    await userEvent.press(screen.getByRole("button", { name }));
    await phone.settle();
  }
}

/** Takes a phone rendered with `isFreshInstall` from the first step to Home. */
export async function completeOnboarding(
  phone: RenderedPhone,
  { skippedPermissions = [], dock }: OnboardingOptions = {},
): Promise<void> {
  const permissionButtonNames = Object.entries(ALLOW_BUTTON_NAMES).map(
    ([name, buttonName]) =>
      skippedPermissions.includes(name as PermissionName)
        ? "Not now"
        : buttonName,
  );
  await pressButtons(phone, "Continue", "Continue");
  await pressButtons(phone, ...permissionButtonNames, "Continue");
  if (!dock) {
    await pressButtons(phone, "Not now");
    return;
  }
  await pressButtons(phone, "Pair a dock");
  await phone.presentTag(dock.tagUid);
  await fireEvent.changeText(screen.getByLabelText("Dock name"), dock.name);
  await pressButtons(phone, "Save", "Get started");
}
