import { createClock } from "../../src/ios/createClock";

const clock = createClock();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function setSystemTimeZone(timeZone) {
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(() => ({ resolvedOptions: () => ({ timeZone }) }));
}

test("the instant follows the system clock", () => {
  jest.setSystemTime(1_800_000_000_000);

  expect(clock.getEpochMs()).toBe(1_800_000_000_000);
});

test("the zone is read again after it changes", () => {
  setSystemTimeZone("Europe/London");
  clock.getTimeZone();

  setSystemTimeZone("Asia/Kolkata");

  expect(clock.getTimeZone()).toBe("Asia/Kolkata");
});

test("a timeout runs once its delay has elapsed", () => {
  const callback = jest.fn();
  clock.startTimeout(callback, 1000);

  jest.advanceTimersByTime(999);
  expect(callback).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test("a cancelled timeout never runs", () => {
  const callback = jest.fn();
  const cancelTimeout = clock.startTimeout(callback, 1000);

  cancelTimeout();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
