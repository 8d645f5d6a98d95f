import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import { pressButton } from "../../support/pressButton";
import type { RenderedPhone } from "../../support/renderApp";
import {
  chooseApps,
  getButton,
  getSwitch,
  openGroup,
  openNewGroup,
} from "./support";

const plainGroups = [buildGroup({ requireDockToUnlock: false })];

/** The default schedule runs on weekdays from 09:00 to 17:00. */
async function saveDefaultSchedule(phone: RenderedPhone) {
  await pressButton(phone, "Add schedule");
  await pressButton(phone, "Done");
  await pressButton(phone, "Save");
}

test("a schedule whose window is open asks for confirmation, then shields at once", async () => {
  const phone = await openGroup({
    now: "09:05",
    state: { blockGroups: [buildGroup()] },
  });

  await saveDefaultSchedule(phone);
  expect(screen.getByText(/until 5:00 PM today.*your dock/)).toBeOnTheScreen();
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await pressButton(phone, "Save and block");

  expect(phone.isAppShielded("Chatter")).toBe(true);
  expect(screen.getByText("Blocked")).toBeOnTheScreen();
});

test("a cancelled confirmation stores nothing and keeps the draft", async () => {
  const phone = await openGroup({
    now: "09:05",
    state: { blockGroups: [buildGroup()] },
  });

  await saveDefaultSchedule(phone);
  await fireEvent.press(screen.getAllByText("Cancel").at(-1)!);

  expect(phone.readStored("schedules")).toEqual([]);
  expect(getButton("9:00 AM – 5:00 PM")).toBeOnTheScreen();
});

test("requiring the dock for a running block asks for confirmation", async () => {
  const phone = await openGroup({
    state: {
      blockGroups: plainGroups,
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  await fireEvent.press(getSwitch("Require dock to unlock"));
  await pressButton(phone, "Save");

  expect(screen.getByText(/until you end it.*your dock/)).toBeOnTheScreen();
});

test("renaming a group whose window already blocks needs no confirmation", async () => {
  const phone = await openGroup({
    now: "10:00",
    state: { blockGroups: plainGroups, schedules: [buildSchedule()] },
  });

  await fireEvent.changeText(screen.getByLabelText("Name"), "Feeds");
  await pressButton(phone, "Save");

  expect(getButton("Stop, Feeds")).toBeOnTheScreen();
});

test("a scheduled group that is saved without a dock can be stopped", async () => {
  const phone = await openNewGroup({ now: "09:05", state: { docks: [] } });
  await chooseApps(phone, ["Gem Drop"]);
  await saveDefaultSchedule(phone);
  await pressButton(phone, "Save and block");
  expect(phone.isAppShielded("Gem Drop")).toBe(true);

  await pressButton(phone, "Stop, Games");

  expect(phone.isAppShielded("Gem Drop")).toBe(false);
});
