import { listDayRanges } from "../../../src/core/blocks/dayRanges";
import { WEEKEND_MASK } from "../../../src/core/time/weekdays";
import { buildAlarm, buildSchedule, buildState } from "../../support/builders";
import { toZonedInstant } from "../../support/time";

const monday = toZonedInstant("12:00");
const overnightHours = { startMin: 18 * 60, endMin: 6 * 60 };

test("a daily overnight schedule covers both ends of the day", () => {
  const state = buildState({ schedules: [buildSchedule(overnightHours)] });

  expect(listDayRanges(state, "social", monday)).toEqual([
    { start: 0, end: 0.25 },
    { start: 0.75, end: 1 },
  ]);
});

test("a window that started yesterday covers only the morning", () => {
  const schedule = buildSchedule({ ...overnightHours, days: WEEKEND_MASK });
  const state = buildState({ schedules: [schedule] });

  expect(listDayRanges(state, "social", monday)).toEqual([
    { start: 0, end: 0.25 },
  ]);
});

test("a sleep block lasts from bedtime to the extra minutes after its alarm", () => {
  const sleepBlock = { groupId: "social", bedtimeMin: 21 * 60, extraMin: 60 };
  const state = buildState({ alarms: [buildAlarm({ hour: 5, sleepBlock })] });

  expect(listDayRanges(state, "social", monday)).toEqual([
    { start: 0, end: 0.25 },
    { start: 0.875, end: 1 },
  ]);
});
