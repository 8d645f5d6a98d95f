import { dismissWithDock } from "../../../src/core/commands/ringingCommands";
import { pauseSession } from "../../../src/core/commands/sessionCommands";
import { startTimer } from "../../../src/core/commands/timerCommands";
import { buildGroup, hallDock } from "../../support/builders";
import { buildTimerOptions } from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";
import { toEpochMs } from "../../support/time";

async function startWithTimer(timerOverrides, phoneOptions = {}) {
  const result = await startHeadlessPhone({
    state: { blockGroups: [buildGroup()] },
    ...phoneOptions,
  });
  const refusal = await result.app.runCommand(
    startTimer(buildTimerOptions(timerOverrides)),
  );
  return { ...result, refusal };
}

test.each([4, 481, 7.5, NaN])(
  "a duration of %d minutes is refused",
  async (durationMin) => {
    const { refusal } = await startWithTimer({ durationMin });

    expect(refusal).toEqual({ code: "timerDurationOutOfRange" });
  },
);

test("a timer without a group needs no dock and no permission", async () => {
  const { refusal } = await startWithTimer(
    { groupId: null },
    { isFreshInstall: true },
  );

  expect(refusal).toBeNull();
});

test("a dock requirement is refused while no dock is paired", async () => {
  const { refusal } = await startWithTimer(
    { groupId: null, requireDockToCancel: true },
    { state: { docks: [] } },
  );

  expect(refusal).toEqual({ code: "dockRequired" });
});

test("ringing at the end needs notifications", async () => {
  const { refusal } = await startWithTimer(
    { ringAtEnd: true },
    { permissions: { notifications: "denied" } },
  );

  expect(refusal).toEqual({ code: "notificationsRequired" });
});

test("only one timer runs at a time", async () => {
  const { app } = await startWithTimer({});

  expect(
    await app.runCommand(startTimer(buildTimerOptions({ groupId: null }))),
  ).toEqual({ code: "timerRunning" });
});

test("a timer cannot be paused", async () => {
  const { app, runWithScan } = await startWithTimer({});

  const command = pauseSession(app.state.activeState.sessions[0].id, 5);

  expect(await runWithScan(command, hallDock)).toEqual({
    code: "pauseUnavailable",
  });
});

test("the end of a timer is notified with the app closed", async () => {
  const { phone } = await startWithTimer({});
  await phone.closeApp();

  await phone.advanceTo("05:25");

  expect(phone.state.notifications.delivered).toMatchObject([
    { title: "Focus timer finished" },
  ]);
});

test("a clock set back does not lengthen a timer", async () => {
  const { phone, app } = await startWithTimer({});

  await phone.setClock("03:00");
  await phone.openApp();

  expect(app.state.activeState.sessions[0].plannedEnd).toBe(toEpochMs("03:25"));
});

test("a timer that rings lifts its shield at its end", async () => {
  const { phone } = await startWithTimer({ ringAtEnd: true });
  await phone.closeApp();

  await phone.advanceTo("05:25");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("a timer that rings returns after the system Stop", async () => {
  const { phone } = await startWithTimer({ ringAtEnd: true });
  await phone.closeApp();
  await phone.advanceTo("05:25");

  await phone.pressSystemStop();
  await phone.advanceBy(15_000);

  expect(phone.isAudible("systemAlarm")).toBe(true);
});

test("a scan ends a ringing timer and records no wake event", async () => {
  const { phone, runWithScan } = await startWithTimer({ ringAtEnd: true });
  await phone.advanceTo("05:26");

  await runWithScan(dismissWithDock(), hallDock);

  expect(phone.isAudible()).toBe(false);
  expect(phone.readStored("wakeEvents")).toEqual([]);
});
