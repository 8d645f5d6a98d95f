import { chooseGroup, openTimer } from "../features/timer/support";
import { buildGroup, hallDock } from "../support/builders";
import { pressButton, pressRadio, pressSwitch } from "../support/controls";

test("check 8: a timer that requires the dock is cancelled only by a scan", async () => {
  const phone = await openTimer({ state: { blockGroups: [buildGroup()] } });
  await pressRadio("25 min");
  await chooseGroup("Social");
  await pressSwitch("Require dock to cancel");
  await pressButton("Start");

  await pressButton("Cancel");
  expect(phone.device.sheets.scan.isOpen).toBe(true);
  expect(phone.isAppShielded("Chatter")).toBe(true);
  await phone.presentTag(hallDock.tagUid);

  expect(phone.readStored("sessions")).toMatchObject([
    { kind: "timer", endedBy: "dock" },
  ]);
  expect(phone.isAppShielded("Chatter")).toBe(false);
});
