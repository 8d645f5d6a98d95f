import { screen } from "@testing-library/react-native";

import { deskDock, hallDock } from "../support/builders";
import { getButton, pressButton } from "../support/controls";
import { renderDocks, saveDockName, scanNewTag } from "../support/docksScreen";
import { hallAlarm } from "../support/ringingScreen";

test("check 3: a scanned and named tag appears in the Docks list", async () => {
  const phone = await renderDocks({ state: { docks: [] } });

  await scanNewTag(phone, hallDock.tagUid);
  await saveDockName("Hall");

  expect(getButton("Hall")).toBeOnTheScreen();
});

test("check 11: unpairing the only dock of an alarm is refused and names the alarm", async () => {
  const phone = await renderDocks({
    state: { docks: [hallDock, deskDock], alarms: [hallAlarm] },
  });

  await pressButton("Hall");
  await pressButton("Unpair dock");

  expect(screen.getByText("“Hall” is still needed")).toBeOnTheScreen();
  expect(screen.getByText("Morning run")).toBeOnTheScreen();
  expect(phone.readStored("docks")).toHaveLength(2);
});
