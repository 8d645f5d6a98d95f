import type { Dock } from "../../src/models/Dock";
import type { PermissionName } from "../../src/models/Permissions";
import { enterText, pressButton, pressButtons } from "./controls";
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
  await pressButtons("Continue", "Continue");
  await pressButtons(...permissionButtonNames, "Continue");
  if (!dock) {
    await pressButton("Not now");
    return;
  }
  await pressButton("Pair a dock");
  await phone.presentTag(dock.tagUid);
  await enterText("Dock name", dock.name);
  await pressButtons("Save", "Get started");
}
