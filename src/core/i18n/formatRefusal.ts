import { MAX_ALARM_COUNT, MAX_SLEEP_BLOCK_COUNT } from "../../models/Alarm";
import { MAX_GROUP_COUNT, MAX_SELECTION_COUNT } from "../../models/BlockGroup";
import { MAX_DOCK_COUNT } from "../../models/Dock";
import { MAX_NAME_LENGTH } from "../../models/fields";
import { MAX_REASON_LENGTH, MIN_REASON_LENGTH } from "../../models/PassUse";
import type { Refusal, SimpleRefusalCode } from "../../models/Refusal";
import { MAX_SCHEDULE_COUNT, MIN_WINDOW_MINUTES } from "../../models/Schedule";
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from "../../models/Session";
import { MAX_IMPORTED_SOUND_COUNT } from "../../models/Sound";
import { MAX_SLEEP_HOURS } from "../blocks/sleepWindows";
import { i18n } from "./i18n";

/** Interpolated into the messages, so that each one names the limit in force. */
const LIMITS = {
  maxAlarmCount: MAX_ALARM_COUNT,
  maxDockCount: MAX_DOCK_COUNT,
  maxGroupCount: MAX_GROUP_COUNT,
  maxImportedSoundCount: MAX_IMPORTED_SOUND_COUNT,
  maxNameLength: MAX_NAME_LENGTH,
  maxReasonLength: MAX_REASON_LENGTH,
  maxScheduleCount: MAX_SCHEDULE_COUNT,
  maxSelectionCount: MAX_SELECTION_COUNT,
  maxSleepBlockCount: MAX_SLEEP_BLOCK_COUNT,
  maxSleepHours: MAX_SLEEP_HOURS,
  maxTimerMinutes: MAX_TIMER_MINUTES,
  minReasonLength: MIN_REASON_LENGTH,
  minTimerMinutes: MIN_TIMER_MINUTES,
  minWindowMinutes: MIN_WINDOW_MINUTES,
};

export function formatRefusal(refusal: Refusal): string {
  const dockName = refusal.code === "tagAlreadyPaired" ? refusal.dockName : "";
  return i18n.t(`refusals.${refusal.code}`, { ...LIMITS, dockName });
}

/** Formats a react-hook-form field error, whose message is a refusal code. */
export function formatFieldError(
  error: { message?: string } | undefined,
): string | undefined {
  return error?.message
    ? formatRefusal({ code: error.message as SimpleRefusalCode })
    : undefined;
}
