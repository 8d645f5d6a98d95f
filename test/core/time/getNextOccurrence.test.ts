import { execFileSync } from "node:child_process";

import { getNextOccurrence } from "../../../src/core/time/getNextOccurrence";
import cases from "../../fixtures/alarm-occurrences.json";

/** A process has one host time zone, so each zone needs its own. */
function listOccurrencesInHostZone(hostTimeZone: string) {
  const output = execFileSync(
    process.execPath,
    ["--import", "tsx", require.resolve("./printOccurrences.ts")],
    { env: { ...process.env, TZ: hostTimeZone }, encoding: "utf8" },
  );
  return JSON.parse(output);
}

test.each(["UTC", "America/Los_Angeles"])(
  "matches every reference occurrence under the host zone %s",
  (hostTimeZone) => {
    expect(listOccurrencesInHostZone(hostTimeZone)).toEqual({
      hostTimeZone,
      occurrences: cases.map(({ expected }) => expected.map(Date.parse)),
    });
  },
);

test("finds a time that a DST gap moved past midnight", () => {
  // Nuuk skips from Saturday 23:00 to Sunday 00:00.
  const saturdayAlarm = { hour: 23, minute: 30, repeatDays: 0b1000000 };
  const sundayAt0010 = Date.parse("2027-03-28T01:10:00Z");

  expect(getNextOccurrence(saturdayAlarm, sundayAt0010, "America/Nuuk")).toBe(
    Date.parse("2027-03-28T01:30:00Z"),
  );
});

test("throws for an unknown time zone", () => {
  const alarmTime = { hour: 6, minute: 0, repeatDays: 0 };

  expect(() => getNextOccurrence(alarmTime, 0, "Mars/Olympus")).toThrow(
    'No UTC offset for timeZone "Mars/Olympus"',
  );
});
