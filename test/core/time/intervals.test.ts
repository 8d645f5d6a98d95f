import {
  mergeIntervals,
  subtractIntervals,
} from "../../../src/core/time/intervals";

const buildInterval = (startMs, endMs) => ({ startMs, endMs });

test("merges intervals that touch or overlap", () => {
  const intervals = [
    buildInterval(5, 8),
    buildInterval(0, 3),
    buildInterval(3, 6),
  ];

  expect(mergeIntervals(intervals)).toEqual([buildInterval(0, 8)]);
});

test("drops an empty interval", () => {
  expect(mergeIntervals([buildInterval(4, 4)])).toEqual([]);
});

test("splits an interval around a removed part", () => {
  expect(
    subtractIntervals([buildInterval(0, 10)], [buildInterval(3, 5)]),
  ).toEqual([buildInterval(0, 3), buildInterval(5, 10)]);
});

test("removes an interval that is covered", () => {
  expect(
    subtractIntervals([buildInterval(3, 5)], [buildInterval(0, 10)]),
  ).toEqual([]);
});
