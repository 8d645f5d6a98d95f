import type { z } from "zod/v3";

/** A record that would have no accepted dock left after an unpairing. */
export interface DockDependent {
  kind: "alarm" | "group" | "timer";
  id: string;
}

/** Why a command needs a scan. "action" means that the scan is the action itself. */
export type ScanReason = "action" | "activeBlock" | "editLock";

/** The messages of the input schemas in this directory. */
export type InputErrorCode =
  "nameRequired" | "nameTooLong" | "reasonTooShort" | "reasonTooLong";

/** Each code has a message under the same key in refusals.json. */
export type SimpleRefusalCode =
  | InputErrorCode
  | "storageUnreadable"
  | "saveFailed"
  | "alarmRinging"
  | "recordNotFound"
  | "dockNotAccepted"
  | "dockRequired"
  | "dockLimitReached"
  | "tagUidRandom"
  | "alarmLimitReached"
  | "notificationsRequired"
  | "noUpcomingOccurrence"
  | "alarmImminent"
  | "sleepBlockActive"
  | "sleepBlockLimitReached"
  | "sleepBlockNeedsDockAlarm"
  | "bedtimeOutOfRange"
  | "screenTimeRequired"
  | "screenTimeFailed"
  | "groupLimitReached"
  | "groupLocked"
  | "groupAlreadyActive"
  | "groupRequired"
  | "selectionEmpty"
  | "selectionTooLarge"
  | "scheduleLimitReached"
  | "scheduleDaysRequired"
  | "windowTooShort"
  | "sessionEnded"
  | "pauseUnavailable"
  | "timerRunning"
  | "timerDurationOutOfRange"
  | "noPassesLeft"
  | "passTargetEnded"
  | "allowanceLocked"
  | "soundLimitReached";

/** Why a command changed nothing. */
export type Refusal =
  | { code: SimpleRefusalCode }
  | { code: "tagAlreadyPaired"; dockName: string }
  | { code: "dockInUse"; dependents: DockDependent[] }
  /** Run the command again with a `scannedTagUid`. Empty `dockIds` means any dock. */
  | { code: "scanRequired"; reason: ScanReason; dockIds: string[] };

export function isRefusal(value: unknown): value is Refusal {
  return typeof value === "object" && value !== null && "code" in value;
}

/** Returns the trimmed text, or the refusal that `schema` names in its message. */
export function parseTextInput(
  schema: z.ZodType<string>,
  text: string,
): string | Refusal {
  const result = schema.safeParse(text);
  return result.success
    ? result.data
    : { code: result.error.issues[0]?.message as InputErrorCode };
}
