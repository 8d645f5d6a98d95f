import isEqual from "fast-deep-equal";

/**
 * Returns `next` with each value that equals its `previous` one replaced by it, so
 * that an atom which selects the value does not change.
 */
export function reuseEqualValues<Values extends object>(
  previous: Values,
  next: Values,
): Values {
  const result = { ...next };
  for (const key in next) {
    if (isEqual(previous[key], next[key])) {
      result[key] = previous[key];
    }
  }
  return result;
}
