import isEqual from "fast-deep-equal";

import {
  type Alarm,
  type AlarmInput,
  MAX_ALARM_COUNT,
} from "../../models/Alarm";
import { labelInputSchema } from "../../models/fields";
import { findById, removeById, upsertById } from "../../models/recordLists";
import { isRefusal, parseTextInput, type Refusal } from "../../models/Refusal";
import {
  type StorageKey,
  type StoredState,
  updateActiveState,
} from "../../models/StoredState";
import { validateSleepBlock } from "../blocks/scheduleLimits";
import { clearReleases, isSleepBlockActive } from "../blocks/windows";
import { areKeysReadable, BLOCK_KEYS } from "../storage/storageKeys";
import type { Command, CommandContext } from "./Command";
import { validateEditLock } from "./requireScan";

/** Only an alarm with a sleep block also needs `BLOCK_KEYS`. */
const ALARM_EDIT_KEYS: readonly StorageKey[] = [
  "alarms",
  "activeState",
  "docks",
  "settings",
];

/** Guards editing, disabling, skipping and deleting `alarm`. */
export function validateAlarmUnlocked(
  state: StoredState,
  alarm: Alarm,
  context: CommandContext,
): Refusal | null {
  if (alarm.sleepBlock && !areKeysReadable(state, BLOCK_KEYS)) {
    return { code: "storageUnreadable" };
  }
  if (isSleepBlockActive(state, alarm, context.now)) {
    return { code: "sleepBlockActive" };
  }
  return validateEditLock(state, context, [alarm]);
}

function getTiming({ hour, minute, repeatDays, enabled, sleepBlock }: Alarm) {
  return { hour, minute, repeatDays, enabled, sleepBlock };
}

/** A change of timing clears the skip, and the sleep block's overrides and releases. */
function upsertAlarm(
  state: StoredState,
  alarm: Alarm,
  nowMs: number,
): StoredState {
  const previousAlarm = findById(state.alarms, alarm.id);
  if (previousAlarm && isEqual(getTiming(previousAlarm), getTiming(alarm))) {
    const alarms = upsertById(state.alarms, { ...alarm, savedAt: nowMs });
    return { ...state, alarms };
  }
  const alarms = upsertById(state.alarms, {
    ...alarm,
    savedAt: nowMs,
    nextFireAt: null,
    skippedOccurrenceAt: null,
    earlyDismissal: false,
  });
  const nextState = updateActiveState(
    { ...state, alarms },
    {
      sleepWindowOverrides: state.activeState.sleepWindowOverrides.filter(
        ({ alarmId }) => alarmId !== alarm.id,
      ),
    },
  );
  return alarm.enabled && alarm.sleepBlock
    ? clearReleases(nextState, alarm.sleepBlock.groupId)
    : nextState;
}

function validateAlarmInput(
  state: StoredState,
  input: AlarmInput,
  context: CommandContext,
): Refusal | null {
  const previousAlarm = findById(state.alarms, input.id);
  if (!previousAlarm && state.alarms.length >= MAX_ALARM_COUNT) {
    return { code: "alarmLimitReached" };
  }
  const hasUnpairedDock = input.acceptedDockIds.some(
    (dockId) => !findById(state.docks, dockId),
  );
  if (input.requireDock && (state.docks.length === 0 || hasUnpairedDock)) {
    return { code: "dockRequired" };
  }
  return (
    validateSleepBlock(state, input) ??
    (previousAlarm
      ? validateAlarmUnlocked(state, previousAlarm, context)
      : null)
  );
}

/**
 * Adds or replaces the alarm with `input.id`, and enables it. Without notification
 * permission it is saved too, but only an enabled alarm stays enabled.
 */
export function saveAlarm(input: AlarmInput): Command {
  return {
    mode: "edit",
    requiredKeys: input.sleepBlock
      ? [...ALARM_EDIT_KEYS, ...BLOCK_KEYS]
      : ALARM_EDIT_KEYS,
    applyRule(state, context) {
      const label = parseTextInput(labelInputSchema, input.label);
      if (isRefusal(label)) {
        return label;
      }
      const previousAlarm = findById(state.alarms, input.id);
      const alarm: Alarm = {
        nextFireAt: null,
        savedAt: context.now.epochMs,
        skippedOccurrenceAt: null,
        earlyDismissal: false,
        ...previousAlarm,
        ...input,
        label,
        acceptedDockIds: input.requireDock ? input.acceptedDockIds : [],
        enabled:
          context.permissions.notifications === "granted" ||
          previousAlarm?.enabled === true,
      };
      return (
        validateAlarmInput(state, input, context) ??
        upsertAlarm(state, alarm, context.now.epochMs)
      );
    },
  };
}

/** Creates a command whose rule changes the stored alarm with `alarmId`. */
export function createAlarmCommand(
  alarmId: string,
  applyRule: (
    state: StoredState,
    alarm: Alarm,
    context: CommandContext,
  ) => StoredState | Refusal,
): Command {
  return {
    mode: "edit",
    requiredKeys: ALARM_EDIT_KEYS,
    applyRule(state, context) {
      const alarm = findById(state.alarms, alarmId);
      return alarm
        ? applyRule(state, alarm, context)
        : { code: "recordNotFound" };
    },
  };
}

export function setAlarmEnabled(alarmId: string, enabled: boolean): Command {
  return createAlarmCommand(alarmId, (state, alarm, context) => {
    if (alarm.enabled === enabled) {
      return state;
    }
    if (enabled && context.permissions.notifications !== "granted") {
      return { code: "notificationsRequired" };
    }
    return (
      validateAlarmUnlocked(state, alarm, context) ??
      upsertAlarm(state, { ...alarm, enabled }, context.now.epochMs)
    );
  });
}

export function deleteAlarm(alarmId: string): Command {
  return createAlarmCommand(
    alarmId,
    (state, alarm, context) =>
      validateAlarmUnlocked(state, alarm, context) ?? {
        ...state,
        alarms: removeById(state.alarms, alarmId),
      },
  );
}
