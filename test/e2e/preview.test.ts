import { buildAlarm } from "../support/builders";
import { setUpPreview } from "./support/setUpPreview";

const openPhone = setUpPreview();

test("a stored alarm rings after a force quit and a page reload", async () => {
  const phone = await openPhone({ state: { alarms: [buildAlarm()] } });
  await phone.screen.getByRole("tab", { name: "Alarms" }).waitFor();
  await phone.pressPanelButton("Force quit");
  await phone.load();

  await phone.advanceTo("06:00");

  await phone.waitForSound(/system alarm/);
  expect(await phone.screen.getByRole("alertdialog").innerText()).toContain(
    "Morning run",
  );
});
