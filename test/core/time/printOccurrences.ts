// Prints the computed occurrences of each reference case, for a parent test process.
import { getNextOccurrence } from "../../../src/core/time/getNextOccurrence";
import cases from "../../fixtures/alarm-occurrences.json";

const occurrences = cases.map(({ after, timeZone, expected, ...alarmTime }) => {
  let epochMs = Date.parse(after);
  return expected.map(() => {
    epochMs = getNextOccurrence(alarmTime, epochMs, timeZone);
    return epochMs;
  });
});
const hostTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

console.log(JSON.stringify({ hostTimeZone, occurrences }));
