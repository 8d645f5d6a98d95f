import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";

import type { Alarm } from "../../../src/models/Alarm";
import { buildAlarm } from "../../support/builders";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";

// FlatList and the tab view set state from their own timeouts, which would fire
// outside `act`. The app's timeouts run on the simulated phone's clock.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

/** `fireEvent.press` would await the handler, which may itself wait for a dialog. */
export function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole("button", { name }));
}

export function pressDialogButton(dialogTitle: string, name: string) {
  const dialog = within(screen.getByLabelText(dialogTitle));
  return userEvent.press(dialog.getByRole("button", { name }));
}

export function pressControl(
  role: "switch" | "checkbox" | "radio",
  name: string | RegExp,
) {
  return userEvent.press(screen.getByRole(role, { name }));
}

/** Returns the options of a phone that holds the default alarm with `overrides`. */
export function withAlarm(
  overrides: Partial<Alarm> = {},
  options: PhoneOptions = {},
): PhoneOptions {
  return {
    ...options,
    state: { ...options.state, alarms: [buildAlarm(overrides)] },
  };
}

export async function openAlarms(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await openTab("Alarms");
  return phone;
}

export async function openNewAlarm(options?: PhoneOptions) {
  const phone = await openAlarms(options);
  await pressButton("Add alarm");
  return phone;
}

export async function openStoredAlarm(options = withAlarm()) {
  const phone = await openAlarms(options);
  await pressButton(/^Morning run/);
  return phone;
}

export function performCardAction(actionName: string) {
  return fireEvent(
    screen.getByRole("button", { name: /^Morning run/ }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
}
