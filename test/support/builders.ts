import { SAMPLE_TAG_UIDS } from "../../dev/phone/sampleTags";
import { createSelection } from "../../dev/phone/selections";
import { DEFAULT_SOUND } from "../../src/core/sounds/builtInSounds";
import { getNextOccurrence } from "../../src/core/time/getNextOccurrence";
import { EVERY_DAY_MASK } from "../../src/core/time/weekdays";
import {
  type ActiveState,
  EMPTY_ACTIVE_STATE,
} from "../../src/models/ActiveState";
import type { Alarm } from "../../src/models/Alarm";
import type { BlockGroup } from "../../src/models/BlockGroup";
import type { Dock } from "../../src/models/Dock";
import type { Occurrence } from "../../src/models/Occurrence";
import type { PassUse } from "../../src/models/PassUse";
import type { Schedule } from "../../src/models/Schedule";
import type {
  ActiveSession,
  EndedSession,
  TimerOptions,
} from "../../src/models/Session";
import { DEFAULT_SETTINGS, type Settings } from "../../src/models/Settings";
import type { Sound } from "../../src/models/Sound";
import { EMPTY_STATE, type StoredState } from "../../src/models/StoredState";
import type { WakeEvent } from "../../src/models/WakeEvent";
import { DEFAULT_TIME_ZONE, MINUTE_MS, toEpochMs } from "./time";

export function buildDock(overrides: Partial<Dock> = {}): Dock {
  return {
    id: "hall",
    name: "Hall",
    tagUid: SAMPLE_TAG_UIDS.Hall,
    pairedAt: toEpochMs("2027-01-01 12:00"),
    groupId: null,
    ...overrides,
  };
}

export const hallDock = buildDock();
export const deskDock = buildDock({
  id: "desk",
  name: "Desk",
  tagUid: SAMPLE_TAG_UIDS.Desk,
});

/** A daily 06:00 alarm for any dock. `nextFireAt` follows `savedAt`, Monday 00:00. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  const alarm = {
    id: "alarm-1",
    hour: 6,
    minute: 0,
    repeatDays: EVERY_DAY_MASK,
    label: "Morning run",
    soundId: DEFAULT_SOUND.id,
    rampVolume: false,
    requireDock: true,
    acceptedDockIds: [],
    sleepBlock: null,
    enabled: true,
    savedAt: toEpochMs("00:00"),
    skippedOccurrenceAt: null,
    earlyDismissal: false,
    ...overrides,
  };
  const nextFireAt = alarm.enabled
    ? getNextOccurrence(alarm, alarm.savedAt, DEFAULT_TIME_ZONE)
    : null;
  return { nextFireAt, ...alarm };
}

/** A ring of the default alarm. */
export function buildOccurrence(
  overrides: Partial<Occurrence> = {},
): Occurrence {
  const { firedAt = toEpochMs("06:00") } = overrides;
  const { id, label, soundId, rampVolume, requireDock, acceptedDockIds } =
    buildAlarm();
  return {
    source: "alarm",
    sourceId: id,
    firedAt,
    lastInteractionAt: firedAt,
    label,
    soundId,
    rampVolume,
    requireDock,
    acceptedDockIds,
    repeatsAfterZoneChange: false,
    ...overrides,
  };
}

/** "Social" holds the apps "Chatter" and "Clips", and needs a dock to unlock. */
export function buildGroup(overrides: Partial<BlockGroup> = {}): BlockGroup {
  return {
    id: "social",
    name: "Social",
    selection: createSelection({ apps: ["Chatter", "Clips"] }),
    denyRemoval: true,
    denyInstall: false,
    denyPurchases: false,
    denyMature: false,
    requireDockToUnlock: true,
    ...overrides,
  };
}

/** Blocks the default group every day from 09:00 to 17:00. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: "schedule-1",
    groupId: "social",
    days: EVERY_DAY_MASK,
    startMin: 9 * 60,
    endMin: 17 * 60,
    enabled: true,
    ...overrides,
  };
}

function buildTapSession() {
  return {
    id: "session-1",
    kind: "tap" as const,
    groupId: "social",
    startedAt: toEpochMs("04:00"),
    plannedEnd: null,
    pauses: [],
  };
}

/** A tap block of the default group since Monday 04:00. */
export function buildActiveSession(
  overrides: Partial<ActiveSession> = {},
): ActiveSession {
  return {
    ...buildTapSession(),
    state: "active",
    requireDockToCancel: false,
    ringAtEnd: false,
    ...overrides,
  };
}

/** A tap block of the default group from Monday 04:00 to 05:00. */
export function buildEndedSession(
  overrides: Partial<EndedSession> = {},
): EndedSession {
  return {
    ...buildTapSession(),
    state: "ended",
    endedAt: toEpochMs("05:00"),
    endedBy: "dock",
    ...overrides,
  };
}

/** A 25-minute timer on the default group that needs no dock. */
export function buildTimerOptions(
  overrides: Partial<TimerOptions> = {},
): TimerOptions {
  return {
    durationMin: 25,
    groupId: "social",
    requireDockToCancel: false,
    ringAtEnd: false,
    ...overrides,
  };
}

/** The default alarm, dismissed at the dock one minute after `firedAt`. */
export function buildWakeEvent(overrides: Partial<WakeEvent> = {}): WakeEvent {
  const {
    alarmId = "alarm-1",
    firedAt = toEpochMs("06:00"),
    method = "dock",
  } = overrides;
  return {
    id: `${alarmId}@${firedAt}`,
    alarmId,
    label: "Morning run",
    firedAt,
    dismissedAt: method === "missed" ? null : firedAt + MINUTE_MS,
    method,
    earlyDismissal: false,
    ...overrides,
  };
}

export function buildPassUse(overrides: Partial<PassUse> = {}): PassUse {
  return {
    id: "pass-1",
    usedAt: toEpochMs("2027-01-05 06:01"),
    reason: "Staying at a hotel",
    targetKind: "alarm",
    targetId: "alarm-1",
    isRevocation: false,
    ...overrides,
  };
}

/** An imported sound. The test phone holds its files. */
export function buildSound(overrides: Partial<Sound> = {}): Sound {
  const { id = "sound-1" } = overrides;
  return {
    id,
    name: "Birds",
    fileUri: `${id}.mp3`,
    durationSec: 12,
    builtIn: false,
    ...overrides,
  };
}

export interface StateOverrides extends Partial<
  Omit<StoredState, "settings" | "activeState">
> {
  settings?: Partial<Settings>;
  activeState?: Partial<ActiveState>;
}

/** Onboarding is complete, Hall is paired, and the first group is the default. */
export function buildState(overrides: StateOverrides = {}): StoredState {
  return {
    ...EMPTY_STATE,
    docks: [hallDock],
    ...overrides,
    settings: {
      ...DEFAULT_SETTINGS,
      onboardingCompleted: true,
      defaultGroupId: overrides.blockGroups?.[0]?.id ?? null,
      ...overrides.settings,
    },
    activeState: {
      ...EMPTY_ACTIVE_STATE,
      screenTimeWasGranted: true,
      ...overrides.activeState,
    },
  };
}
