import type { PreviewPhone } from "./support/PreviewPhone";
import { setUpPreview } from "./support/setUpPreview";

const openPhone = setUpPreview();

async function completeOnboardingWithHall(phone: PreviewPhone) {
  await phone.pressButtons("Continue", "Continue");
  await phone.pressButtons("Allow notifications", "Allow");
  await phone.pressButtons("Allow alarms", "Allow");
  await phone.pressButtons("Not now", "Continue", "Pair a dock");
  await phone.presentTag("Hall");
  await phone.screen.getByLabel("Dock name").fill("Hall");
  await phone.pressButtons("Save", "Get started");
}

test("a new user's dock alarm rings after a force quit and ends only at its dock", async () => {
  const phone = await openPhone({ isFreshInstall: true, now: "05:00" });
  await completeOnboardingWithHall(phone);
  await phone.pressButtons("Add alarm");
  await phone.pickTime(6, 30);
  await phone.pressButtons("Save");
  await phone.screen.getByText(/^Next one rings in/).waitFor();

  await phone.pressPanelButton("Force quit");
  await phone.advanceTo("06:30");
  await phone.waitForSound(/system alarm/);
  await phone.pressButtons("Scan dock");
  await phone.waitForSound("app");

  await phone.pressButtons("Scan dock");
  await phone.presentTag("Desk");
  await phone.screen.getByText("Not an accepted dock — try again").waitFor();
  await phone.waitForSound("app");

  await phone.pressButtons("Scan dock");
  await phone.presentTag("Hall");
  await phone.screen.getByText("You’re up").waitFor();
  await phone.waitForSound("none");
  expect(await phone.waitForWakeEvents()).toMatchObject([{ method: "dock" }]);
});
