import type { Interval } from "../../models/BlockPlan";
import type { WakeEvent } from "../../models/WakeEvent";
import { listRecentRecords } from "./listRecentRecords";

export interface WakeStats {
  /** The events of the period, oldest first. */
  events: WakeEvent[];
  wokenCount: number;
  /** From 0 to 1; null without events. */
  wakeRate: number | null;
  /** Null if no alarm rang until it was dismissed. */
  averageDismissalMs: number | null;
}

export function isWoken({ method }: WakeEvent): boolean {
  return method === "dock" || method === "stop";
}

/** Returns null for a missed alarm and for an early dismissal, which never rang. */
export function getDismissalMs(event: WakeEvent): number | null {
  return event.dismissedAt === null || event.earlyDismissal
    ? null
    : Math.max(0, event.dismissedAt - event.firedAt);
}

function listEventsSince(events: readonly WakeEvent[], startMs: number) {
  return listRecentRecords(events, (event) => event.firedAt, startMs);
}

export function computeWakeStats(
  allEvents: readonly WakeEvent[],
  period: Interval,
): WakeStats {
  const events = listEventsSince(allEvents, period.startMs)
    .filter(({ firedAt }) => firedAt < period.endMs)
    .sort((first, second) => first.firedAt - second.firedAt);
  const wokenCount = events.filter(isWoken).length;
  const durationsMs = events.flatMap((event) => getDismissalMs(event) ?? []);
  const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
  return {
    events,
    wokenCount,
    wakeRate: events.length > 0 ? wokenCount / events.length : null,
    averageDismissalMs:
      durationsMs.length > 0 ? totalMs / durationsMs.length : null,
  };
}

function findLastStoredFailure(events: readonly WakeEvent[]) {
  for (let index = events.length - 1; index >= 0; index -= 1) {
    // Inlines `isWoken`, because an unbroken streak reads the whole history.
    const method = events[index]?.method;
    if (method !== "dock" && method !== "stop") {
      return events[index];
    }
  }
  return undefined;
}

/** Counts the alarms that fired after the latest one that was missed or took a pass. */
export function countWakeStreak(events: readonly WakeEvent[]): number {
  const lastStoredFailure = findLastStoredFailure(events);
  if (!lastStoredFailure) {
    return events.length;
  }
  // The failure that was stored last is not always the one that fired last.
  const candidates = listEventsSince(events, lastStoredFailure.firedAt);
  const lastFailureAt = candidates.reduce(
    (latestMs, event) =>
      isWoken(event) ? latestMs : Math.max(latestMs, event.firedAt),
    lastStoredFailure.firedAt,
  );
  return candidates.filter(({ firedAt }) => firedAt > lastFailureAt).length;
}
