/**
 * History is appended in roughly chronological order: catch-up appends up to 31 days
 * per alarm or group at once, and the clock can be set back. This exceeds the longest
 * run of older records that catch-up can append after a newer one.
 */
const MAX_DISORDER_COUNT = 1000;

/**
 * Lists the records whose `getInstant` is at or after `startMs`, in stored order. It
 * reads from the end and stops after `MAX_DISORDER_COUNT` consecutive older records,
 * so its cost does not grow with the history.
 */
export function listRecentRecords<Item>(
  records: readonly Item[],
  getInstant: (record: Item) => number,
  startMs: number,
): Item[] {
  const recentRecords: Item[] = [];
  let stopIndex = records.length - MAX_DISORDER_COUNT;
  for (let index = records.length - 1; index >= stopIndex; index -= 1) {
    const record = records[index];
    if (record === undefined) {
      break;
    }
    if (getInstant(record) >= startMs) {
      recentRecords.push(record);
      stopIndex = index - MAX_DISORDER_COUNT;
    }
  }
  return recentRecords.reverse();
}
