import fc from "fast-check";

import { benignScenario, scenario } from "./arbitraries/scenarios";
import { compareOpenAndClosed } from "./compareOpenAndClosed";
import { runScenario } from "./runScenario";
import type { Statistics } from "./Statistics";

export const DEFAULT_SEED = 20270111;

// The arbitraries carry their own weights, which a bias toward small values would skew.
// A failure is not shrunk, so that its repeated runs do not count in the statistics.
const PARAMETERS = {
  unbiased: true,
  endOnFailure: true,
  includeErrorInReport: true,
};

export function assertInvariants(
  seed: number,
  numRuns: number,
  statistics: Statistics,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(scenario, (value) => runScenario(value, statistics)),
    { ...PARAMETERS, seed, numRuns },
  );
}

export function assertOpenEqualsClosed(
  seed: number,
  numRuns: number,
  statistics: Statistics,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(benignScenario, (value) =>
      compareOpenAndClosed(value, statistics),
    ),
    { ...PARAMETERS, seed, numRuns },
  );
}
