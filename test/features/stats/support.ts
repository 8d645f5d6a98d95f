import type { PhoneOptions } from "../../support/createPhoneSeed";
import { openTab } from "../../support/openTab";
import { renderApp } from "../../support/renderApp";

export async function renderStats(options: PhoneOptions = {}) {
  const phone = await renderApp({ now: "12:00", ...options });
  await openTab("Stats");
  await phone.settle();
  return phone;
}
