import { screen } from "@testing-library/react-native";

import {
  buildAlarm,
  deskDock,
  hallDock,
  type StateOverrides,
} from "./builders";
import type { PhoneOptions } from "./createPhoneSeed";
import { renderApp } from "./renderApp";

export const SCAN_ERROR = "Not an accepted dock — try again";

export const hallAlarm = buildAlarm({ acceptedDockIds: [hallDock.id] });

/** Pairs Hall and Desk, and rings the 06:00 alarms. The default one accepts Hall. */
export async function renderRingingApp(
  state: StateOverrides = {},
  options: PhoneOptions = {},
) {
  const phone = await renderApp({
    ...options,
    now: "05:59:59",
    state: { docks: [hallDock, deskDock], alarms: [hallAlarm], ...state },
  });
  await phone.advanceTo("06:00");
  return phone;
}

export function listButtonNames() {
  return screen
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}
