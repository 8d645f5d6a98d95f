import type { Clock } from "../core/platform/Clock";

export function createClock(): Clock {
  return {
    getEpochMs: () => Date.now(),
    // A formatter keeps the zone that it was created in, so none is reused.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    startTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
