import type { TimerOptions } from "../../src/models/Session";

/** A 25-minute timer on the default group that needs no dock. */
export function buildTimerOptions(
  overrides: Partial<TimerOptions> = {},
): TimerOptions {
  return {
    durationMin: 25,
    groupId: "social",
    requireDockToCancel: false,
    ringAtEnd: false,
    ...overrides,
  };
}
