import { createSelection } from "../../dev/phone/selections";
import { pairDock } from "../../src/core/commands/dockCommands";
import { deleteGroup, saveGroup } from "../../src/core/commands/groupCommands";
import {
  blockGroup,
  stopSession,
} from "../../src/core/commands/sessionCommands";
import { setPassAllowance } from "../../src/core/commands/settingsCommands";
import { countRemainingPasses } from "../../src/core/passes/passes";
import { buildGroup, buildSchedule, deskDock } from "../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../support/startHeadlessPhone";
import { toZonedInstant } from "../support/time";

const SUNDAY_MASK = 0b0000001;
const blockGroups = [buildGroup()];

test.each([
  ["2027-01-10 08:00", false],
  ["2027-01-11 08:59", true],
  ["2027-01-11 09:00", false],
])(
  "a Sunday schedule from 21:00 to 09:00 at %s has the shield state %s",
  async (time, isShielded) => {
    const schedule = buildSchedule({
      days: SUNDAY_MASK,
      startMin: 21 * 60,
      endMin: 9 * 60,
    });
    const { phone } = await startClosedPhone({
      now: "2027-01-09 12:00",
      state: { blockGroups, schedules: [schedule] },
    });

    await phone.advanceTo(time);

    expect(phone.isAppShielded("Chatter")).toBe(isShielded);
  },
);

test("the end of one group's window leaves another group's shield and restrictions", async () => {
  const lunchGroup = buildGroup({
    id: "lunch",
    selection: createSelection({ apps: ["Chatter"] }),
  });
  const lunchSchedule = buildSchedule({
    id: "lunch",
    groupId: "lunch",
    startMin: 12 * 60,
    endMin: 13 * 60,
  });
  const { phone } = await startClosedPhone({
    state: {
      blockGroups: [buildGroup(), lunchGroup],
      schedules: [buildSchedule(), lunchSchedule],
    },
  });

  await phone.advanceTo("13:01");

  expect(phone.isAppShielded("Chatter")).toBe(true);
  expect(phone.canRemoveApps()).toBe(false);
});

test.each([
  [
    "editing the group",
    saveGroup(buildGroup({ requireDockToUnlock: false }), [buildSchedule()]),
    "groupLocked",
  ],
  ["deleting its schedule", saveGroup(buildGroup(), []), "groupLocked"],
  ["deleting the group", deleteGroup("social"), "groupLocked"],
  ["raising the pass allowance", setPassAllowance(5), "allowanceLocked"],
  ["pairing a new tag", pairDock(deskDock.tagUid, "Desk"), "scanRequired"],
])(
  "a block that requires the dock refuses %s",
  async (_action, command, code) => {
    const { app } = await startHeadlessPhone({
      now: "10:00",
      state: { blockGroups, schedules: [buildSchedule()] },
    });

    expect(await app.runCommand(command)).toMatchObject({ code });
  },
);

describe("when Screen Time is revoked during a block with the app closed", () => {
  async function revokeDuringBlock() {
    const result = await startHeadlessPhone({ state: { blockGroups } });
    const { phone, app } = result;
    await app.runCommand(blockGroup("social"));
    await phone.closeApp();
    await phone.revokeScreenTime();
    await phone.advanceTo("08:00");
    await phone.openApp();
    await phone.advanceTo("08:00:05");
    return result;
  }

  test("the session ends with a logged system pass", async () => {
    const { phone } = await revokeDuringBlock();

    expect(phone.readStored("sessions")).toMatchObject([{ endedBy: "pass" }]);
    expect(phone.readStored("passUses")).toMatchObject([{ reason: "system" }]);
  });

  test("the warning is raised", async () => {
    const { app } = await revokeDuringBlock();

    expect(app.state.activeState.hasRevocationWarning).toBe(true);
  });

  test("no pass is spent", async () => {
    const { app } = await revokeDuringBlock();

    expect(countRemainingPasses(app.state, toZonedInstant("08:01"))).toBe(3);
  });

  test("the group needs its apps chosen again", async () => {
    const { app } = await revokeDuringBlock();

    expect(app.state.blockGroups).toMatchObject([{ selection: null }]);
  });
});

test("the undetermined Screen Time status after a launch ends no session", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: { blockGroups },
    faults: { screenTimeStatusDelayMs: 10_000 },
  });
  await app.runCommand(blockGroup("social"));

  await phone.closeApp();
  await phone.openApp();
  await phone.advanceTo("05:01");

  expect(app.state.activeState.sessions).toHaveLength(1);
});

test("with no dock paired, a scheduled block can be stopped without a scan", async () => {
  const { phone, app } = await startHeadlessPhone({
    now: "10:00",
    state: { docks: [] },
  });
  await app.runCommand(saveGroup(buildGroup(), [buildSchedule()]));
  expect(phone.isAppShielded("Chatter")).toBe(true);

  await app.runCommand(stopSession(app.state.activeState.sessions[0].id));

  expect(phone.isAppShielded("Chatter")).toBe(false);
});
