import { dismissWithDock } from "../../../src/core/commands/ringingCommands";
import { stopSession } from "../../../src/core/commands/sessionCommands";
import { startTimer } from "../../../src/core/commands/timerCommands";
import { buildAlarm, hallDock } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { launchHeadless } from "../../support/launchHeadless";

const MONDAY_MASK = 0b0000010;
const SUNDAY_MASK = 0b0000001;

test("the backup of an alarm that rang during a zone change does not ring a week later", async () => {
  const phone = createTestPhone({ state: { alarms: [buildAlarm()] } });
  await launchHeadless(phone);
  await phone.advanceTo("06:01");
  await phone.setTimeZone("America/New_York");
  await phone.openApp();
  await phone.closeApp();

  await phone.advanceTo("2027-01-18 00:20");

  expect(phone.alertingAlarm).toBeNull();
});

test("the backup of an alarm in a DST gap does not ring a week later", async () => {
  const phone = createTestPhone({
    now: "2027-03-27 12:00",
    state: {
      alarms: [
        buildAlarm({
          hour: 2,
          minute: 30,
          repeatDays: SUNDAY_MASK,
          nextFireAt: null,
        }),
      ],
    },
  });
  await launchHeadless(phone);
  await phone.closeApp();

  await phone.advanceTo("2027-04-04 03:50");

  expect(phone.alertingAlarm).toBeNull();
});

test("a late stop intent does not revive a dismissed alarm whose plan is otherwise unchanged", async () => {
  const phone = createTestPhone({
    state: {
      // The second alarm takes the minute of the backup, so that none is planned.
      alarms: [
        buildAlarm({ repeatDays: MONDAY_MASK }),
        buildAlarm({ id: "plain", minute: 20, requireDock: false }),
      ],
    },
  });
  const app = await launchHeadless(phone);
  await phone.advanceTo("06:01");
  await app.runCommand(dismissWithDock(), { scannedTagUid: hallDock.tagUid });
  await phone.closeApp();
  await phone.advanceTo("06:20");

  await phone.pressSystemStop();
  await phone.advanceTo("06:21");

  expect(phone.alertingAlarm).toBeNull();
});

test("a timer that is cancelled while an alarm rings loses its system alarm", async () => {
  const phone = createTestPhone({ state: { alarms: [buildAlarm()] } });
  const app = await launchHeadless(phone);
  await app.runCommand(
    startTimer({
      durationMin: 120,
      groupId: null,
      requireDockToCancel: false,
      ringAtEnd: true,
    }),
  );
  await phone.advanceTo("06:00");

  await app.runCommand(stopSession(app.state.activeState.sessions[0].id));
  await phone.closeApp();
  await phone.advanceTo("07:00");

  expect(phone.alertingAlarm).toBeNull();
});

test("a weekly backup does not ring ahead of an alarm that a later DST gap moves", async () => {
  const alarm = buildAlarm({
    hour: 2,
    minute: 50,
    repeatDays: SUNDAY_MASK,
    nextFireAt: null,
  });
  const phone = createTestPhone({
    now: "2027-03-20 12:00",
    state: { alarms: [alarm] },
  });
  await launchHeadless(phone);
  await phone.closeApp();

  await phone.advanceTo("2027-03-28 03:10");

  expect(phone.alertingAlarm).toBeNull();
});
