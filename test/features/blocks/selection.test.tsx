import { screen } from "@testing-library/react-native";

import { buildGroup } from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { SECOND_MS } from "../../support/time";
import { chooseApps, openGroup, openNewGroup } from "./support";

const state = { blockGroups: [buildGroup()] };

test("the picker opens with the stored selection", async () => {
  const phone = await openGroup({ state });

  await pressButton(/^Apps and websites/);

  expect(phone.device.sheets.appPicker.request?.apps).toEqual([
    "Chatter",
    "Clips",
  ]);
});

test("a cancelled picker keeps the selection", async () => {
  const phone = await openGroup({ state });

  await pressButton(/^Apps and websites/);
  await phone.pickApps(null);

  expect(getButton("Apps and websites, 2 chosen")).toBeOnTheScreen();
});

test("the picker asks for undetermined Screen Time access first", async () => {
  const phone = await openNewGroup({
    permissions: { screenTime: "notDetermined" },
  });

  await chooseApps(phone, ["Gem Drop"]);

  expect(phone.state.permissions.screenTime).toBe("granted");
  expect(getButton("Apps and websites, 1 chosen")).toBeOnTheScreen();
});

test("declined Screen Time access opens no picker", async () => {
  const phone = await openNewGroup({
    permissions: { screenTime: "notDetermined" },
    settings: { promptAnswer: "denied" },
  });

  await pressButton(/^Apps and websites/);

  expect(phone.countCalls("screenTimeGate.pickSelection")).toBe(0);
  expect(screen.getByText(/without Screen Time access/)).toBeOnTheScreen();
});

test("a picker failure is shown", async () => {
  await openNewGroup({
    faults: { failingCalls: ["screenTimeGate.pickSelection"] },
  });

  await pressButton(/^Apps and websites/);

  expect(screen.getByText(/couldn’t open the app list/)).toBeOnTheScreen();
});

test("an empty selection is refused and the name is kept", async () => {
  await openNewGroup();

  await pressButton("Save");

  expect(screen.getByText(/Choose at least one app/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Games");
});

test("51 apps are refused with the limit", async () => {
  const phone = await openNewGroup();
  const apps = Array.from({ length: 51 }, (_, index) => `App ${index}`);
  await chooseApps(phone, apps);

  await pressButton("Save");

  expect(screen.getByText(/iOS can block up to 50 apps/)).toBeOnTheScreen();
  expect(phone.readStored("blockGroups")).toEqual([]);
});

test("a save that iOS refuses is shown and can be repeated", async () => {
  const phone = await openNewGroup();
  await chooseApps(phone, ["Gem Drop"]);
  phone.faults.failingCalls = ["screenTimeGate.setBlockPlan"];

  await pressButton("Save");
  expect(screen.getByText(/iOS didn’t accept this block/)).toBeOnTheScreen();
  phone.faults.failingCalls = [];
  await pressButton("Save");

  expect(phone.readStored("blockGroups")).toMatchObject([{ name: "Games" }]);
});

test("a revocation clears the selection of an open form", async () => {
  const phone = await openGroup({ state });

  await phone.revokeScreenTime({ isReported: true });
  await phone.advanceBy(5 * SECOND_MS);

  expect(getButton("Apps and websites, Choose")).toBeOnTheScreen();
});
