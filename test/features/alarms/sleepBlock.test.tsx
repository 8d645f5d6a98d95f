import { screen } from "@testing-library/react-native";

import { buildAlarm, buildGroup } from "../../support/builders";
import {
  getButton,
  getSwitch,
  pressButton,
  pressRadio,
  pressSwitch,
} from "../../support/controls";
import { toEpochMs } from "../../support/time";
import { buildAlarmOptions, openAlarms, openStoredAlarm } from "./support";

const blockGroups = [buildGroup(), buildGroup({ id: "games", name: "Games" })];
const sleepBlock = { groupId: "social", bedtimeMin: 22 * 60, extraMin: 0 };
const daytime = { now: "12:00", state: { blockGroups } };
const nighttime = { now: "05:00", state: { blockGroups } };

async function turnOnSleepBlock() {
  await pressButton(/^Sleep block/);
  await pressSwitch("Sleep block");
}

test.each([
  ["Needs “Require dock”", buildAlarmOptions({ requireDock: false }, daytime)],
  [
    "Choose repeat days to use this",
    buildAlarmOptions({ repeatDays: 0 }, nighttime),
  ],
  ["Create a group in Blocks to use this", buildAlarmOptions()],
])("an unavailable sleep block explains: %s", async (reason, options) => {
  await openStoredAlarm(options);

  expect(getButton(/^Sleep block/)).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test("Save stores the group, the bedtime and the extra minutes", async () => {
  const phone = await openStoredAlarm(buildAlarmOptions({}, daytime));
  await turnOnSleepBlock();
  await pressButton("Group, Social");
  await pressRadio("Games");
  await phone.pickTime(23, 15);
  await pressRadio("30 min");
  await pressButton("Back");

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([
    {
      sleepBlock: { groupId: "games", bedtimeMin: 23 * 60 + 15, extraMin: 30 },
    },
  ]);
});

test("the switch removes a sleep block", async () => {
  const phone = await openStoredAlarm(
    buildAlarmOptions({ sleepBlock }, daytime),
  );
  await pressButton(/^Sleep block/);
  await pressSwitch("Sleep block");
  await pressButton("Back");

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([{ sleepBlock: null }]);
});

test("turning off Require dock turns off the sleep block", async () => {
  const phone = await openStoredAlarm(
    buildAlarmOptions({ sleepBlock }, daytime),
  );

  await pressSwitch("Require dock");
  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([{ sleepBlock: null }]);
});

test("a bedtime out of range shows its error", async () => {
  const phone = await openStoredAlarm(buildAlarmOptions({}, daytime));
  await turnOnSleepBlock();

  await phone.pickTime(5, 55);

  expect(screen.getByText(/^Choose a bedtime between/)).toBeOnTheScreen();
});

test("a third sleep block cannot be turned on, and the limit is named", async () => {
  const otherAlarms = ["first", "second"].map((id) =>
    buildAlarm({ id, label: id, sleepBlock }),
  );
  await openStoredAlarm({
    ...daytime,
    state: { blockGroups, alarms: [buildAlarm(), ...otherAlarms] },
  });

  await pressButton(/^Sleep block/);

  expect(getSwitch("Sleep block")).toBeDisabled();
  expect(screen.getByText(/^Up to 2 alarms/)).toBeOnTheScreen();
});

test.each([
  ["Block now", true],
  ["Cancel", false],
])(
  "after bedtime a save asks first, and %s sets shielded to %s",
  async (answer, isShielded) => {
    const phone = await openStoredAlarm(buildAlarmOptions({}, nighttime));
    await turnOnSleepBlock();
    await pressButton("Back");
    await pressButton("Save");

    await pressButton(answer);

    expect(phone.isAppShielded("Chatter")).toBe(isShielded);
  },
);

test("enabling an alarm after its bedtime asks first", async () => {
  await openAlarms(
    buildAlarmOptions({ sleepBlock, enabled: false }, nighttime),
  );

  await pressSwitch(/Morning run/);

  expect(screen.getByText("Block Social now?")).toBeOnTheScreen();
});

test("undoing a skip after bedtime asks first", async () => {
  const phone = await openAlarms(
    buildAlarmOptions({ sleepBlock, savedAt: toEpochMs("11:00") }, daytime),
  );
  await pressButton("Skip next");
  await phone.advanceTo("23:00");

  await pressButton("Undo skip");

  expect(screen.getByText("Block Social now?")).toBeOnTheScreen();
});

test("the editor is read-only during the sleep block", async () => {
  await openStoredAlarm(buildAlarmOptions({ sleepBlock }, nighttime));

  expect(screen.getByText("Sleep block is on")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Save|Delete/ })).toBeNull();
  expect(screen.queryAllByRole("switch", { disabled: false })).toEqual([]);
});

test("the card's switch is refused during the sleep block", async () => {
  await openAlarms(buildAlarmOptions({ sleepBlock }, nighttime));

  await pressSwitch(/Morning run/);

  expect(screen.getByText(/sleep block is on, so it can’t/)).toBeOnTheScreen();
});
