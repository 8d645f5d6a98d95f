import {
  pairDock,
  unpairDock,
  updateDock,
} from "../../../src/core/commands/dockCommands";
import {
  buildActiveSession,
  buildAlarm,
  buildDock,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

const docks = [hallDock, deskDock];

test("pairing refuses a tag with a random UID", async () => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(pairDock("08A1B2C3", "Card"))).toEqual({
    code: "tagUidRandom",
  });
});

test("pairing accepts a 7-byte UID that starts with 08", async () => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(pairDock("08A1B2C3D4E5F6", "Card"))).toBeNull();
});

test("pairing refuses a paired tag and names its dock", async () => {
  const { app } = await startHeadlessPhone();

  expect(
    await app.runCommand(pairDock(hallDock.tagUid.toLowerCase(), "Again")),
  ).toEqual({
    code: "tagAlreadyPaired",
    dockName: "Hall",
  });
});

test("the 21st dock is refused", async () => {
  const storedDocks = Array.from({ length: 20 }, (_, index) =>
    buildDock({ id: `dock-${index}`, tagUid: `04${index}` }),
  );
  const { app } = await startHeadlessPhone({ state: { docks: storedDocks } });

  expect(await app.runCommand(pairDock(deskDock.tagUid, "Desk"))).toEqual({
    code: "dockLimitReached",
  });
});

test("the new tag cannot authorize its own pairing during a block", async () => {
  const { runWithScan } = await startHeadlessPhone({
    state: {
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });

  expect(
    await runWithScan(pairDock(deskDock.tagUid, "Desk"), deskDock),
  ).toEqual({ code: "dockNotAccepted" });
});

test("a dock cannot be renamed to nothing", async () => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(updateDock("hall", { name: " " }))).toEqual({
    code: "nameRequired",
  });
});

test("unpairing needs a scan of that same dock", async () => {
  const { runWithScan } = await startHeadlessPhone({ state: { docks } });

  expect(await runWithScan(unpairDock("hall"), deskDock)).toEqual({
    code: "dockNotAccepted",
  });
});

test("unpairing reports a disabled dependent alarm before it asks for the scan", async () => {
  const alarms = [
    buildAlarm({ enabled: false, acceptedDockIds: ["hall"] }),
    buildAlarm({ id: "any" }),
  ];
  const { app } = await startHeadlessPhone({ state: { docks, alarms } });

  expect(await app.runCommand(unpairDock("hall"))).toEqual({
    code: "dockInUse",
    dependents: [{ kind: "alarm", id: "alarm-1" }],
  });
});

test("unpairing the last dock reports every alarm, group and timer that requires one", async () => {
  const timer = buildActiveSession({
    kind: "timer",
    groupId: null,
    plannedEnd: toEpochMs("05:30"),
    ringAtEnd: true,
  });
  const { app } = await startHeadlessPhone({
    state: {
      alarms: [buildAlarm()],
      blockGroups: [buildGroup()],
      activeState: { sessions: [timer] },
    },
  });

  expect(await app.runCommand(unpairDock("hall"))).toMatchObject({
    dependents: [{ kind: "alarm" }, { kind: "group" }, { kind: "timer" }],
  });
});

test("unpairing leaves an alarm its other chosen docks", async () => {
  const alarms = [buildAlarm({ acceptedDockIds: ["hall", "desk"] })];
  const { app, runWithScan } = await startHeadlessPhone({
    state: { docks, alarms },
  });

  await runWithScan(unpairDock("hall"), hallDock);

  expect(app.state.alarms[0].acceptedDockIds).toEqual(["desk"]);
});

test.each([
  ["renaming", updateDock("desk", { name: "Study" })],
  ["unpairing", unpairDock("desk")],
])("%s a dock that is not paired is refused", async (_action, command) => {
  const { app } = await startHeadlessPhone();

  expect(await app.runCommand(command)).toEqual({ code: "recordNotFound" });
});
