import { retryStorageAtom } from "../../../src/atoms/storageAtoms";
import { startTimer } from "../../../src/core/commands/timerCommands";
import { buildAlarm, buildGroup, buildSchedule } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { launchHeadless } from "../../support/launchHeadless";
import { toEpochMs } from "../../support/time";

test("a window starts after a timer that expired while the schedules were unreadable", async () => {
  const phone = createTestPhone({
    now: "08:30",
    state: { blockGroups: [buildGroup()], schedules: [buildSchedule()] },
  });
  const app = await launchHeadless(phone);
  await app.runCommand(
    startTimer({
      durationMin: 60,
      groupId: "social",
      requireDockToCancel: false,
      ringAtEnd: false,
    }),
  );
  await phone.closeApp();
  await phone.advanceTo("10:00");
  phone.faults.unreadableKeys = ["schedules"];
  await phone.openApp();

  phone.faults.unreadableKeys = [];
  await app.store.set(retryStorageAtom);

  expect(app.state.activeState.sessions).toMatchObject([
    { kind: "scheduled", startedAt: toEpochMs("09:30") },
  ]);
});

test("a Stop that is read again after a failed read does not revive a missed alarm", async () => {
  const phone = createTestPhone({
    state: {
      alarms: [
        buildAlarm(),
        buildAlarm({ id: "later", hour: 7, requireDock: false }),
      ],
    },
  });
  const app = await launchHeadless(phone);
  await phone.advanceTo("06:01");
  await phone.closeApp();
  await phone.advanceTo("07:00");
  await phone.pressSystemStop();
  phone.faults.unreadableKeys = ["activeState"];
  await phone.openApp();

  phone.faults.unreadableKeys = [];
  await app.store.set(retryStorageAtom);

  expect(app.state.activeState.ringingOccurrences).toEqual([]);
});
