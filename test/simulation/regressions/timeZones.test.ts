import { dismissEarly } from "../../../src/core/commands/occurrenceCommands";
import { buildAlarm, hallDock } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { launchHeadless } from "../../support/launchHeadless";
import { toEpochMs } from "../../support/time";

const UNKNOWN_TIME_ZONE = "Nowhere/Unknown";

test("a Stop logged in an unknown zone is applied in the current zone", async () => {
  const phone = createTestPhone({
    state: { alarms: [buildAlarm({ requireDock: false })] },
  });
  await launchHeadless(phone);
  await phone.closeApp();
  await phone.advanceTo("06:01");
  await phone.pressSystemStop();
  phone.state.systemAlarms.stopLog[0].timeZone = UNKNOWN_TIME_ZONE;

  await phone.openApp();

  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "stop" }]);
});

test("an alarm that last fired in an unknown zone rings", async () => {
  const lastFiring = {
    firedAt: toEpochMs("2027-01-10 06:00"),
    timeZone: UNKNOWN_TIME_ZONE,
  };
  const phone = createTestPhone({
    state: {
      alarms: [buildAlarm()],
      activeState: { lastFirings: { "alarm-1": lastFiring } },
    },
  });
  await launchHeadless(phone);

  await phone.advanceTo("06:00");

  expect(phone.isAudible("app")).toBe(true);
});

test("a westward zone change records no miss on the date of an early dismissal", async () => {
  const phone = createTestPhone({ state: { alarms: [buildAlarm()] } });
  const app = await launchHeadless(phone);
  await app.runCommand(dismissEarly("alarm-1"), {
    scannedTagUid: hallDock.tagUid,
  });
  await phone.advanceTo("06:10");
  await phone.closeApp();
  await phone.setTimeZone("America/New_York");
  await phone.advanceTo("09:00");

  await phone.openApp();

  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "dock" }]);
});

test("a westward zone change with the app closed does not disable tomorrow's one-time alarm", async () => {
  const alarm = buildAlarm({
    hour: 7,
    repeatDays: 0,
    savedAt: toEpochMs("08:00"),
  });
  const phone = createTestPhone({ now: "08:00", state: { alarms: [alarm] } });
  await launchHeadless(phone);
  await phone.closeApp();
  await phone.advanceTo("19:00");
  await phone.setTimeZone("America/New_York");
  await phone.openApp();
  await phone.closeApp();

  await phone.advanceTo("2027-01-12 07:00");

  expect(phone.isAudible("systemAlarm")).toBe(true);
});
