import { syncReportAtom } from "../../../src/atoms/deviceAtoms";
import { skipNextOccurrence } from "../../../src/core/commands/occurrenceCommands";
import { startTestAlarm } from "../../../src/core/commands/testAlarmCommands";
import { buildAlarm } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { launchHeadless } from "../../support/launchHeadless";
import { MINUTE_MS } from "../../support/time";

const MONDAY_MASK = 0b0000010;

test("a Stop in the repeated hour of a DST change ends the alerts of a plain alarm", async () => {
  const phone = createTestPhone({
    now: "2027-10-31 01:00",
    state: {
      alarms: [
        buildAlarm({
          hour: 2,
          minute: 50,
          requireDock: false,
          nextFireAt: null,
        }),
      ],
    },
  });
  await launchHeadless(phone);
  await phone.closeApp();
  await phone.advanceTo("2027-10-31 02:50");
  await phone.advanceBy(12 * MINUTE_MS);

  await phone.pressSystemStop();
  await phone.advanceBy(MINUTE_MS);

  expect(phone.isAudible()).toBe(false);
});

test("the next alarm keeps an alert when it is over a week ahead and something rings first", async () => {
  const phone = createTestPhone({
    state: { alarms: [buildAlarm({ repeatDays: MONDAY_MASK })] },
    permissions: { systemAlarms: "denied" },
  });
  const app = await launchHeadless(phone);
  await app.runCommand(skipNextOccurrence("alarm-1"));

  await app.runCommand(startTestAlarm());

  expect(app.store.get(syncReportAtom).notificationIds).toContainEqual(
    expect.stringContaining("2027-01-18T06:00:00"),
  );
});
