import { computeStats } from "../../../src/core/stats/computeStats";
import {
  buildActiveSession,
  buildEndedSession,
  buildPassUse,
  buildState,
  buildWakeEvent,
  type StateOverrides,
} from "../../support/builders";
import { toEpochMs, toZonedInstant } from "../../support/time";

function computeWeek(state: StateOverrides) {
  return computeStats(buildState(state), 7, toZonedInstant("12:00"));
}

describe("passes used", () => {
  test("counts only the passes of the period", () => {
    const passUses = [
      buildPassUse({ usedAt: toEpochMs("2027-01-04 23:59") }),
      buildPassUse(),
    ];
    expect(computeWeek({ passUses }).passCount).toBe(1);
  });

  test("leaves out revocations", () => {
    expect(
      computeWeek({ passUses: [buildPassUse({ isRevocation: true })] })
        .passCount,
    ).toBe(0);
  });
});

describe("hasHistory", () => {
  test.each([
    [
      "an alarm before the period",
      {
        wakeEvents: [
          buildWakeEvent({ firedAt: toEpochMs("2026-01-01 06:00") }),
        ],
      },
    ],
    ["an ended block", { sessions: [buildEndedSession()] }],
    ["an active block", { activeState: { sessions: [buildActiveSession()] } }],
    ["a pass", { passUses: [buildPassUse()] }],
  ])("is true after %s", (_name, state) => {
    expect(computeWeek(state).hasHistory).toBe(true);
  });

  test("is false after a timer that blocked nothing", () => {
    expect(
      computeWeek({
        sessions: [buildEndedSession({ kind: "timer", groupId: null })],
      }).hasHistory,
    ).toBe(false);
  });
});
