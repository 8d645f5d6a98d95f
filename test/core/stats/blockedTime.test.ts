import { computeStats } from "../../../src/core/stats/computeStats";
import type { EndedSession } from "../../../src/models/Session";
import {
  buildActiveSession,
  buildEndedSession,
  buildState,
  type StateOverrides,
} from "../../support/builders";
import { HOUR_MS, toEpochMs, toZonedInstant } from "../../support/time";

function buildBlock(
  start: string,
  end: string,
  overrides: Partial<EndedSession> = {},
) {
  return buildEndedSession({
    startedAt: toEpochMs(start),
    endedAt: toEpochMs(end),
    ...overrides,
  });
}

function listHours(state: StateOverrides, now = "20:00") {
  const { blockedDays } = computeStats(
    buildState(state),
    7,
    toZonedInstant(now),
  );
  return blockedDays.map(({ blockedMs }) => blockedMs / HOUR_MS);
}

const pauses = [{ startMs: toEpochMs("10:00"), endMs: toEpochMs("10:30") }];

test("overlapping sessions count once", () => {
  const sessions = [
    buildBlock("09:00", "12:00"),
    buildBlock("11:00", "13:00", { groupId: "games" }),
  ];
  expect(listHours({ sessions }).at(-1)).toBe(4);
});

test("a session is split at local midnight", () => {
  expect(
    listHours({ sessions: [buildBlock("2027-01-10 22:00", "07:00")] }),
  ).toEqual([0, 0, 0, 0, 0, 2, 7]);
});

test("a session that started before the period counts from its first day", () => {
  const sessions = [buildBlock("2026-11-01 12:00", "2027-01-05 03:00")];
  expect(listHours({ sessions })).toEqual([3, 0, 0, 0, 0, 0, 0]);
});

test("a pause is subtracted", () => {
  expect(
    listHours({ sessions: [buildBlock("09:00", "12:00", { pauses })] }).at(-1),
  ).toBe(2.5);
});

test("a pause counts as blocked while another group is blocked", () => {
  const sessions = [
    buildBlock("09:00", "12:00", { pauses }),
    buildBlock("09:00", "11:00", { groupId: "games" }),
  ];
  expect(listHours({ sessions }).at(-1)).toBe(3);
});

test("a timer without a group blocks nothing", () => {
  expect(
    listHours({
      sessions: [
        buildBlock("09:00", "12:00", { kind: "timer", groupId: null }),
      ],
    }).at(-1),
  ).toBe(0);
});

test("an active session counts up to now", () => {
  const sessions = [buildActiveSession({ plannedEnd: toEpochMs("17:00") })];
  expect(listHours({ activeState: { sessions } }, "06:00").at(-1)).toBe(2);
});

test("a session that is not appended to the history yet counts", () => {
  expect(
    listHours({
      activeState: { pendingSessions: [buildBlock("09:00", "10:00")] },
    }).at(-1),
  ).toBe(1);
});

test.each([
  ["2027-03-28", 23],
  ["2027-10-31", 25],
])("the DST transition day %s holds %d hours", (date, expectedHours) => {
  const sessions = [buildBlock("2027-01-01 00:00", "2027-12-01 00:00")];
  expect(listHours({ sessions }, `${date} 12:00`).at(-1)).toBe(expectedHours);
});

test("the daily average includes the days without a block", () => {
  const state = buildState({ sessions: [buildBlock("03:00", "17:00")] });
  expect(computeStats(state, 7, toZonedInstant("20:00")).averageBlockedMs).toBe(
    2 * HOUR_MS,
  );
});
