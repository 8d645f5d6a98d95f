import { fireEvent, screen } from "@testing-library/react-native";

import { getSwitch } from "../features/blocks/support";
import { chooseGroup, openTimer } from "../features/timer/support";
import { buildGroup, hallDock } from "../support/builders";
import { pressButton } from "../support/pressButton";

test("check 8: a timer that requires the dock is cancelled only by a scan", async () => {
  const phone = await openTimer({ state: { blockGroups: [buildGroup()] } });
  await fireEvent.press(screen.getByRole("radio", { name: "25 min" }));
  await chooseGroup(phone, "Social");
  await fireEvent.press(getSwitch("Require dock to cancel"));
  await pressButton(phone, "Start");

  await pressButton(phone, "Cancel");
  expect(phone.device.sheets.scan.isOpen).toBe(true);
  expect(phone.isAppShielded("Chatter")).toBe(true);
  await phone.presentTag(hallDock.tagUid);

  expect(phone.readStored("sessions")).toMatchObject([
    { kind: "timer", endedBy: "dock" },
  ]);
  expect(phone.isAppShielded("Chatter")).toBe(false);
});
