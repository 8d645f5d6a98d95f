import { skipNextOccurrence } from "../../../src/core/commands/occurrenceCommands";
import { buildAlarm, buildGroup } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { launchHeadless } from "../../support/launchHeadless";

test("an untrimmed Stop does not end a later alarm when the clock is set back", async () => {
  const phone = createTestPhone({
    state: {
      alarms: [
        buildAlarm({ requireDock: false }),
        buildAlarm({ id: "dock", hour: 9 }),
      ],
    },
    faults: { failingCalls: ["systemAlarmScheduler.trimStopLog"] },
  });
  const app = await launchHeadless(phone);
  await phone.advanceTo("06:01");
  await phone.pressSystemStop();
  await phone.advanceTo("09:05");

  await phone.setClock("08:55");
  await phone.openApp();

  expect(app.state.activeState.ringingOccurrences).toMatchObject([
    { sourceId: "dock" },
  ]);
});

test("an occurrence whose skip was dropped by a clock set back has its sleep block", async () => {
  const sleepBlock = { groupId: "social", bedtimeMin: 22 * 60, extraMin: 0 };
  const phone = createTestPhone({
    now: "12:00",
    state: {
      alarms: [buildAlarm({ sleepBlock, nextFireAt: null })],
      blockGroups: [buildGroup()],
    },
  });
  const app = await launchHeadless(phone);
  await app.runCommand(skipNextOccurrence("alarm-1"));
  await phone.setClock("2027-01-09 12:00");
  await phone.openApp();
  await phone.closeApp();

  await phone.advanceTo("2027-01-11 23:00");

  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("an alarm that is missed after the clock was set back leaves no backup alarm", async () => {
  const phone = createTestPhone({
    state: { alarms: [buildAlarm({ repeatDays: 0 })] },
  });
  await launchHeadless(phone);
  await phone.advanceTo("06:01");
  await phone.setClock("03:00");
  await phone.openApp();
  await phone.closeApp();

  await phone.advanceTo("06:20");

  expect(phone.alertingAlarm).toBeNull();
});
