import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import {
  enterText,
  getButton,
  pressButton,
  pressSwitch,
} from "../../support/controls";
import { chooseApps, openGroup, openNewGroup } from "./support";

const plainGroups = [buildGroup({ requireDockToUnlock: false })];

/** The default schedule runs on weekdays from 09:00 to 17:00. */
async function saveDefaultSchedule() {
  await pressButton("Add schedule");
  await pressButton("Done");
  await pressButton("Save");
}

test("saving a schedule inside its window needs a confirmation, and shields at once", async () => {
  const phone = await openGroup({
    now: "09:05",
    state: { blockGroups: [buildGroup()] },
  });

  await saveDefaultSchedule();
  expect(screen.getByText(/until 5:00 PM today.*your dock/)).toBeOnTheScreen();
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await pressButton("Save and block");

  expect(phone.isAppShielded("Chatter")).toBe(true);
  expect(screen.getByText("Blocked")).toBeOnTheScreen();
});

test("a cancelled confirmation stores nothing and keeps the draft", async () => {
  const phone = await openGroup({
    now: "09:05",
    state: { blockGroups: [buildGroup()] },
  });

  await saveDefaultSchedule();
  await pressButton("Cancel");

  expect(phone.readStored("schedules")).toEqual([]);
  expect(getButton("9:00 AM – 5:00 PM")).toBeOnTheScreen();
});

test("requiring the dock for a running block asks for confirmation", async () => {
  await openGroup({
    state: {
      blockGroups: plainGroups,
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  await pressSwitch("Require dock to unlock");
  await pressButton("Save");

  expect(screen.getByText(/until you end it.*your dock/)).toBeOnTheScreen();
});

test("renaming a group whose window already blocks needs no confirmation", async () => {
  await openGroup({
    now: "10:00",
    state: { blockGroups: plainGroups, schedules: [buildSchedule()] },
  });

  await enterText("Name", "Feeds");
  await pressButton("Save");

  expect(getButton("Stop, Feeds")).toBeOnTheScreen();
});

test("a scheduled group that is saved without a dock can be stopped", async () => {
  const phone = await openNewGroup({ now: "09:05", state: { docks: [] } });
  await chooseApps(phone, ["Gem Drop"]);
  await saveDefaultSchedule();
  await pressButton("Save and block");
  expect(phone.isAppShielded("Gem Drop")).toBe(true);

  await pressButton("Stop, Games");

  expect(phone.isAppShielded("Gem Drop")).toBe(false);
});
