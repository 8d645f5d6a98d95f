import { buildAlarm } from "../support/builders";
import { setUpPreview } from "./support/setUpPreview";
import { swipeLeft } from "./support/swipeLeft";

const openPhone = setUpPreview();

test("a swipe reveals Delete, which removes the alarm after a confirmation", async () => {
  const alarm = buildAlarm({ enabled: false });
  const phone = await openPhone({ state: { alarms: [alarm] } });
  const { screen } = phone;
  await phone.openTab("Alarms");

  await swipeLeft(phone, "6:00");
  await screen.getByText("Delete").click();
  await phone.pressButtons("Delete");

  await screen.getByRole("heading", { name: "No alarms yet" }).waitFor();
  expect(await phone.readStored("alarms")).toEqual([]);
});
