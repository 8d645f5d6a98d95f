import { fireEvent, screen } from "@testing-library/react-native";

import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";

export async function renderStats(options: PhoneOptions = {}) {
  const phone = await renderApp({ now: "12:00", ...options });
  await openTab("Stats");
  await phone.settle();
  return phone;
}

export function chooseSegment(name: string) {
  return fireEvent.press(screen.getByRole("radio", { name }));
}
