import { computeStats } from "../../../src/core/stats/computeStats";
import { countWakeStreak } from "../../../src/core/stats/wakeStats";
import type { WakeEvent } from "../../../src/models/WakeEvent";
import {
  buildOccurrence,
  buildState,
  buildWakeEvent,
} from "../../support/builders";
import {
  DAY_MS,
  MINUTE_MS,
  toEpochMs,
  toZonedInstant,
} from "../../support/time";

const now = toZonedInstant("12:00");

function buildPastEvent(daysAgo: number, method: WakeEvent["method"] = "dock") {
  return buildWakeEvent({
    firedAt: toEpochMs("06:00") - daysAgo * DAY_MS,
    method,
  });
}

function computeWeek(wakeEvents: WakeEvent[]) {
  return computeStats(buildState({ wakeEvents }), 7, now);
}

describe("wake rate", () => {
  test.each([
    ["dock", 1],
    ["stop", 1],
    ["pass", 0],
    ["missed", 0],
  ] as const)("of one event with method %s is %d", (method, expectedRate) => {
    expect(computeWeek([buildPastEvent(0, method)]).wakeRate).toBe(
      expectedRate,
    );
  });

  test("is null without events", () => {
    expect(computeWeek([]).wakeRate).toBeNull();
  });

  test("counts an event that is not appended to the history yet", () => {
    const state = buildState({
      wakeEvents: [buildPastEvent(1, "missed")],
      activeState: { pendingWakeEvents: [buildPastEvent(0)] },
    });
    expect(computeStats(state, 7, now).wakeRate).toBe(0.5);
  });

  test("leaves out an alarm that is still ringing", () => {
    const state = buildState({
      activeState: { ringingOccurrences: [buildOccurrence()] },
    });
    expect(computeStats(state, 7, now).events).toEqual([]);
  });
});

describe("period", () => {
  test.each([
    [7, "2027-01-05 00:00"],
    [30, "2026-12-13 00:00"],
  ])("of %d days starts at the local midnight %s", (dayCount, start) => {
    const firstEvent = buildWakeEvent({ firedAt: toEpochMs(start) });
    const wakeEvents = [
      buildWakeEvent({ firedAt: toEpochMs(start) - 1 }),
      firstEvent,
    ];
    expect(
      computeStats(buildState({ wakeEvents }), dayCount, now).events,
    ).toEqual([firstEvent]);
  });

  test("leaves out later days, which exist after the clock is set back", () => {
    expect(computeWeek([buildPastEvent(-1)]).events).toEqual([]);
  });

  test("lists events by firing time, whatever their stored order", () => {
    const { events } = computeWeek([
      buildPastEvent(0),
      buildPastEvent(20),
      buildPastEvent(2),
    ]);
    expect(events).toEqual([buildPastEvent(2), buildPastEvent(0)]);
  });
});

describe("average time to dismissal", () => {
  const firedAt = toEpochMs("07:00");

  test("is the mean of dismissedAt minus firedAt, passes included", () => {
    const passEvent = buildWakeEvent({
      firedAt,
      dismissedAt: firedAt + 3 * MINUTE_MS,
      method: "pass",
    });
    expect(computeWeek([buildPastEvent(1), passEvent]).averageDismissalMs).toBe(
      2 * MINUTE_MS,
    );
  });

  test("leaves out missed alarms", () => {
    expect(
      computeWeek([buildPastEvent(1), buildPastEvent(0, "missed")])
        .averageDismissalMs,
    ).toBe(MINUTE_MS);
  });

  test("leaves out early dismissals", () => {
    const event = buildWakeEvent({
      firedAt,
      dismissedAt: firedAt,
      earlyDismissal: true,
    });
    expect(computeWeek([event]).averageDismissalMs).toBeNull();
  });

  test("is never negative", () => {
    const event = buildWakeEvent({ firedAt, dismissedAt: firedAt - MINUTE_MS });
    expect(computeWeek([event]).averageDismissalMs).toBe(0);
  });
});

describe("wake streak", () => {
  test("counts every event if none failed", () => {
    expect(
      countWakeStreak([buildPastEvent(90), buildPastEvent(0, "stop")]),
    ).toBe(2);
  });

  test.each(["missed", "pass"] as const)(
    "restarts after method %s",
    (method) => {
      expect(
        countWakeStreak([
          buildPastEvent(3),
          buildPastEvent(2, method),
          buildPastEvent(1),
        ]),
      ).toBe(1);
    },
  );

  test("follows firing times, not the stored order", () => {
    const events = [
      buildPastEvent(0),
      buildPastEvent(1, "missed"),
      buildPastEvent(3, "missed"),
      buildPastEvent(2),
    ];
    expect(countWakeStreak(events)).toBe(1);
  });
});
