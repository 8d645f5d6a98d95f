import { getCountry, uses24HourClock } from "react-native-localize";

import { createLocaleSettings } from "../../src/ios/createLocaleSettings";

jest.mock("react-native-localize", () => ({
  getCountry: jest.fn(),
  uses24HourClock: jest.fn(),
}));

const localeSettings = createLocaleSettings();

test.each([
  ["US", 0],
  ["DE", 1],
  ["EG", 6],
])("in %s the week starts on day %d", (country, expectedWeekday) => {
  getCountry.mockReturnValue(country);

  expect(localeSettings.getFirstWeekday()).toBe(expectedWeekday);
});

test.each([true, false])("the 24-hour setting %s is passed on", (isEnabled) => {
  uses24HourClock.mockReturnValue(isEnabled);

  expect(localeSettings.uses24HourClock()).toBe(isEnabled);
});
