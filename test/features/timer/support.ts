import { enterText, pressButton, pressRadio } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openBlocks } from "../blocks/support";

export async function openTimer(options: PhoneOptions = {}) {
  const phone = await openBlocks(options);
  await pressButton(/^Focus timer/);
  return phone;
}

export async function typeMinutes(text: string) {
  await enterText("Length in minutes", text);
}

export async function chooseGroup(name: string) {
  await pressButton(/^Block group/);
  await pressRadio(name);
}
