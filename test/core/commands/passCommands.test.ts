import { spendPass } from "../../../src/core/commands/passCommands";
import {
  buildAlarm,
  buildGroup,
  buildPassUse,
  buildSchedule,
} from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";

const RINGING = { kind: "ringing" };

function startRinging(stateOverrides = {}) {
  return startHeadlessPhone({
    now: "06:01",
    state: { alarms: [buildAlarm()], ...stateOverrides },
  });
}

test("one pass ends every ringing alarm", async () => {
  const { phone, app } = await startRinging({
    alarms: [buildAlarm(), buildAlarm({ id: "second" })],
  });

  await app.runCommand(spendPass(RINGING, "Hotel"));

  expect(phone.readStored("wakeEvents")).toMatchObject([
    { method: "pass" },
    { method: "pass" },
  ]);
  expect(phone.readStored("passUses")).toHaveLength(1);
});

test.each([
  ["reasonTooShort", "  ab  "],
  ["reasonTooLong", "a".repeat(201)],
])("an invalid reason is refused with %s", async (code, reason) => {
  const { app } = await startRinging();

  expect(await app.runCommand(spendPass(RINGING, reason))).toEqual({ code });
});

test("no pass is granted at the allowance", async () => {
  const { app } = await startRinging({
    settings: { passAllowance: 1 },
    passUses: [buildPassUse()],
  });

  expect(await app.runCommand(spendPass(RINGING, "Hotel"))).toEqual({
    code: "noPassesLeft",
  });
});

test.each([RINGING, { kind: "session", sessionId: "ended" }])(
  "no pass is spent on the ended target %j",
  async (target) => {
    const { app } = await startHeadlessPhone();

    expect(await app.runCommand(spendPass(target, "Hotel"))).toEqual({
      code: "passTargetEnded",
    });
  },
);

test("a pass ends a scheduled block for the rest of its window", async () => {
  const { phone, app } = await startHeadlessPhone({
    now: "10:00",
    state: { blockGroups: [buildGroup()], schedules: [buildSchedule()] },
  });
  const sessionId = app.state.activeState.sessions[0].id;

  await app.runCommand(
    spendPass({ kind: "session", sessionId }, "Urgent message"),
  );
  await phone.advanceTo("10:05");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});
