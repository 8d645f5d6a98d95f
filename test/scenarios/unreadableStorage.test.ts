import {
  resetUnreadableKeysAtom,
  retryStorageAtom,
} from "../../src/atoms/storageAtoms";
import { saveAlarm } from "../../src/core/commands/alarmCommands";
import { spendPass } from "../../src/core/commands/passCommands";
import {
  dismissWithDock,
  stopRinging,
} from "../../src/core/commands/ringingCommands";
import { HISTORY_KEYS, LAUNCH_KEYS } from "../../src/core/storage/storageKeys";
import {
  buildActiveSession,
  buildAlarm,
  buildGroup,
  hallDock,
} from "../support/builders";
import { startClosedPhone } from "../support/startHeadlessPhone";

const ALL_KEYS = [...LAUNCH_KEYS, ...HISTORY_KEYS];

/** Returns a closed phone that holds an alarm and a shield, and cannot read `keys`. */
async function startWithUnreadableKeys(keys, now = "05:00") {
  const result = await startClosedPhone({
    state: {
      alarms: [buildAlarm()],
      blockGroups: [buildGroup()],
      activeState: { sessions: [buildActiveSession()] },
    },
  });
  await result.phone.advanceTo(now);
  result.phone.faults.unreadableKeys = [...keys];
  return result;
}

describe.each([[ALL_KEYS], ...ALL_KEYS.map((key) => [[key]])])(
  "a launch that cannot read %j",
  (keys) => {
    test("cancels no pending alarm", async () => {
      const { phone } = await startWithUnreadableKeys(keys);
      const { registered } = structuredClone(phone.state.systemAlarms);
      const { pending } = structuredClone(phone.state.notifications);

      await phone.openApp();

      expect(phone.state.systemAlarms.registered).toEqual(registered);
      expect(phone.state.notifications.pending).toEqual(pending);
    });

    test("clears no shield", async () => {
      const { phone } = await startWithUnreadableKeys(keys);

      await phone.openApp();

      expect(phone.isAppShielded("Chatter")).toBe(true);
    });

    test("overwrites no unreadable value", async () => {
      const { phone } = await startWithUnreadableKeys(keys, "07:00");
      const readRawValues = () => keys.map((key) => phone.storage.entries[key]);
      const expectedValues = readRawValues();

      await phone.openApp();

      expect(readRawValues()).toEqual(expectedValues);
    });
  },
);

test("unreadable docks lift no dock requirement", async () => {
  const { phone, app } = await startWithUnreadableKeys(["docks"], "06:01");
  await phone.openApp();

  await app.runCommand(stopRinging());

  expect(phone.isAudible("app")).toBe(true);
});

test("unreadable pass uses grant no pass", async () => {
  const { phone, app } = await startWithUnreadableKeys(["passUses"], "06:01");
  await phone.openApp();

  expect(await app.runCommand(spendPass({ kind: "ringing" }, "Hotel"))).toEqual(
    { code: "storageUnreadable" },
  );
});

test("an edit of unreadable alarms is refused", async () => {
  const { phone, app } = await startWithUnreadableKeys(["alarms"]);
  await phone.openApp();

  expect(await app.runCommand(saveAlarm(buildAlarm({ id: "new" })))).toEqual({
    code: "storageUnreadable",
  });
});

test("a scan silences an alarm that fired while activeState is unreadable", async () => {
  const { phone, runWithScan } = await startWithUnreadableKeys(
    ["activeState"],
    "06:01",
  );
  await phone.openApp();

  await runWithScan(dismissWithDock(), hallDock);
  await phone.advanceTo("06:21");

  expect(phone.isAudible()).toBe(false);
});

test("a successful retry saves what ended while activeState was unreadable", async () => {
  const { phone, app, runWithScan } = await startWithUnreadableKeys(
    ["activeState"],
    "06:01",
  );
  await phone.openApp();
  await runWithScan(dismissWithDock(), hallDock);

  phone.faults.unreadableKeys = [];
  await app.store.set(retryStorageAtom);
  await phone.settle();

  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "dock" }]);
  expect(phone.readStored("activeState").sessions).toHaveLength(1);
});

test("unreadable history keeps an ended record in activeState", async () => {
  const { phone, runWithScan } = await startWithUnreadableKeys(
    ["wakeEvents"],
    "06:01",
  );
  await phone.openApp();

  await runWithScan(dismissWithDock(), hallDock);

  expect(phone.readStored("activeState").pendingWakeEvents).toHaveLength(1);
});

describe("starting over with a corrupt value", () => {
  async function resetCorruptKey(key, { canWrite = true } = {}) {
    const { phone, app } = await startWithUnreadableKeys([]);
    phone.storage.entries[key] = "{corrupt";
    await phone.openApp();
    phone.faults.failingCalls = canWrite ? [] : ["keyValueStore.setMany"];
    await app.store.set(resetUnreadableKeysAtom);
    await phone.settle();
    return { phone, app };
  }

  test("copies it to a backup key", async () => {
    const { phone } = await resetCorruptKey("alarms");

    expect(phone.storage.entries[`alarms.backup.${phone.state.epochMs}`]).toBe(
      "{corrupt",
    );
  });

  test("replaces it with an empty list", async () => {
    const { phone } = await resetCorruptKey("alarms");

    expect(phone.readStored("alarms")).toEqual([]);
  });

  test("changes nothing if the backup fails", async () => {
    const { app } = await resetCorruptKey("alarms", { canWrite: false });

    expect(app.state.unreadableKeys).toEqual(["alarms"]);
  });

  test("turns every dock requirement off if it held the docks", async () => {
    const { app } = await resetCorruptKey("docks");

    expect(app.state).toMatchObject({
      alarms: [{ requireDock: false }],
      blockGroups: [{ requireDockToUnlock: false }],
    });
  });

  test("lifts the shields if it held the groups", async () => {
    const { phone } = await resetCorruptKey("blockGroups");

    expect(phone.isAppShielded("Chatter")).toBe(false);
  });
});
