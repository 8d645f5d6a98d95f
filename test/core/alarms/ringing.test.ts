import { reportInteraction } from "../../../src/core/commands/lifecycleCommands";
import {
  dismissWithDock,
  stopRinging,
} from "../../../src/core/commands/ringingCommands";
import { buildAlarm, deskDock, hallDock } from "../../support/builders";
import {
  startClosedPhone,
  startHeadlessPhone,
} from "../../support/startHeadlessPhone";
import { DAY_MS, toEpochMs } from "../../support/time";

const docks = [hallDock, deskDock];
const hallAlarm = buildAlarm({ acceptedDockIds: ["hall"] });
const plainAlarm = buildAlarm({ id: "plain", requireDock: false });

function startRinging(alarms) {
  return startHeadlessPhone({ now: "06:01", state: { docks, alarms } });
}

test("an alarm is missed 30 minutes after the last interaction", async () => {
  const { phone, app } = await startRinging([hallAlarm]);
  await phone.advanceTo("06:20");
  await app.runCommand(reportInteraction());

  await phone.advanceTo("06:49:59");
  expect(phone.isAudible("app")).toBe(true);
  await phone.advanceTo("06:50");
  expect(phone.isAudible()).toBe(false);
  expect(phone.readStored("wakeEvents")).toMatchObject([{ method: "missed" }]);
});

test("firing disables a one-time alarm without ending its occurrence", async () => {
  const { phone, app } = await startRinging([buildAlarm({ repeatDays: 0 })]);

  expect(app.state.alarms).toMatchObject([
    { enabled: false, nextFireAt: null },
  ]);
  expect(phone.isAudible("app")).toBe(true);
});

test("Stop does not end an alarm that requires a dock", async () => {
  const { phone, app } = await startRinging([hallAlarm]);

  await app.runCommand(stopRinging());

  expect(phone.isAudible("app")).toBe(true);
});

test("a wrong dock ends neither a dock alarm nor a plain one beside it", async () => {
  const { app, runWithScan } = await startRinging([hallAlarm, plainAlarm]);

  expect(await runWithScan(dismissWithDock(), deskDock)).toEqual({
    code: "dockNotAccepted",
  });
  expect(app.state.activeState.ringingOccurrences).toHaveLength(2);
});

test("a scan leaves ringing the alarm that does not accept that dock", async () => {
  const deskAlarm = buildAlarm({ id: "desk-alarm", acceptedDockIds: ["desk"] });
  const { app, runWithScan } = await startRinging([hallAlarm, deskAlarm]);

  await runWithScan(dismissWithDock(), hallDock);

  expect(app.state.activeState.ringingOccurrences).toMatchObject([
    { sourceId: "desk-alarm" },
  ]);
});

test("a tag UID matches in any letter case", async () => {
  const { runWithScan } = await startRinging([hallAlarm]);

  expect(
    await runWithScan(dismissWithDock(), {
      tagUid: hallDock.tagUid.toLowerCase(),
    }),
  ).toBeNull();
});

test("no channel sounds after the dock ended an alarm", async () => {
  const { phone, runWithScan } = await startRinging([hallAlarm]);
  await runWithScan(dismissWithDock(), hallDock);
  await phone.closeApp();

  while (phone.state.epochMs < toEpochMs("06:40")) {
    expect(phone.isAudible()).toBe(false);
    await phone.advanceBy(5_000);
  }
});

test("the system Stop ends a plain alarm at the logged instant", async () => {
  const { phone } = await startClosedPhone({ state: { alarms: [plainAlarm] } });
  await phone.advanceTo("06:00:20");
  await phone.pressSystemStop();

  await phone.advanceTo("12:00");
  await phone.openApp();

  expect(phone.readStored("wakeEvents")).toMatchObject([
    { method: "stop", dismissedAt: toEpochMs("06:00:20") },
  ]);
});

test("the system Stop silences the in-app audio of a plain alarm", async () => {
  const { phone } = await startHeadlessPhone({
    state: { alarms: [plainAlarm] },
  });
  await phone.advanceTo("06:00:20");

  await phone.pressSystemStop();

  expect(phone.isAudible()).toBe(false);
});

test("the stop log is kept until its effect has been saved", async () => {
  const { phone } = await startClosedPhone({ state: { alarms: [plainAlarm] } });
  await phone.advanceTo("06:00:20");
  await phone.pressSystemStop();
  phone.faults.failingCalls = ["keyValueStore.setMany"];

  await phone.openApp();

  expect(phone.state.systemAlarms.stopLog).toHaveLength(1);
});

test("catch-up covers at most 31 days", async () => {
  const { phone } = await startClosedPhone({ state: { alarms: [hallAlarm] } });

  await phone.advanceBy(60 * DAY_MS);
  await phone.openApp();

  expect(phone.readStored("wakeEvents")).toHaveLength(31);
});

test("a clock set back while ringing yields no negative time to dismissal", async () => {
  const { phone, runWithScan } = await startRinging([hallAlarm]);

  await phone.setClock("03:00");
  await runWithScan(dismissWithDock(), hallDock);

  expect(phone.readStored("wakeEvents")).toMatchObject([
    { firedAt: toEpochMs("06:00"), dismissedAt: toEpochMs("06:00") },
  ]);
});

test("setting the clock forward and back again suppresses no alarm", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: { alarms: [hallAlarm] },
  });
  await phone.setClock("2027-01-13 12:00");
  await phone.openApp();
  await phone.closeApp();
  await phone.setClock("05:00");

  await phone.advanceTo("06:01");
  await phone.openApp();

  expect(app.state.activeState.ringingOccurrences).toHaveLength(1);
});

test("the open app notices a time zone change by itself", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: { alarms: [hallAlarm] },
  });

  await phone.setTimeZone("Europe/London");
  await phone.advanceBy(15_000);

  expect(app.state.alarms[0].nextFireAt).toBe(
    toEpochMs("06:00", "Europe/London"),
  );
});
