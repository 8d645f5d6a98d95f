import { buildGroup } from "../support/builders";
import { setUpPreview } from "./support/setUpPreview";

const openPhone = setUpPreview();

test("the shield returns after a pause while the app is closed", async () => {
  const phone = await openPhone({
    now: "10:00",
    state: { blockGroups: [buildGroup()] },
  });
  const getButton = (name: string) =>
    phone.screen.getByRole("button", { name, exact: true });
  await getButton("Tap dock to block/unblock").click();
  await phone.presentTag("Hall");
  await getButton("Pause").click();
  await phone.screen.getByRole("radio", { name: "15 min" }).click();
  await getButton("Scan dock").click();
  await phone.presentTag("Hall");
  await getButton("Resume block").waitFor();
  await phone.pressPanelButton("Force quit");
  await phone.advanceTo("10:10");
  expect(await getButton("Chatter").count()).toBe(1);

  await phone.advanceTo("10:20");

  expect(await getButton("Chatter, restricted").count()).toBe(1);
});
