import { fireEvent } from "@testing-library/react-native";

import type { Alarm } from "../../../src/models/Alarm";
import { buildAlarm } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";

/** Returns the options of a phone that holds the default alarm with `overrides`. */
export function buildAlarmOptions(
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

export async function openStoredAlarm(options = buildAlarmOptions()) {
  const phone = await openAlarms(options);
  await pressButton(/^Morning run/);
  return phone;
}

export function performCardAction(actionName: string) {
  return fireEvent(getButton(/^Morning run/), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}
