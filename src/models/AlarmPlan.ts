// The stop intent runs without JavaScript, so it reads this plan from the App
// Group. ios/DaydockKit declares the same records.

export type SystemAlarmSchedule =
  /** Local wall clock. `weekdays` is ascending; 0 is Sunday. */
  | { kind: "weekly"; hour: number; minute: number; weekdays: number[] }
  /** Local wall clock: the first match after the alarm is scheduled. */
  | { kind: "once"; hour: number; minute: number }
  | { kind: "fixed"; atMs: number };

export interface SystemAlarmContent {
  title: string;
  /** A file in the app bundle or in Library/Sounds, with its extension. */
  soundFileName: string;
  /** The title of the button that opens the app. */
  openButtonTitle: string;
  requireDock: boolean;
}

export interface SystemAlarm extends SystemAlarmContent {
  /** A lowercase UUID derived from the other fields: equal ids are equal alarms. */
  id: string;
  /** Only an "occurrence" starts a ring; the other roles repeat one. */
  role: "occurrence" | "backup" | "followUp";
  schedule: SystemAlarmSchedule;
}

/** Summarizes the occurrences that were ringing when the plan was written. */
export interface RingingSummary extends SystemAlarmContent {
  firedAtMs: number;
  lastInteractionMs: number;
}

export interface AlarmPlan {
  alarms: SystemAlarm[];
  /** Occurrences at or before this instant have ended, except for `ringing`. */
  endedThroughMs: number;
  ringing: RingingSummary | null;
  /** Delay from a system Stop to the follow-up of a dock occurrence. */
  followUpDelayMs: number;
  /** An occurrence is missed this long after its last interaction. */
  missedTimeoutMs: number;
  /**
   * The notification ids of an occurrence that needs no dock start with this
   * prefix, followed by its local time as `yyyy-MM-ddTHH:mm:ss`.
   */
  plainNotificationIdPrefix: string;
}

/** One press of the system's Stop button. */
export interface StopLogEntry {
  systemAlarmId: string;
  stoppedAtMs: number;
  /** The IANA time zone at `stoppedAtMs`. */
  timeZone: string;
  /** Whether it ended the fired occurrences that need no dock. */
  endsPlainOccurrences: boolean;
}
