import { minutesInDay, minutesInHour } from "date-fns/constants";
import isEqual from "fast-deep-equal";

import {
  type Alarm,
  type AlarmInput,
  alarmSchema,
  type SleepBlock,
} from "../../models/Alarm";
import { labelInputSchema } from "../../models/fields";
import type { StoredState } from "../../models/StoredState";
import { needsPairing } from "../docks/needsPairing";
import { DEFAULT_SOUND } from "../sounds/builtInSounds";
import { getMinuteOfDay, getNextOccurrence } from "../time/getNextOccurrence";
import type { ZonedInstant } from "../time/localTime";

const DEFAULT_SLEEP_MINUTES = 8 * minutesInHour;

const editableFieldsSchema = alarmSchema.omit({
  enabled: true,
  nextFireAt: true,
  savedAt: true,
  skippedOccurrenceAt: true,
  earlyDismissal: true,
});

export const alarmInputSchema = editableFieldsSchema.extend({
  label: labelInputSchema,
});

export function toAlarmInput(alarm: Alarm): AlarmInput {
  return editableFieldsSchema.parse(alarm);
}

/** `requireDock` takes effect once a dock is paired; see `resolveAlarmDraft`. */
export function createAlarmInput(id: string): AlarmInput {
  return {
    id,
    hour: 7,
    minute: 0,
    repeatDays: 0,
    label: "",
    soundId: DEFAULT_SOUND.id,
    rampVolume: true,
    requireDock: true,
    acceptedDockIds: [],
    sleepBlock: null,
  };
}

export function createSleepBlock(
  draft: AlarmInput,
  groupId: string,
): SleepBlock {
  const bedtimeMin =
    (getMinuteOfDay(draft) - DEFAULT_SLEEP_MINUTES + minutesInDay) %
    minutesInDay;
  return { groupId, bedtimeMin, extraMin: 0 };
}

/** Returns the first unmet precondition of a sleep block, or null. */
export function findSleepBlockPrecondition(
  state: StoredState,
  draft: AlarmInput,
): "needsDock" | "needsRepeat" | "needsGroup" | null {
  if (!draft.requireDock) {
    return "needsDock";
  }
  if (draft.repeatDays === 0) {
    return "needsRepeat";
  }
  return state.blockGroups.length === 0 && draft.sleepBlock === null
    ? "needsGroup"
    : null;
}

/**
 * Returns the input that the editor shows and saves: `values` with each unavailable
 * option off. The form keeps the option, so it returns when it is available again.
 */
export function resolveAlarmDraft(
  state: StoredState,
  values: AlarmInput,
): AlarmInput {
  const draft = {
    ...values,
    requireDock: values.requireDock && !needsPairing(state),
  };
  return findSleepBlockPrecondition(state, draft)
    ? { ...draft, sleepBlock: null }
    : draft;
}

/** Returns when `draft` fires once saved. A skip survives while the timing is unchanged. */
export function getDraftFiring(
  draft: AlarmInput,
  storedAlarm: Alarm | undefined,
  now: ZonedInstant,
): number {
  const { hour, minute, repeatDays, sleepBlock } = draft;
  const timing = { hour, minute, repeatDays, sleepBlock };
  return storedAlarm?.nextFireAt &&
    isEqual(storedAlarm, { ...storedAlarm, ...timing })
    ? storedAlarm.nextFireAt
    : getNextOccurrence(draft, now.epochMs, now.timeZone);
}
