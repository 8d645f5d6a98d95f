import { countRemainingPasses } from "../../../src/core/passes/passes";
import { buildPassUse, buildState } from "../../support/builders";
import { toEpochMs, toZonedInstant } from "../../support/time";

test.each([
  ["2026-12-31 23:59", 3],
  ["2027-01-01 00:00", 2],
])(
  "a pass used at %s local time leaves %i in January",
  (usedAt, expectedCount) => {
    const state = buildState({
      passUses: [buildPassUse({ usedAt: toEpochMs(usedAt) })],
    });

    expect(countRemainingPasses(state, toZonedInstant("05:00"))).toBe(
      expectedCount,
    );
  },
);
