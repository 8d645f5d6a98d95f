import { buildGroup } from "../support/builders";
import { setUpPreview } from "./support/setUpPreview";

const openPhone = setUpPreview();

test("the shield returns after a pause while the app is closed", async () => {
  const phone = await openPhone({
    now: "10:00",
    state: { blockGroups: [buildGroup()] },
  });
  await phone.pressButtons("Tap dock to block/unblock");
  await phone.presentTag("Hall");
  await phone.pressButtons("Pause");
  await phone.screen.getByRole("radio", { name: "15 min" }).click();
  await phone.pressButtons("Scan dock");
  await phone.presentTag("Hall");
  await phone.getButton("Resume block").waitFor();
  await phone.pressPanelButton("Force quit");
  await phone.advanceTo("10:10");
  expect(await phone.isAppShielded("Chatter")).toBe(false);

  await phone.advanceTo("10:20");

  await phone.getButton("Chatter, restricted").waitFor();
  expect(await phone.isAppShielded("Chatter")).toBe(true);
});
