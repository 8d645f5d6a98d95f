import { setImmediate } from "node:timers/promises";

import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

type AccessibleName = string | RegExp;

export function getButton(name: AccessibleName) {
  return screen.getByRole("button", { name });
}

export function getSwitch(name: AccessibleName) {
  return screen.getByRole("switch", { name });
}

/**
 * Resolves when the app has reacted. `fireEvent.press` would await the handler,
 * which may itself wait for a dialog or a system sheet.
 */
async function pressElement(element: ReturnType<typeof getButton>) {
  await userEvent.press(element);
  await act(() => setImmediate());
}

export function pressButton(name: AccessibleName) {
  return pressElement(getButton(name));
}

export async function pressButtons(...names: AccessibleName[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export function pressSwitch(name: AccessibleName) {
  return pressElement(getSwitch(name));
}

export function pressRadio(name: AccessibleName) {
  return pressElement(screen.getByRole("radio", { name }));
}

export function pressCheckbox(name: AccessibleName) {
  return pressElement(screen.getByRole("checkbox", { name }));
}

/** Replaces the text of the field with the accessible name `label`. */
export function enterText(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}
