import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildActiveSession,
  buildGroup,
  buildPassUse,
} from "../../../test/support/builders";
import type { Scene } from "../Scene";

/** Opens Settings, then presses each named button in turn. */
function openSettings(...buttonNames: (string | RegExp)[]) {
  return (phone: PreviewPhone) =>
    phone.pressButtons("Settings", ...buttonNames);
}

const state = { blockGroups: [buildGroup()], passUses: [buildPassUse()] };
const lockedState = {
  ...state,
  activeState: { sessions: [buildActiveSession()] },
};
const missingPermissions = {
  systemAlarms: "notDetermined",
  screenTime: "denied",
} as const;

export const scenes: Scene[] = [
  { name: "hub", options: { state }, prepare: openSettings() },
  {
    name: "hub-empty",
    options: { state: { docks: [] }, permissions: missingPermissions },
    prepare: openSettings(),
  },
  {
    name: "allowance",
    options: { state },
    prepare: openSettings(/^Emergency passes/),
  },
  {
    name: "allowance-locked",
    options: { state: lockedState },
    prepare: openSettings(/^Emergency passes/),
  },
  {
    name: "lower-allowance",
    options: { state: lockedState },
    async prepare(phone) {
      await openSettings(/^Emergency passes/)(phone);
      await phone.screen.getByRole("radio", { name: "1 a month" }).click();
    },
  },
  { name: "edit-lock", prepare: openSettings(/^Lock before ringing/) },
  { name: "appearance", prepare: openSettings(/^Appearance/) },
  {
    name: "default-group",
    options: { state },
    prepare: openSettings(/^Default group/),
  },
  {
    name: "permissions",
    options: { permissions: missingPermissions },
    prepare: openSettings("Permissions"),
  },
  { name: "help", prepare: openSettings("Help", "What if I lose my dock?") },
  {
    name: "help-limits",
    prepare: openSettings("Help", "What can’t Daydock prevent?"),
  },
  { name: "about", prepare: openSettings("About") },
  { name: "privacy", prepare: openSettings("About", "Privacy") },
  {
    name: "licenses",
    prepare: openSettings("About", "Licenses", "@date-fns/tz"),
  },
];
