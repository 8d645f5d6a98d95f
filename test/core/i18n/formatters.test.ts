import {
  formatDateWithYear,
  formatLongDate,
  formatMonthDay,
  formatRelativeDay,
  formatShortDate,
  formatTimeAndDay,
} from "../../../src/core/i18n/formatDate";
import {
  formatCountdown,
  formatDuration,
  formatRemainingTime,
} from "../../../src/core/i18n/formatDuration";
import { formatList } from "../../../src/core/i18n/formatList";
import {
  formatMinuteOfDay,
  formatMinuteRange,
  formatTime,
  getMinuteOfDayParts,
} from "../../../src/core/i18n/formatTime";
import {
  formatDayMask,
  formatWeekday,
} from "../../../src/core/i18n/formatWeekdays";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../support/time";

// Already Tuesday in UTC.
const mondayEvening = {
  epochMs: Date.parse("2027-01-11T22:42-05:00"),
  timeZone: "America/New_York",
};

describe("time of day", () => {
  test.each([
    [0, "12:00 AM"],
    [390, "6:30 AM"],
    [720, "12:00 PM"],
    [1439, "11:59 PM"],
    [1440, "12:00 AM"],
  ])("minute %i reads %s on a 12-hour clock", (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expected);
  });

  test.each([
    [0, "00:00"],
    [390, "06:30"],
    [1439, "23:59"],
  ])("minute %i reads %s on a 24-hour clock", (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, true)).toBe(expected);
  });

  test("AM or PM is the unit of the figure", () => {
    expect(getMinuteOfDayParts(390, false)).toEqual([
      { value: "6:30", unit: "AM" },
    ]);
  });

  test("an instant reads in its own time zone", () => {
    expect(formatTime(mondayEvening, false)).toBe("10:42 PM");
  });

  test("a range names both ends", () => {
    expect(formatMinuteRange(540, 1020, false)).toBe("9:00 AM – 5:00 PM");
  });
});

describe("durations", () => {
  test.each([
    [-SECOND_MS, "0 s"],
    [72 * SECOND_MS, "1 min 12 s"],
    [59_600, "1 min"],
    [8 * HOUR_MS + 5 * SECOND_MS, "8 h"],
    [51 * HOUR_MS + MINUTE_MS, "2 d 3 h"],
  ])("a duration of %i ms reads %s", (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  test.each([
    [-MINUTE_MS, "0 min"],
    [1, "1 min"],
    [HOUR_MS - SECOND_MS, "1 h"],
    [7 * HOUR_MS + 47 * MINUTE_MS + SECOND_MS, "7 h 48 min"],
  ])("%i ms remaining rounds up to %s", (remainingMs, expected) => {
    expect(formatRemainingTime(remainingMs)).toBe(expected);
  });

  test.each([
    [-SECOND_MS, "0:00"],
    [1, "0:01"],
    [17 * MINUTE_MS + 32 * SECOND_MS, "17:32"],
    [65 * MINUTE_MS, "1:05:00"],
  ])("a countdown of %i ms reads %s", (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe("weekdays", () => {
  test.each([
    [0, "Once"],
    [0b1111111, "Every day"],
    [0b0111110, "Weekdays"],
    [0b1000001, "Weekends"],
    [0b0001010, "Mon, Wed"],
  ])("day mask %i reads %s", (dayMask, expected) => {
    expect(formatDayMask(dayMask, 0)).toBe(expected);
  });

  test("Sunday comes last in a week that starts on Monday", () => {
    expect(formatDayMask(0b0000011, 1)).toBe("Mon, Sun");
  });

  test("a weekday outside 0 to 6 is an error", () => {
    expect(() => formatWeekday(7, "long")).toThrow("received 7");
  });
});

describe("dates", () => {
  test.each([
    ["Monday, January 11", formatLongDate],
    ["January 11", formatMonthDay],
    ["Jan 11", formatShortDate],
    ["Jan 11, 2027", formatDateWithYear],
  ])("%s uses the local date, not the UTC date", (expected, formatDate) => {
    expect(formatDate(mondayEvening)).toBe(expected);
  });

  test.each([
    ["2027-01-09T12:00", "Jan 9"],
    ["2027-01-10T23:59", "Yesterday"],
    ["2027-01-11T23:59", "Today"],
    ["2027-01-12T00:00", "Tomorrow"],
    ["2027-01-17T12:00", "Sunday"],
    ["2027-01-18T06:00", "Jan 18"],
  ])("on a Monday evening, %s is %s", (localTime, expected) => {
    expect(
      formatRelativeDay(Date.parse(`${localTime}-05:00`), mondayEvening),
    ).toBe(expected);
  });

  test.each([
    ["2027-01-12T06:30", "6:30 AM tomorrow"],
    ["2027-01-15T06:30", "6:30 AM on Friday"],
  ])("inside a sentence, %s reads %s", (localTime, expected) => {
    expect(
      formatTimeAndDay(Date.parse(`${localTime}-05:00`), mondayEvening, false),
    ).toBe(expected);
  });
});

describe("lists", () => {
  test.each([
    [[], ""],
    [["Hall"], "Hall"],
    [["Hall", "Desk", "Car"], "Hall, Desk and Car"],
  ])("%j reads %j", (names, expected) => {
    expect(formatList(names)).toBe(expected);
  });

  test("alternatives are joined with or", () => {
    expect(formatList(["Hall", "Desk"], "disjunction")).toBe("Hall or Desk");
  });

  test.each(["{{last}}", "$t(common.save)", "<b>Tom & Jo's</b>", "$&"])(
    "the name %s stays literal",
    (name) => {
      expect(formatList([name, "Desk"])).toBe(`${name} and Desk`);
    },
  );
});
