import { evaluateGroupPlan } from "../../../src/core/sync/evaluateGroupPlan";
import groupStatusCases from "../../fixtures/native/group-statuses.json";

test.each(groupStatusCases)("$name", ({ plan, timeZone, expected }) => {
  const statuses = expected.map(({ at }) => ({
    at,
    status: evaluateGroupPlan(plan, { epochMs: Date.parse(at), timeZone }),
  }));

  expect(statuses).toEqual(expected);
});
