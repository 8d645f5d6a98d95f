import { screen } from "@testing-library/react-native";

import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
  hallDock,
} from "../../support/builders";
import {
  enterText,
  getButton,
  getSwitch,
  pressButton,
  pressSwitch,
} from "../../support/controls";
import { toEpochMs } from "../../support/time";
import { openGroup } from "./support";

const state = { blockGroups: [buildGroup()], schedules: [buildSchedule()] };

test("a dock-required block makes the group and its schedules read-only", async () => {
  await openGroup({ now: "10:00", state });

  expect(screen.getByText("This group is locked")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
  expect(getButton(/^Apps and websites/)).toBeDisabled();
  expect(getButton("9:00 AM – 5:00 PM")).toBeDisabled();
  expect(screen.queryAllByRole("switch", { disabled: false })).toEqual([]);
  expect(
    screen.queryAllByRole("button", { name: /Save|Delete|Add schedule/ }),
  ).toEqual([]);
});

test("a dock scan makes a locked group editable", async () => {
  const phone = await openGroup({ now: "10:00", state });

  await phone.scanDock(hallDock, "Unlock");

  expect(getButton("Save")).toBeOnTheScreen();
});

test("a locked group links to the emergency pass", async () => {
  await openGroup({ now: "10:00", state });

  await pressButton("Emergency pass");

  expect(
    screen.getByRole("heading", { name: "Emergency pass" }),
  ).toBeOnTheScreen();
});

test("a window that opens during an edit locks the form and keeps the draft", async () => {
  const phone = await openGroup({ now: "08:59", state });
  await enterText("Name", "Feeds");

  await phone.advanceTo("09:00");
  await phone.scanDock(hallDock, "Unlock");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Feeds");
});

test("a locked group shows its stored values, not the draft", async () => {
  const phone = await openGroup({ now: "08:59", state });
  await pressSwitch("Require dock to unlock");

  await phone.advanceTo("09:00");

  expect(getSwitch("Require dock to unlock")).toBeChecked();
});

test("cancelling a timer leaves the group locked while its window is open", async () => {
  const timer = buildActiveSession({
    kind: "timer",
    startedAt: toEpochMs("08:50"),
    plannedEnd: toEpochMs("09:30"),
  });
  await openGroup({
    now: "09:10",
    state: { ...state, activeState: { sessions: [timer] } },
  });

  await pressButton("Cancel timer");

  expect(getButton("Unlock")).toBeOnTheScreen();
});
