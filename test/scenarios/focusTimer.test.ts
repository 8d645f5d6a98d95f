import { saveGroup } from "../../src/core/commands/groupCommands";
import { stopSession } from "../../src/core/commands/sessionCommands";
import { startTimer } from "../../src/core/commands/timerCommands";
import { buildGroup, buildSchedule } from "../support/builders";
import { buildTimerOptions } from "../support/builders";
import { startHeadlessPhone } from "../support/startHeadlessPhone";
import { toEpochMs } from "../support/time";

async function startTimerAndQuit(durationMin: number, now = "14:00") {
  const { phone, app } = await startHeadlessPhone({
    now,
    state: { blockGroups: [buildGroup()] },
  });
  await app.runCommand(startTimer(buildTimerOptions({ durationMin })));
  await phone.closeApp();
  return phone;
}

test.each([
  [25, "14:00", "14:24", "14:25"],
  [5, "14:00", "14:04", "14:05"],
  [5, "23:58", "2027-01-12 00:02", "2027-01-12 00:03"],
])(
  "a %i-minute timer from %s lifts its shield with the app closed",
  async (durationMin, start, lastMinute, end) => {
    const phone = await startTimerAndQuit(durationMin, start);

    await phone.advanceTo(lastMinute);
    expect(phone.isAppShielded("Chatter")).toBe(true);
    await phone.advanceTo(end);
    expect(phone.isAppShielded("Chatter")).toBe(false);
  },
);

test("a timer that expired with the app closed is recorded at its planned end", async () => {
  const phone = await startTimerAndQuit(25);

  await phone.advanceTo("18:00");
  await phone.openApp();

  expect(phone.readStored("sessions")).toMatchObject([
    { endedAt: toEpochMs("14:25"), endedBy: "expiry" },
  ]);
});

test("the Lock Screen reads finished after a timer expired with the app closed", async () => {
  const phone = await startTimerAndQuit(25);

  await phone.advanceTo("14:26");

  expect(phone.listLockScreenActivities()).toMatchObject([
    { title: "Focus timer finished" },
  ]);
});

describe("when a schedule opens during a cancellable timer on its group", () => {
  async function runTimerIntoWindow() {
    const result = await startHeadlessPhone({
      now: "08:50",
      state: { blockGroups: [buildGroup()], schedules: [buildSchedule()] },
    });
    await result.app.runCommand(
      startTimer(buildTimerOptions({ durationMin: 60 })),
    );
    await result.phone.advanceTo("09:00");
    return result;
  }

  test("the schedule is read-only", async () => {
    const { app } = await runTimerIntoWindow();

    expect(await app.runCommand(saveGroup(buildGroup(), []))).toEqual({
      code: "groupLocked",
    });
  });

  test("cancelling the timer leaves the shield up", async () => {
    const { phone, app } = await runTimerIntoWindow();

    await app.runCommand(stopSession(app.state.activeState.sessions[0].id));

    expect(app.state.activeState.sessions).toMatchObject([
      { kind: "scheduled" },
    ]);
    expect(phone.isAppShielded("Chatter")).toBe(true);
  });

  test("the schedule starts its own session when the timer expires", async () => {
    const { phone, app } = await runTimerIntoWindow();

    await phone.advanceTo("10:00");

    expect(app.state.activeState.sessions).toMatchObject([
      { kind: "scheduled", startedAt: toEpochMs("09:50") },
    ]);
  });
});
