import type { Alarm } from "../../models/Alarm";
import type { Interval } from "../../models/BlockPlan";
import { findById } from "../../models/recordLists";
import type { ActiveSession } from "../../models/Session";
import type { StoredState } from "../../models/StoredState";
import type { ScheduledAlarm } from "../alarms/occurrences";
import { containsInstant } from "../time/intervals";
import type { ZonedInstant } from "../time/localTime";
import { listSleepWindows } from "./sleepWindows";
import { findActiveSleepAlarm, isSleepBlockActive } from "./windows";

/** What ends a running sleep block. */
export type SleepStatus =
  | { phase: "beforeAlarm"; alarmAt: number; extraMin: number }
  /** The alarm rang and was not dismissed, so a scan ends the block before `endMs`. */
  | { phase: "overslept"; endMs: number }
  | { phase: "dismissed"; endMs: number };

function findSleepWindow(
  state: StoredState,
  alarm: Alarm,
  { epochMs, timeZone }: ZonedInstant,
): Interval | undefined {
  const period = { startMs: epochMs, endMs: epochMs };
  return listSleepWindows(state, alarm, period, timeZone).find((window) =>
    containsInstant(window, epochMs),
  );
}

/** Returns undefined unless `session` is a scheduled one inside a sleep block. */
export function getSleepStatus(
  state: StoredState,
  { kind, groupId }: ActiveSession,
  now: ZonedInstant,
): SleepStatus | undefined {
  const alarm =
    kind === "scheduled" && groupId !== null
      ? findActiveSleepAlarm(state, groupId, now)
      : undefined;
  const window = alarm && findSleepWindow(state, alarm, now);
  if (!alarm?.sleepBlock || !window) {
    return undefined;
  }
  if (alarm.nextFireAt !== null && containsInstant(window, alarm.nextFireAt)) {
    return {
      phase: "beforeAlarm",
      alarmAt: alarm.nextFireAt,
      extraMin: alarm.sleepBlock.extraMin,
    };
  }
  const isDismissed = state.activeState.sleepWindowOverrides.some(
    ({ alarmId, endMs }) => alarmId === alarm.id && endMs === window.endMs,
  );
  return {
    phase: isDismissed ? "dismissed" : "overslept",
    endMs: window.endMs,
  };
}

/** Returns the sleep block before the next firing of `alarm`, unless it was unlocked. */
export function findNextSleepBlock(
  state: StoredState,
  alarm: ScheduledAlarm,
  now: ZonedInstant,
): { groupName: string; startMs: number } | undefined {
  const group = findById(state.blockGroups, alarm.sleepBlock?.groupId ?? null);
  const window = findSleepWindow(state, alarm, {
    ...now,
    epochMs: alarm.nextFireAt,
  });
  if (!group?.selection || !window) {
    return undefined;
  }
  return window.startMs > now.epochMs || isSleepBlockActive(state, alarm, now)
    ? { groupName: group.name, startMs: window.startMs }
    : undefined;
}
