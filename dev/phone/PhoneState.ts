import type { LiveActivityContent } from "../../src/core/platform/LiveActivityController";
import type { ScheduledNotification } from "../../src/core/platform/NotificationScheduler";
import type { PickedFile } from "../../src/core/platform/SoundFileStore";
import type { ZonedInstant } from "../../src/core/time/localTime";
import type {
  AlarmPlan,
  StopLogEntry,
  SystemAlarm,
} from "../../src/models/AlarmPlan";
import type {
  BlockPlan,
  MonitoredActivity,
  Restrictions,
} from "../../src/models/BlockPlan";
import type {
  PermissionName,
  PermissionStatus,
} from "../../src/models/Permissions";
import type { DeviceCallName } from "./deviceCalls";

export type PromptAnswer = "granted" | "denied";

export interface PhoneSettings {
  isSilent: boolean;
  /** From 0 to 1. It affects in-app audio only. */
  mediaVolume: number;
  isNfcSupported: boolean;
  areLiveActivitiesEnabled: boolean;
  /** Takes effect only while notifications are granted. */
  areCriticalAlertsAllowed: boolean;
  uses24HourClock: boolean;
  firstWeekday: number;
  /** The answer to every permission prompt. Null waits for `answerPrompt`. */
  promptAnswer: PromptAnswer | null;
}

export interface PhoneFaults {
  /** These calls reject and have no effect. */
  failingCalls: DeviceCallName[];
  /** These calls never settle. */
  pendingCalls: DeviceCallName[];
  unreadableKeys: string[];
  /** A transaction that includes one of these keys rejects as a whole. */
  unwritableKeys: string[];
  unplayableFileUris: string[];
  /** If false, the later of two overlapping system alarms replaces the earlier. */
  silencesOverlappingAlarms: boolean;
  /** Added to the time of each activity callback. Negative is early. */
  callbackOffsetMs: number;
  /** Adds a callback after each callback and after each change of the activities. */
  repeatsCallbacks: boolean;
  /** How long after launch the Screen Time status reads "notDetermined". */
  screenTimeStatusDelayMs: number;
}

export interface DeliveredNotification extends ScheduledNotification {
  /** The elapsed time at which its sound ends; null if it made none. */
  soundEndElapsedMs: number | null;
}

export interface RegisteredAlarm {
  alarm: SystemAlarm;
  /** Null once an alarm that does not repeat has fired. */
  nextFireMs: number | null;
}

export interface AlarmAlert {
  alarm: SystemAlarm;
  endElapsedMs: number;
  isMuted: boolean;
}

export interface RegisteredActivity {
  activity: MonitoredActivity;
  /** Null once an activity that does not repeat has ended. */
  nextBoundaryMs: number | null;
}

/** One group's ManagedSettings store. */
export interface ShieldStore {
  token: string | null;
  restrictions: Restrictions;
}

export interface SimulatedFile extends PickedFile {
  /** The size of a copy; `sizeBytes` is only what the picker reports. */
  actualSizeBytes: number;
  /** Null if the file is not audio; 0 if its duration is unknown. */
  durationSec: number | null;
}

/** Everything that outlives the app's process, except storage. It is plain JSON. */
export interface PhoneState extends ZonedInstant {
  /** Monotonic: setting the clock does not change it. */
  elapsedMs: number;
  settings: PhoneSettings;
  faults: PhoneFaults;
  permissions: Record<PermissionName, PermissionStatus>;
  notifications: {
    /** In the order of scheduling. */
    pending: ScheduledNotification[];
    delivered: DeliveredNotification[];
    /** How many pending notifications the limit has evicted. */
    overflowCount: number;
  };
  systemAlarms: {
    plan: AlarmPlan | null;
    registered: RegisteredAlarm[];
    alert: AlarmAlert | null;
    stopLog: StopLogEntry[];
    lastStoppedId: string | null;
    followUpCount: number;
  };
  screenTime: {
    /** Incremented by each revocation, which invalidates the earlier tokens. */
    tokenGeneration: number;
    plan: BlockPlan | null;
    /** By group id. */
    stores: Record<string, ShieldStore>;
    activities: RegisteredActivity[];
    repeatedCallbackMs: number | null;
  };
  liveActivities: { content: LiveActivityContent; startElapsedMs: number }[];
  /** The documents directory, by `fileUri`. */
  documentFiles: Record<string, SimulatedFile>;
  /** Library/Sounds, by file name. */
  alertFiles: Record<string, SimulatedFile>;
}

/** Returns a phone on which the app has just been installed. */
export function createPhoneState(
  now: ZonedInstant,
  permissionStatus: PermissionStatus = "notDetermined",
): PhoneState {
  return {
    epochMs: now.epochMs,
    timeZone: now.timeZone,
    elapsedMs: 0,
    settings: {
      isSilent: false,
      mediaVolume: 1,
      isNfcSupported: true,
      areLiveActivitiesEnabled: true,
      areCriticalAlertsAllowed: false,
      uses24HourClock: false,
      firstWeekday: 0,
      promptAnswer: null,
    },
    faults: {
      failingCalls: [],
      pendingCalls: [],
      unreadableKeys: [],
      unwritableKeys: [],
      unplayableFileUris: [],
      silencesOverlappingAlarms: false,
      callbackOffsetMs: 0,
      repeatsCallbacks: false,
      screenTimeStatusDelayMs: 300,
    },
    permissions: {
      notifications: permissionStatus,
      systemAlarms: permissionStatus,
      screenTime: permissionStatus,
    },
    notifications: { pending: [], delivered: [], overflowCount: 0 },
    systemAlarms: {
      plan: null,
      registered: [],
      alert: null,
      stopLog: [],
      lastStoppedId: null,
      followUpCount: 0,
    },
    screenTime: {
      tokenGeneration: 0,
      plan: null,
      stores: {},
      activities: [],
      repeatedCallbackMs: null,
    },
    liveActivities: [],
    documentFiles: {},
    alertFiles: {},
  };
}
