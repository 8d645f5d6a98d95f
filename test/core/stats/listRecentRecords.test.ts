import { listRecentRecords } from "../../../src/core/stats/listRecentRecords";

test("finds a record that precedes hundreds of older ones", () => {
  const instants = [100, ...Array(900).fill(1), 101, ...Array(900).fill(2)];
  expect(listRecentRecords(instants, (instant) => instant, 100)).toEqual([
    100, 101,
  ]);
});

test("reads no more records of a longer history", () => {
  function countReads(oldRecordCount: number) {
    const getInstant = jest.fn((instant) => instant);
    listRecentRecords([...Array(oldRecordCount).fill(1), 100], getInstant, 100);
    return getInstant.mock.calls.length;
  }
  expect(countReads(14_600)).toBe(countReads(1460));
});
