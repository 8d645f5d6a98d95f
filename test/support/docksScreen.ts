import { fireEvent, screen } from "@testing-library/react-native";

import type { PhoneOptions } from "./createPhoneSeed";
import { pressButton } from "./pressButton";
import { renderApp, type RenderedPhone } from "./renderApp";

/** Navigates from Home to Docks. */
async function openDocks(phone: RenderedPhone) {
  await pressButton(phone, "Settings");
  await pressButton(phone, /^Docks/);
}

export async function renderDocks(options: PhoneOptions = {}) {
  const phone = await renderApp(options);
  await openDocks(phone);
  return phone;
}

/** Presses "Pair new dock", then holds the tag to the phone. */
export async function scanNewTag(phone: RenderedPhone, tagUid: string) {
  await pressButton(phone, "Pair new dock");
  await phone.presentTag(tagUid);
}

export async function saveDockName(phone: RenderedPhone, name: string) {
  await fireEvent.changeText(screen.getByLabelText("Dock name"), name);
  await pressButton(phone, "Save");
}
