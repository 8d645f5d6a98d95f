import { fireEvent, screen } from "@testing-library/react-native";

import { createDayMask, WEEKDAYS_MASK } from "../../../src/core/time/weekdays";
import { buildAlarm, buildGroup, buildSchedule } from "../../support/builders";
import {
  getButton,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from "../../support/controls";
import { openGroup } from "./support";

const blockGroups = [buildGroup()];

async function openSchedule(schedule = buildSchedule()) {
  const phone = await openGroup({
    state: { blockGroups, schedules: [schedule] },
  });
  await fireEvent.press(screen.getByText("9:00 AM – 5:00 PM"));
  return phone;
}

test("a new schedule is stored only when its group is saved", async () => {
  const phone = await openGroup({ state: { blockGroups } });

  await pressButton("Add schedule");
  await pressButton("Done");
  expect(phone.readStored("schedules")).toEqual([]);
  await pressButton("Save");

  expect(phone.readStored("schedules")).toMatchObject([
    { groupId: "social", days: WEEKDAYS_MASK, startMin: 540, endMin: 1020 },
  ]);
});

test("the wheel edits the selected bound", async () => {
  const phone = await openSchedule();

  await phone.pickTime(10, 15);
  await pressRadio(/^Until/);
  await phone.pickTime(18, 30);
  await pressButton("Done");

  expect(getButton("10:15 AM – 6:30 PM")).toBeOnTheScreen();
});

test("an end before the start is explained as overnight", async () => {
  const phone = await openSchedule();

  await phone.pickTime(22, 0);

  expect(screen.getByText(/Runs overnight for 19 h/)).toBeOnTheScreen();
});

test("All day sets the window from midnight to midnight", async () => {
  await openSchedule();

  await pressSwitch("All day");

  expect(screen.getByText(/from midnight to midnight/)).toBeOnTheScreen();
  await pressButton("Done");
  expect(getButton("All day")).toBeOnTheScreen();
});

test("turning All day off restores the default hours", async () => {
  await openSchedule();

  await pressSwitch("All day");
  await pressSwitch("All day");

  expect(screen.getByText("From 9:00 AM")).toBeOnTheScreen();
});

test("a 10-minute window is refused until it is long enough", async () => {
  const phone = await openSchedule();
  await phone.pickTime(16, 50);

  await pressButton("Done");
  expect(screen.getByText(/at least 15 minutes/)).toBeOnTheScreen();
  await phone.pickTime(16, 45);

  expect(screen.queryByText(/at least 15 minutes/)).not.toBeOnTheScreen();
});

test("a schedule without a day is refused", async () => {
  await openSchedule(buildSchedule({ days: createDayMask(1) }));

  await pressCheckbox("Monday");
  await pressButton("Done");

  expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
});

test("discarding an edited schedule returns to the unchanged group", async () => {
  const phone = await openSchedule();
  await phone.pickTime(10, 0);

  await pressButton("Cancel");
  await pressButton("Discard");

  expect(getButton("9:00 AM – 5:00 PM")).toBeOnTheScreen();
});

test("an edited schedule makes Cancel on its group ask first", async () => {
  const phone = await openSchedule();
  await phone.pickTime(10, 0);
  await pressButton("Done");

  await pressButton("Cancel");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("a deleted schedule is removed when its group is saved", async () => {
  const phone = await openSchedule();

  await pressButton("Delete schedule");
  await pressButton("Save");

  expect(phone.readStored("schedules")).toEqual([]);
});

test("the switch of a schedule disables it", async () => {
  const phone = await openGroup({
    state: { blockGroups, schedules: [buildSchedule()] },
  });

  await pressSwitch("Every day · 9:00 AM – 5:00 PM");
  await pressButton("Save");

  expect(phone.readStored("schedules")).toMatchObject([{ enabled: false }]);
});

test("a 17th schedule is refused, counting other groups and sleep blocks", async () => {
  const sleepBlock = { groupId: "games", bedtimeMin: 23 * 60, extraMin: 0 };
  await openGroup({
    state: {
      blockGroups: [buildGroup(), buildGroup({ id: "games", name: "Games" })],
      alarms: [buildAlarm({ sleepBlock })],
      schedules: Array.from({ length: 15 }, (_, index) =>
        buildSchedule({ id: `schedule-${index}`, groupId: "games" }),
      ),
    },
  });

  await pressButton("Add schedule");

  expect(screen.getByText(/up to 16 schedules/)).toBeOnTheScreen();
});
