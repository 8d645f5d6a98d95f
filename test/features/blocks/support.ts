import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openTab } from "../../support/openTab";
import { renderApp, type RenderedPhone } from "../../support/renderApp";

export async function openBlocks(options: PhoneOptions = {}) {
  const phone = await renderApp(options);
  await openTab("Blocks");
  return phone;
}

/** Opens the editor of the group "Social", which `options` must contain. */
export async function openGroup(options: PhoneOptions) {
  const phone = await openBlocks(options);
  await fireEvent.press(screen.getByText(/^Social/));
  return phone;
}

/** Opens the editor of a new group and names it "Games". */
export async function openNewGroup(options: PhoneOptions = {}) {
  const phone = await openBlocks(options);
  await pressButton("Add group");
  await enterText("Name", "Games");
  return phone;
}

export async function chooseApps(phone: RenderedPhone, apps: string[]) {
  await pressButton(/^Apps and websites/);
  await phone.pickApps({ apps });
}
