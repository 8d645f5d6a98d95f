import { enterText, pressButton } from "./controls";
import type { PhoneOptions } from "./createPhoneSeed";
import { renderApp, type RenderedPhone } from "./renderApp";

/** Navigates from Home to Docks. */
async function openDocks() {
  await pressButton("Settings");
  await pressButton(/^Docks/);
}

export async function renderDocks(options: PhoneOptions = {}) {
  const phone = await renderApp(options);
  await openDocks();
  return phone;
}

/** Presses "Pair new dock", then holds the tag to the phone. */
export async function scanNewTag(phone: RenderedPhone, tagUid: string) {
  await pressButton("Pair new dock");
  await phone.presentTag(tagUid);
}

export async function saveDockName(name: string) {
  await enterText("Dock name", name);
  await pressButton("Save");
}
