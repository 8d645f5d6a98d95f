import type {
  AlarmPlan,
  StopLogEntry,
  SystemAlarm,
} from "../../models/AlarmPlan";
import type { PermissionStatus } from "../../models/Permissions";
import type { Unsubscribe } from "./Clock";

export interface ScheduledSystemAlarm {
  /** A lowercase UUID. */
  id: string;
  isAlerting: boolean;
}

export interface SystemAlarmScheduler {
  getAuthorizationStatus(): Promise<PermissionStatus>;
  requestAuthorization(): Promise<PermissionStatus>;
  /** Resolves to null if no plan is stored or the stored one does not decode. */
  getAlarmPlan(): Promise<AlarmPlan | null>;
  /** Stores the plan for the stop intent. It schedules nothing. */
  setAlarmPlan(plan: AlarmPlan): Promise<void>;
  /** What iOS holds, including the stop intent's follow-up. Empty if unauthorized. */
  getScheduledAlarms(): Promise<ScheduledSystemAlarm[]>;
  scheduleAlarm(alarm: SystemAlarm): Promise<void>;
  /** Removes an alarm and silences it. An unknown id is ignored. */
  cancelAlarm(id: string): Promise<void>;
  /** Silences an alarm without the stop intent. Only a weekly one stays scheduled. */
  stopAlarm(id: string): Promise<void>;
  /** Oldest entry first. */
  readStopLog(): Promise<StopLogEntry[]>;
  /** Removes the oldest `entryCount` entries and keeps those appended since. */
  trimStopLog(entryCount: number): Promise<void>;
  /** Calls `listener` when the stop intent has finished while JavaScript runs. */
  onStopLogged(listener: () => void): Unsubscribe;
}
