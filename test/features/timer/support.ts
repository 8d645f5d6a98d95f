import { fireEvent, screen } from "@testing-library/react-native";

import type { PhoneOptions } from "../../support/createPhoneSeed";
import { pressButton } from "../../support/pressButton";
import type { RenderedPhone } from "../../support/renderApp";
import { openBlocks } from "../blocks/support";

export async function openTimer(options: PhoneOptions = {}) {
  const phone = await openBlocks(options);
  await pressButton(phone, /^Focus timer/);
  return phone;
}

export async function typeMinutes(text: string) {
  await fireEvent.changeText(screen.getByLabelText("Length in minutes"), text);
}

export async function chooseGroup(phone: RenderedPhone, name: string) {
  await pressButton(phone, /^Block group/);
  await fireEvent.press(screen.getByRole("radio", { name }));
}
