import { createSelection } from "../../../dev/phone/selections";
import {
  deleteGroup,
  saveGroup,
} from "../../../src/core/commands/groupCommands";
import { blockGroup } from "../../../src/core/commands/sessionCommands";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  buildSchedule,
  hallDock,
} from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";

const buildList = (length, buildItem) =>
  Array.from({ length }, (_, index) => buildItem(`item-${index}`));

test.each([
  ["nameRequired", { name: "  " }, []],
  ["selectionEmpty", { selection: null }, []],
  ["selectionEmpty", { selection: createSelection({}) }, []],
  [
    "selectionTooLarge",
    { selection: createSelection({ apps: buildList(51, String) }) },
    [],
  ],
  ["scheduleDaysRequired", {}, [buildSchedule({ days: 0 })]],
  ["windowTooShort", {}, [buildSchedule({ endMin: 9 * 60 + 10 })]],
  ["windowTooShort", {}, [buildSchedule({ endMin: 9 * 60 })]],
  ["scheduleLimitReached", {}, buildList(17, (id) => buildSchedule({ id }))],
])(
  "saving an invalid group is refused with %s",
  async (code, groupOverrides, schedules) => {
    const { app } = await startHeadlessPhone();

    expect(
      await app.runCommand(saveGroup(buildGroup(groupOverrides), schedules)),
    ).toEqual({ code });
  },
);

test("the 21st group is refused", async () => {
  const { app } = await startHeadlessPhone({
    state: { blockGroups: buildList(20, (id) => buildGroup({ id })) },
  });

  expect(await app.runCommand(saveGroup(buildGroup(), []))).toEqual({
    code: "groupLimitReached",
  });
});

test("saving a group needs Screen Time access", async () => {
  const { app } = await startHeadlessPhone({
    permissions: { screenTime: "denied" },
  });

  expect(await app.runCommand(saveGroup(buildGroup(), []))).toEqual({
    code: "screenTimeRequired",
  });
});

test("the first group becomes the default", async () => {
  const { app } = await startHeadlessPhone();

  await app.runCommand(saveGroup(buildGroup({ id: "first" }), []));
  await app.runCommand(saveGroup(buildGroup({ id: "second" }), []));

  expect(app.state.settings.defaultGroupId).toBe("first");
});

test("deleting a group removes every reference to it", async () => {
  const { app } = await startHeadlessPhone({
    now: "18:00",
    state: {
      blockGroups: [buildGroup(), buildGroup({ id: "games" })],
      schedules: [buildSchedule()],
      docks: [{ ...hallDock, groupId: "social" }],
      alarms: [
        buildAlarm({
          sleepBlock: { groupId: "social", bedtimeMin: 22 * 60, extraMin: 0 },
        }),
      ],
    },
  });

  await app.runCommand(deleteGroup("social"));

  expect(app.state).toMatchObject({
    schedules: [],
    docks: [{ groupId: null }],
    alarms: [{ sleepBlock: null }],
    settings: { defaultGroupId: "games" },
  });
});

test("deleting a blocked group that needs no dock lifts its shield and keeps its session", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: {
      blockGroups: [buildGroup({ requireDockToUnlock: false })],
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  await app.runCommand(deleteGroup("social"));

  expect(phone.isAppShielded("Chatter")).toBe(false);
  expect(phone.readStored("sessions")).toMatchObject([{ endedBy: "cancel" }]);
});

test("a group without apps cannot be blocked", async () => {
  const { app } = await startHeadlessPhone({
    state: { blockGroups: [buildGroup({ selection: null })] },
  });

  expect(await app.runCommand(blockGroup("social"))).toEqual({
    code: "selectionEmpty",
  });
});

test("blocking a group needs Screen Time access", async () => {
  const { app } = await startHeadlessPhone({
    state: { blockGroups: [buildGroup()] },
    permissions: { screenTime: "denied" },
  });

  expect(await app.runCommand(blockGroup("social"))).toEqual({
    code: "screenTimeRequired",
  });
});
