import { buildAlarm, buildGroup } from "../support/builders";
import { MINUTE_MS, toEpochMs } from "../support/time";
import { setUpPreview } from "./support/setUpPreview";

const openPhone = setUpPreview();

const EVENING = "2027-01-10 21:00";
const alarm = buildAlarm({
  savedAt: toEpochMs(EVENING),
  sleepBlock: { groupId: "social", bedtimeMin: 22 * 60, extraMin: 30 },
});

test("one scan ends the alarm and, 30 minutes later, the night's block", async () => {
  const phone = await openPhone({
    now: EVENING,
    state: { alarms: [alarm], blockGroups: [buildGroup()] },
  });
  await phone.screen.getByText("Ready to ring, even on silent").waitFor();
  await phone.pressPanelButton("Force quit");
  expect(await phone.isAppShielded("Chatter")).toBe(false);

  await phone.advanceTo("2027-01-10 22:00");
  expect(await phone.isAppShielded("Chatter")).toBe(true);

  await phone.advanceTo("06:00");
  await phone.waitForSound(/system alarm/);
  await phone.pressButtons("Stop");
  await phone.advanceBy(15_000);
  await phone.waitForSound(/system alarm/);

  await phone.pressButtons("Scan dock");
  await phone.waitForSound("app");
  await phone.pressButtons("Scan dock");
  await phone.presentTag("Hall");
  await phone.waitForSound("none");
  const [{ dismissedAt }] = await phone.waitForWakeEvents();
  await phone.pressPanelButton("Force quit");

  await phone.advanceTo(dismissedAt + 29 * MINUTE_MS);
  expect(await phone.isAppShielded("Chatter")).toBe(true);
  await phone.advanceTo(dismissedAt + 32 * MINUTE_MS);
  expect(await phone.isAppShielded("Chatter")).toBe(false);

  await phone.pressPanelButton("Open app");
  await phone.openTab("Stats");
  await phone.screen.getByText("Up for 1 of 1 alarm").waitFor();
  await phone.screen.getByLabel(/The most was 6 h 3\d min/).waitFor();
});
