import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { openBlocks } from "./support";

const dockGroups = [buildGroup()];
const plainGroups = [buildGroup({ requireDockToUnlock: false })];
const activeState = { sessions: [buildActiveSession()] };

test("Block now blocks a group that needs no dock at once", async () => {
  const phone = await openBlocks({ state: { blockGroups: plainGroups } });

  await pressButton("Block now, Social");

  expect(phone.isAppShielded("Chatter")).toBe(true);
  expect(screen.getByText("Until you end it")).toBeOnTheScreen();
});

test("Block now blocks a dock-required group after a confirmation", async () => {
  const phone = await openBlocks({ state: { blockGroups: dockGroups } });

  await pressButton("Block now, Social");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await pressButton("Block");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a cancelled confirmation blocks nothing", async () => {
  const phone = await openBlocks({ state: { blockGroups: dockGroups } });

  await pressButton("Block now, Social");
  await pressButton("Cancel");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("a Block now that iOS refuses is explained and not shown as blocked", async () => {
  await openBlocks({
    state: { blockGroups: plainGroups },
    faults: { failingCalls: ["screenTimeGate.applyShield"] },
  });

  await pressButton("Block now, Social");

  expect(screen.getByText(/iOS didn’t accept this block/)).toBeOnTheScreen();
  await pressButton("OK");
  expect(screen.queryByText("Blocked")).not.toBeOnTheScreen();
});

test("Unlock ends a dock-required block with a scan", async () => {
  const phone = await openBlocks({
    state: { blockGroups: dockGroups, activeState },
  });

  await phone.scanDock(hallDock, "Unlock, Social");

  expect(phone.isAppShielded("Chatter")).toBe(false);
  expect(getButton("Block now, Social")).toBeOnTheScreen();
});

test("Stop ends a block that needs no dock without a scan", async () => {
  const phone = await openBlocks({
    state: { blockGroups: plainGroups, activeState },
  });

  await pressButton("Stop, Social");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("an unlocked window is shown as released until its end", async () => {
  const phone = await openBlocks({
    now: "10:00",
    state: { blockGroups: dockGroups, schedules: [buildSchedule()] },
  });

  await phone.scanDock(hallDock, "Unlock, Social");

  expect(screen.getByText("Unlocked until 5:00 PM today")).toBeOnTheScreen();
});

test("a group without apps offers its editor instead of Block now", async () => {
  await openBlocks({
    state: { blockGroups: [buildGroup({ selection: null })] },
  });

  await pressButton("Choose apps, Social");

  expect(getButton("Apps and websites, Choose")).toBeOnTheScreen();
});

test("the second tap of a double tap on Block now does not stop the block", async () => {
  const phone = await openBlocks({ state: { blockGroups: plainGroups } });

  await pressButton("Block now, Social");
  await pressButton("Stop, Social");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("Stop works a second after Block now", async () => {
  const phone = await openBlocks({ state: { blockGroups: plainGroups } });
  await pressButton("Block now, Social");

  await phone.advanceBy(1_000);
  await pressButton("Stop, Social");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});
