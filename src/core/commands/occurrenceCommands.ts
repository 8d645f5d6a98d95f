import type { Alarm } from "../../models/Alarm";
import { upsertById } from "../../models/recordLists";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { canDismissEarly } from "../alarms/earlyDismissal";
import {
  createAlarmOccurrence,
  type ScheduledAlarm,
} from "../alarms/occurrences";
import { createWakeEvent } from "../alarms/ringing";
import {
  overrideSleepWindow,
  removeSleepWindowOverride,
} from "../blocks/sleepWindows";
import type { ZonedInstant } from "../time/localTime";
import { createAlarmCommand, validateAlarmUnlocked } from "./alarmCommands";
import type { Command } from "./Command";
import { liftSleepBlock } from "./liftSleepBlock";
import { validateScan } from "./requireScan";

function updateAlarm(
  state: StoredState,
  alarm: Alarm,
  changes: Partial<Alarm>,
): StoredState {
  const alarms = upsertById(state.alarms, { ...alarm, ...changes });
  return { ...state, alarms };
}

export function skipNextOccurrence(alarmId: string): Command {
  return createAlarmCommand(alarmId, (state, alarm, context) => {
    const { nextFireAt, repeatDays, skippedOccurrenceAt } = alarm;
    if (skippedOccurrenceAt !== null) {
      return state;
    }
    if (nextFireAt === null || repeatDays === 0) {
      return { code: "noUpcomingOccurrence" };
    }
    const nextState = updateAlarm(state, alarm, {
      skippedOccurrenceAt: nextFireAt,
    });
    return (
      validateAlarmUnlocked(state, alarm, context) ??
      overrideSleepWindow(nextState, alarm, nextFireAt, null)
    );
  });
}

export function undoSkip(alarmId: string): Command {
  return createAlarmCommand(alarmId, (state, alarm) => {
    if (alarm.skippedOccurrenceAt === null || alarm.earlyDismissal) {
      return state;
    }
    return removeSleepWindowOverride(
      updateAlarm(state, alarm, { skippedOccurrenceAt: null }),
      alarm.id,
      alarm.skippedOccurrenceAt,
    );
  });
}

function recordEarlyDismissal(
  state: StoredState,
  alarm: ScheduledAlarm,
  { epochMs: nowMs, timeZone }: ZonedInstant,
): StoredState {
  const occurrence = createAlarmOccurrence(alarm, alarm.nextFireAt);
  const wakeEvent = {
    ...createWakeEvent(occurrence, "dock", nowMs),
    firedAt: nowMs,
    dismissedAt: nowMs,
    earlyDismissal: true,
  };
  const changes =
    alarm.repeatDays === 0
      ? { enabled: false, nextFireAt: null }
      : { skippedOccurrenceAt: alarm.nextFireAt, earlyDismissal: true };
  return updateActiveState(updateAlarm(state, alarm, changes), {
    pendingWakeEvents: [...state.activeState.pendingWakeEvents, wakeEvent],
    // The occurrence can come again after a zone change, and is then no miss.
    lastFirings: {
      ...state.activeState.lastFirings,
      [alarm.id]: { firedAt: alarm.nextFireAt, timeZone },
    },
  });
}

/** "Already up": a scan dismisses the next occurrence before it rings. */
export function dismissEarly(alarmId: string): Command {
  const command = createAlarmCommand(alarmId, (state, alarm, context) => {
    const { now } = context;
    if (!canDismissEarly(alarm, now.epochMs)) {
      return { code: "noUpcomingOccurrence" };
    }
    const nextState = recordEarlyDismissal(state, alarm, now);
    return (
      validateScan(state, context, alarm.acceptedDockIds) ??
      liftSleepBlock(nextState, alarm, alarm.nextFireAt, "dock", now)
    );
  });
  return { ...command, mode: "immediate", isInteraction: true };
}
