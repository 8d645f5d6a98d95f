import { createSelection } from "../../../dev/phone/selections";
import { saveGroup } from "../../../src/core/commands/groupCommands";
import {
  blockGroup,
  blockWithDock,
  pauseSession,
  resumeSession,
  stopSession,
  unblockAllWithDock,
} from "../../../src/core/commands/sessionCommands";
import {
  buildActiveSession,
  buildGroup,
  buildSchedule,
  deskDock,
  hallDock,
} from "../../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

const gamesGroup = buildGroup({
  id: "games",
  selection: createSelection({ apps: ["Gem Drop"] }),
});
const blockGroups = [buildGroup(), gamesGroup];
const scheduledState = { blockGroups, schedules: [buildSchedule()] };
const blockedState = {
  blockGroups,
  activeState: { sessions: [buildActiveSession()] },
};

test("a dock that names a group blocks it in place of the default", async () => {
  const docks = [hallDock, { ...deskDock, groupId: "games" }];
  const { app, runWithScan } = await startHeadlessPhone({
    state: { blockGroups, docks },
  });

  await runWithScan(blockWithDock(), deskDock);

  expect(app.state.activeState.sessions).toMatchObject([{ groupId: "games" }]);
});

test("a group has one session at a time", async () => {
  const { app } = await startHeadlessPhone({ state: blockedState });

  expect(await app.runCommand(blockGroup("social"))).toEqual({
    code: "groupAlreadyActive",
  });
});

test("one scan ends every block", async () => {
  const { app, runWithScan } = await startHeadlessPhone({
    state: blockedState,
  });
  await app.runCommand(blockGroup("games"));

  await runWithScan(unblockAllWithDock(), hallDock);

  expect(app.state.activeState.sessions).toEqual([]);
});

test("the end of a window does not end a tap session", async () => {
  const { phone } = await startClosedPhone({
    state: { ...blockedState, ...scheduledState },
  });

  await phone.advanceTo("17:01");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("touching windows form one session", async () => {
  const evening = buildSchedule({
    id: "evening",
    startMin: 17 * 60,
    endMin: 0,
  });
  const { phone } = await startClosedPhone({
    state: { blockGroups, schedules: [buildSchedule(), evening] },
  });

  await phone.advanceTo("2027-01-12 01:00");
  await phone.openApp();

  expect(phone.readStored("sessions")).toMatchObject([
    {
      startedAt: toEpochMs("09:00"),
      endedAt: toEpochMs("2027-01-12 00:00"),
      endedBy: "scheduleEnd",
    },
  ]);
});

test("an unlocked window stays released, and the next one blocks", async () => {
  const { phone, runWithScan } = await startHeadlessPhone({
    now: "10:00",
    state: scheduledState,
  });
  await runWithScan(unblockAllWithDock(), hallDock);
  await phone.closeApp();

  await phone.advanceTo("16:59");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await phone.advanceTo("2027-01-12 09:00");
  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a release of an endless window lasts 24 hours", async () => {
  const schedules = [buildSchedule({ startMin: 0, endMin: 0 })];
  const { phone, runWithScan } = await startHeadlessPhone({
    now: "10:00",
    state: { blockGroups, schedules },
  });
  await runWithScan(unblockAllWithDock(), hallDock);
  await phone.closeApp();

  await phone.advanceTo("2027-01-12 09:59");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await phone.advanceTo("2027-01-12 10:00");
  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("saving a changed schedule clears the release", async () => {
  const { phone, app, runWithScan } = await startHeadlessPhone({
    now: "10:00",
    state: scheduledState,
  });
  await runWithScan(unblockAllWithDock(), hallDock);

  await app.runCommand(
    saveGroup(buildGroup(), [buildSchedule({ endMin: 18 * 60 })]),
  );

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("a block that requires the dock also requires automatic date and time", async () => {
  const { phone } = await startHeadlessPhone({ state: blockedState });

  expect(phone.hasRestriction("requireAutomaticTime")).toBe(true);
});

test("a session that has ended cannot be stopped", async () => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(stopSession("session-1"))).toEqual({
    code: "sessionEnded",
  });
});

describe("a pause", () => {
  async function startPaused() {
    const result = await startHeadlessPhone({ state: blockedState });
    await result.runWithScan(pauseSession("session-1", 5), hallDock);
    return result;
  }

  test("lifts the shields and keeps the restrictions", async () => {
    const { phone } = await startPaused();

    expect(phone.isAppShielded("Chatter")).toBe(false);
    expect(phone.canRemoveApps()).toBe(false);
  });

  test("ends by itself with the app closed", async () => {
    const { phone } = await startPaused();
    await phone.closeApp();

    await phone.advanceTo("05:05");

    expect(phone.isAppShielded("Chatter")).toBe(true);
  });

  test("can be ended early without a scan", async () => {
    const { phone, app } = await startPaused();

    await app.runCommand(resumeSession("session-1"));

    expect(phone.isAppShielded("Chatter")).toBe(true);
  });

  test("keeps its group read-only", async () => {
    const { app } = await startPaused();

    expect(await app.runCommand(saveGroup(buildGroup(), []))).toEqual({
      code: "groupLocked",
    });
  });

  test("refuses a second pause", async () => {
    const { app, runWithScan } = await startPaused();
    await app.runCommand(blockGroup("games"));

    const command = pauseSession(app.state.activeState.sessions[1].id, 5);

    expect(await runWithScan(command, hallDock)).toEqual({
      code: "pauseUnavailable",
    });
  });

  test("does not carry over into the next window", async () => {
    const evening = buildSchedule({
      id: "evening",
      startMin: 17 * 60 + 10,
      endMin: 18 * 60,
    });
    const { phone, app, runWithScan } = await startHeadlessPhone({
      now: "16:55",
      state: { blockGroups, schedules: [buildSchedule(), evening] },
    });
    await runWithScan(
      pauseSession(app.state.activeState.sessions[0].id, 30),
      hallDock,
    );
    await phone.closeApp();

    await phone.advanceTo("17:10");

    expect(phone.isAppShielded("Chatter")).toBe(true);
  });
});
