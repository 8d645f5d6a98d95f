import { screen } from "@testing-library/react-native";

import { WEEKDAYS_MASK } from "../../../src/core/time/weekdays";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildSchedule,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import { SECOND_MS, toEpochMs } from "../../support/time";
import { openBlocks } from "./support";

const blockGroups = [buildGroup()];
const schedules = [buildSchedule({ days: WEEKDAYS_MASK })];

test("the empty state leads to a new group", async () => {
  await openBlocks();

  await pressButton("Create a group");

  expect(screen.getByRole("heading", { name: "New group" })).toBeOnTheScreen();
});

test("unreadable groups show the storage banner instead of the empty state", async () => {
  await openBlocks({ state: { unreadableKeys: ["blockGroups"] } });

  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("No groups yet")).not.toBeOnTheScreen();
});

test("a 21st group cannot be added", async () => {
  const groups = Array.from({ length: 20 }, (_, index) =>
    buildGroup({ id: `group-${index}` }),
  );
  await openBlocks({ state: { blockGroups: groups } });

  expect(getButton("Add group")).toBeDisabled();
  expect(screen.getByText(/up to 20 groups/)).toBeOnTheScreen();
});

test("only the default group has the default marker", async () => {
  const games = buildGroup({ id: "games", name: "Games" });
  await openBlocks({ state: { blockGroups: [buildGroup(), games] } });

  expect(screen.getByText("Social · Default")).toBeOnTheScreen();
  expect(screen.getByText("Games")).toBeOnTheScreen();
});

test("a card summarizes the selection and the restrictions", async () => {
  await openBlocks({
    state: { blockGroups: [buildGroup({ denyInstall: true })] },
  });

  expect(screen.getByText("2 apps · no removal or installs")).toBeOnTheScreen();
});

test("a card lists three schedules and counts the rest", async () => {
  const hourlySchedules = [9, 11, 13, 15, 17].map((hour) =>
    buildSchedule({
      id: `${hour}`,
      startMin: hour * 60,
      endMin: (hour + 1) * 60,
    }),
  );
  await openBlocks({ state: { blockGroups, schedules: hourlySchedules } });

  expect(screen.getAllByText(/^Every day · /)).toHaveLength(3);
  expect(screen.getByText("2 more schedules")).toBeOnTheScreen();
});

test("a card lists the sleep block of an alarm", async () => {
  const sleepBlock = { groupId: "social", bedtimeMin: 23 * 60, extraMin: 0 };
  await openBlocks({
    state: { blockGroups, alarms: [buildAlarm({ sleepBlock })] },
  });

  expect(
    screen.getByText("Every day · 11:00 PM – 6:00 AM alarm"),
  ).toBeOnTheScreen();
});

test("an idle group shows the start of its next window", async () => {
  await openBlocks({ state: { blockGroups, schedules } });

  expect(screen.getByText("Starts 9:00 AM today")).toBeOnTheScreen();
});

test("a card turns to Blocked when its window opens", async () => {
  const phone = await openBlocks({ state: { blockGroups, schedules } });

  await phone.advanceTo("09:00");

  expect(screen.getByText("Blocked")).toBeOnTheScreen();
  expect(screen.getByText("Until 5:00 PM today")).toBeOnTheScreen();
});

test("a paused group shows the end of the pause", async () => {
  const pauses = [{ startMs: toEpochMs("04:55"), endMs: toEpochMs("05:10") }];
  const sessions = [buildActiveSession({ pauses })];
  await openBlocks({ state: { blockGroups, activeState: { sessions } } });

  expect(screen.getByText("Paused until 5:10 AM today")).toBeOnTheScreen();
  expect(screen.queryByText("Blocked")).not.toBeOnTheScreen();
});

test("a group whose shields iOS refused is not shown as blocked", async () => {
  await openBlocks({
    now: "10:00",
    state: { blockGroups, schedules },
    faults: { failingCalls: ["screenTimeGate.applyShield"] },
  });

  expect(screen.queryByText("Blocked")).not.toBeOnTheScreen();
  expect(screen.getByText("Not applied")).toBeOnTheScreen();
  expect(screen.getByText("iOS refused a block")).toBeOnTheScreen();
});

test("after a revocation a group asks for its apps again", async () => {
  const phone = await openBlocks({
    now: "10:00",
    state: { blockGroups, schedules },
  });

  await phone.revokeScreenTime({ isReported: true });
  await phone.advanceBy(5 * SECOND_MS);

  expect(
    screen.getByText("Screen Time access was turned off"),
  ).toBeOnTheScreen();
  expect(screen.getByText("Choose its apps again")).toBeOnTheScreen();
});

test("a denied Screen Time permission shows its banner", async () => {
  await openBlocks({ permissions: { screenTime: "denied" } });

  expect(screen.getByText("Screen Time access is off")).toBeOnTheScreen();
});

test("the header's button opens Settings", async () => {
  await openBlocks();

  await pressButton("Settings");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
