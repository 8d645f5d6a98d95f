import { compileAlarmPlan } from "../../../src/core/sync/compileAlarmPlan";
import { WEEKDAYS_MASK } from "../../../src/core/time/weekdays";
import { buildAlarm, buildState } from "../../support/builders";
import { toEpochMs, toZonedInstant } from "../../support/time";

function listSystemAlarms(alarms, role, now = "05:00") {
  const plan = compileAlarmPlan(buildState({ alarms }), toZonedInstant(now));
  return plan.alarms.filter((alarm) => alarm.role === role);
}

test("a repeating alarm is one weekly system alarm", () => {
  expect(
    listSystemAlarms([buildAlarm({ repeatDays: WEEKDAYS_MASK })], "occurrence"),
  ).toMatchObject([
    {
      schedule: {
        kind: "weekly",
        hour: 6,
        minute: 0,
        weekdays: [1, 2, 3, 4, 5],
      },
    },
  ]);
});

test("a dock alarm takes the weekdays that it shares with a plain alarm", () => {
  const alarms = [
    buildAlarm({ id: "plain", requireDock: false }),
    buildAlarm({ repeatDays: WEEKDAYS_MASK }),
  ];

  expect(listSystemAlarms(alarms, "occurrence")).toMatchObject([
    { requireDock: false, schedule: { weekdays: [0, 6] } },
    { requireDock: true, schedule: { weekdays: [1, 2, 3, 4, 5] } },
  ]);
});

test("a skip replaces its weekday with the next four occurrences", () => {
  const alarm = buildAlarm({
    skippedOccurrenceAt: toEpochMs("06:00"),
    nextFireAt: toEpochMs("2027-01-12 06:00"),
  });

  expect(
    listSystemAlarms([alarm], "occurrence").map(({ schedule }) => schedule),
  ).toEqual([
    { kind: "weekly", hour: 6, minute: 0, weekdays: [0, 2, 3, 4, 5, 6] },
    ...["01-18", "01-25", "02-01", "02-08"].map((date) => ({
      kind: "fixed",
      atMs: toEpochMs(`2027-${date} 06:00`),
    })),
  ]);
});

test("the backup of tomorrow's alarm is set right after today's dismissal", () => {
  const alarm = buildAlarm({ nextFireAt: toEpochMs("2027-01-12 06:00") });

  expect(listSystemAlarms([alarm], "backup", "06:02")).toMatchObject([
    { schedule: { kind: "weekly", hour: 6, minute: 20, weekdays: [2] } },
  ]);
});

test("no backup is set that would ring on an earlier day", () => {
  const alarm = buildAlarm({ repeatDays: 0, savedAt: toEpochMs("06:10") });

  expect(listSystemAlarms([alarm], "backup", "06:10")).toEqual([]);
});

test("no backup is set at the minute of another system alarm", () => {
  expect(
    listSystemAlarms(
      [buildAlarm(), buildAlarm({ id: "later", minute: 20 })],
      "backup",
    ),
  ).toEqual([]);
});

test("a plain alarm has no backup", () => {
  expect(
    listSystemAlarms([buildAlarm({ requireDock: false })], "backup"),
  ).toEqual([]);
});
