import type { PhoneOptions } from "../../support/createPhoneSeed";
import { pressButtons } from "../../support/onboarding";
import { renderApp } from "../../support/renderApp";

/** Launches the app, opens Settings, then presses each of `buttonNames`. */
export async function openSettings(
  options: PhoneOptions = {},
  ...buttonNames: string[]
) {
  const phone = await renderApp(options);
  await pressButtons(phone, "Settings", ...buttonNames);
  return phone;
}
