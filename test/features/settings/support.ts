import { pressButtons } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { renderApp } from "../../support/renderApp";

/** Launches the app, opens Settings, then presses each of `buttonNames`. */
export async function openSettings(
  options: PhoneOptions = {},
  ...buttonNames: (string | RegExp)[]
) {
  const phone = await renderApp(options);
  await pressButtons("Settings", ...buttonNames);
  return phone;
}
