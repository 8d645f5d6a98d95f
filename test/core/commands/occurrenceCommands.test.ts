import {
  dismissEarly,
  skipNextOccurrence,
  undoSkip,
} from "../../../src/core/commands/occurrenceCommands";
import { stopRinging } from "../../../src/core/commands/ringingCommands";
import {
  cancelTestAlarm,
  startTestAlarm,
} from "../../../src/core/commands/testAlarmCommands";
import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

function startWithAlarm(alarmOverrides = {}, now = "05:00") {
  return startHeadlessPhone({
    now,
    state: {
      docks: [hallDock, deskDock],
      alarms: [buildAlarm(alarmOverrides)],
    },
  });
}

describe("Skip next", () => {
  test.each([
    ["2027-01-11 06:00", false],
    ["2027-01-11 06:20", false],
    ["2027-01-12 06:00", true],
    ["2027-01-18 06:00", true],
  ])(
    "with the app closed, at %s the audible state is %s",
    async (time, isAudible) => {
      const { phone, app } = await startWithAlarm();
      await app.runCommand(skipNextOccurrence("alarm-1"));
      await phone.closeApp();

      await phone.advanceTo(time);

      expect(phone.isAudible()).toBe(isAudible);
    },
  );

  test("records no miss", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(skipNextOccurrence("alarm-1"));

    await phone.advanceTo("07:00");

    expect(phone.readStored("wakeEvents")).toEqual([]);
  });

  test("restores the weekly system alarm after the skipped time", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(skipNextOccurrence("alarm-1"));

    await phone.advanceTo("06:00:01");

    expect(
      phone.state.systemAlarms.plan.alarms[0].schedule.weekdays,
    ).toHaveLength(7);
  });

  test("rings after an undo", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(skipNextOccurrence("alarm-1"));

    await app.runCommand(undoSkip("alarm-1"));
    await phone.advanceTo("06:00");

    expect(phone.isAudible("systemAlarm")).toBe(true);
  });

  test("is refused for a one-time alarm", async () => {
    const { app } = await startWithAlarm({ repeatDays: 0 });

    expect(await app.runCommand(skipNextOccurrence("alarm-1"))).toEqual({
      code: "noUpcomingOccurrence",
    });
  });
});

describe("Already up", () => {
  test("records a wake event that was dismissed when it fired", async () => {
    const { phone, runWithScan } = await startWithAlarm();

    await runWithScan(dismissEarly("alarm-1"), hallDock);

    expect(phone.readStored("wakeEvents")).toMatchObject([
      {
        method: "dock",
        firedAt: toEpochMs("05:00"),
        dismissedAt: toEpochMs("05:00"),
        earlyDismissal: true,
      },
    ]);
  });

  test.each([0, 127])(
    "keeps an alarm with repeatDays %i from ringing",
    async (repeatDays) => {
      const { phone, runWithScan } = await startWithAlarm({ repeatDays });

      await runWithScan(dismissEarly("alarm-1"), hallDock);
      await phone.advanceTo("06:00");

      expect(phone.isAudible()).toBe(false);
    },
  );

  test("is refused more than 2 hours before the alarm", async () => {
    const { runWithScan } = await startWithAlarm({}, "03:59");

    expect(await runWithScan(dismissEarly("alarm-1"), hallDock)).toEqual({
      code: "noUpcomingOccurrence",
    });
  });

  test("needs a dock that the alarm accepts", async () => {
    const { runWithScan } = await startWithAlarm({ acceptedDockIds: ["hall"] });

    expect(await runWithScan(dismissEarly("alarm-1"), deskDock)).toEqual({
      code: "dockNotAccepted",
    });
  });

  test("has no undo", async () => {
    const { app, runWithScan } = await startWithAlarm();
    await runWithScan(dismissEarly("alarm-1"), hallDock);

    await app.runCommand(undoSkip("alarm-1"));

    expect(app.state.alarms[0].nextFireAt).toBe(toEpochMs("2027-01-12 06:00"));
  });
});

describe("Test alarm", () => {
  test("rings through iOS one minute later with the app closed", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(startTestAlarm());
    await phone.closeApp();

    await phone.advanceTo("05:01");

    expect(phone.isAudible("systemAlarm")).toBe(true);
  });

  test("records nothing", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(startTestAlarm());
    await phone.advanceTo("05:01");

    await app.runCommand(stopRinging());

    expect(phone.isAudible()).toBe(false);
    expect(phone.readStored("wakeEvents")).toEqual([]);
  });

  test("does not ring after it is cancelled", async () => {
    const { phone, app } = await startWithAlarm();
    await app.runCommand(startTestAlarm());

    await app.runCommand(cancelTestAlarm());
    await phone.advanceTo("05:01");

    expect(phone.isAudible()).toBe(false);
  });

  test("is refused just before a real alarm", async () => {
    const { app } = await startWithAlarm({}, "05:58");

    expect(await app.runCommand(startTestAlarm())).toEqual({
      code: "alarmImminent",
    });
  });
});
