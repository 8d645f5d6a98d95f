import {
  getMinuteOfDay,
  getNextOccurrence,
} from "../src/core/time/getNextOccurrence";
import {
  getLocalTime,
  resolveLocalTime,
  type ZonedInstant,
} from "../src/core/time/localTime";
import {
  EVERY_DAY_MASK,
  getWeekday,
  hasWeekday,
  WEEKDAYS_MASK,
  WEEKEND_MASK,
} from "../src/core/time/weekdays";
import { EMPTY_ACTIVE_STATE } from "../src/models/ActiveState";
import type { Alarm, AlarmTime } from "../src/models/Alarm";
import type { BlockGroup } from "../src/models/BlockGroup";
import type { Schedule } from "../src/models/Schedule";
import type { EndedSession } from "../src/models/Session";
import { DEFAULT_SETTINGS } from "../src/models/Settings";
import type { StoredValues } from "../src/models/StoredState";
import type { WakeEvent } from "../src/models/WakeEvent";
import { SAMPLE_TAG_UIDS } from "./phone/sampleTags";
import {
  createSelection,
  SAMPLE_APPS,
  SAMPLE_WEB_DOMAINS,
} from "./phone/selections";

const HISTORY_DAY_COUNT = 30;
const PASS_DAYS_AGO = 5;

const GROUP_DEFAULTS = {
  denyRemoval: true,
  denyInstall: false,
  denyPurchases: false,
  denyMature: false,
  requireDockToUnlock: true,
};

const GROUPS: BlockGroup[] = [
  {
    ...GROUP_DEFAULTS,
    id: "social",
    name: "Social",
    selection: createSelection({
      apps: SAMPLE_APPS.Social,
      webDomains: SAMPLE_WEB_DOMAINS,
    }),
  },
  {
    ...GROUP_DEFAULTS,
    id: "late-night",
    name: "Late night",
    selection: createSelection({ categories: ["Entertainment", "Games"] }),
    denyInstall: true,
  },
  {
    ...GROUP_DEFAULTS,
    id: "games",
    name: "Games",
    selection: createSelection({ categories: ["Games"] }),
    denyPurchases: true,
    requireDockToUnlock: false,
  },
];

const WORK_SCHEDULE: Schedule = {
  id: "work",
  groupId: "social",
  days: WEEKDAYS_MASK,
  startMin: 9 * 60,
  endMin: 17 * 60,
  enabled: true,
};
const NIGHT_SCHEDULE: Schedule = {
  id: "night",
  groupId: "late-night",
  days: EVERY_DAY_MASK,
  startMin: 23 * 60,
  endMin: 7 * 60,
  enabled: true,
};

function createAlarms(now: ZonedInstant, savedAt: number): Alarm[] {
  const createAlarm = (
    fields: AlarmTime & Pick<Alarm, "id" | "label"> & Partial<Alarm>,
  ): Alarm => ({
    soundId: "first-light",
    rampVolume: true,
    requireDock: false,
    acceptedDockIds: [],
    sleepBlock: null,
    enabled: true,
    nextFireAt: getNextOccurrence(fields, now.epochMs, now.timeZone),
    savedAt,
    skippedOccurrenceAt: null,
    earlyDismissal: false,
    ...fields,
  });
  return [
    createAlarm({
      id: "morning-run",
      label: "Morning run",
      hour: 6,
      minute: 30,
      repeatDays: WEEKDAYS_MASK,
      requireDock: true,
      acceptedDockIds: ["hall"],
      sleepBlock: { groupId: "social", bedtimeMin: 23 * 60, extraMin: 15 },
    }),
    createAlarm({
      id: "slow-start",
      label: "Slow start",
      hour: 8,
      minute: 45,
      repeatDays: WEEKEND_MASK,
      requireDock: true,
    }),
    createAlarm({
      id: "nap",
      label: "Nap",
      hour: 14,
      minute: 20,
      repeatDays: 0,
      enabled: false,
      nextFireAt: null,
    }),
    createAlarm({
      id: "lights-out",
      label: "Lights out",
      hour: 22,
      minute: 30,
      repeatDays: EVERY_DAY_MASK,
      soundId: "drift",
    }),
  ];
}

function createWakeEvent(
  alarm: Alarm,
  firedAt: number,
  daysAgo: number,
): WakeEvent {
  const isMissed = daysAgo % 11 === 3;
  const dismissalMethod = daysAgo === PASS_DAYS_AGO ? "pass" : "dock";
  return {
    id: `${alarm.id}@${firedAt}`,
    alarmId: alarm.id,
    label: alarm.label,
    firedAt,
    dismissedAt: isMissed
      ? null
      : firedAt + (35 + ((daysAgo * 37) % 80)) * 1000,
    method: isMissed ? "missed" : dismissalMethod,
    earlyDismissal: false,
  };
}

/** Returns a well-used app: two docks, four alarms, three groups and 30 days of history. */
export function createSampleData(now: ZonedInstant): StoredValues {
  const today = getLocalTime(now).dayNumber;
  const resolveTime = (daysAgo: number, minuteOfDay: number) =>
    resolveLocalTime({ dayNumber: today - daysAgo, minuteOfDay }, now.timeZone);
  const installedAt = resolveTime(HISTORY_DAY_COUNT + 1, 20 * 60);
  const alarms = createAlarms(now, installedAt);

  const wakeEvents: WakeEvent[] = [];
  const sessions: EndedSession[] = [];
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const weekday = getWeekday(today - daysAgo);
    for (const alarm of alarms) {
      if (alarm.requireDock && hasWeekday(alarm.repeatDays, weekday)) {
        wakeEvents.push(
          createWakeEvent(
            alarm,
            resolveTime(daysAgo, getMinuteOfDay(alarm)),
            daysAgo,
          ),
        );
      }
    }
    const isWorkday = hasWeekday(WORK_SCHEDULE.days, weekday);
    const earlyEndMinutes = (daysAgo % 3) * 45;
    const endedAt = resolveTime(
      daysAgo,
      (isWorkday ? WORK_SCHEDULE.endMin : 12 * 60) - earlyEndMinutes,
    );
    sessions.push({
      id: `session-${daysAgo}`,
      state: "ended",
      kind: isWorkday ? "scheduled" : "tap",
      groupId: "social",
      startedAt: resolveTime(daysAgo, WORK_SCHEDULE.startMin),
      plannedEnd: isWorkday ? resolveTime(daysAgo, WORK_SCHEDULE.endMin) : null,
      pauses: [],
      endedAt,
      endedBy: isWorkday && earlyEndMinutes === 0 ? "scheduleEnd" : "dock",
    });
  }

  return {
    docks: [
      {
        id: "hall",
        name: "Hall",
        tagUid: SAMPLE_TAG_UIDS.Hall,
        pairedAt: installedAt,
        groupId: null,
      },
      {
        id: "desk",
        name: "Desk",
        tagUid: SAMPLE_TAG_UIDS.Desk,
        pairedAt: installedAt,
        groupId: null,
      },
    ],
    sounds: [],
    alarms,
    blockGroups: GROUPS,
    schedules: [WORK_SCHEDULE, NIGHT_SCHEDULE],
    passUses: wakeEvents
      .filter(({ method }) => method === "pass")
      .map(({ id, alarmId, firedAt, dismissedAt }) => ({
        id,
        usedAt: dismissedAt ?? firedAt,
        reason: "Staying at a hotel tonight",
        targetKind: "alarm",
        targetId: alarmId,
        isRevocation: false,
      })),
    settings: {
      ...DEFAULT_SETTINGS,
      defaultGroupId: "social",
      onboardingCompleted: true,
      lastTimerOptions: {
        durationMin: 25,
        groupId: "social",
        requireDockToCancel: true,
        ringAtEnd: false,
      },
    },
    activeState: { ...EMPTY_ACTIVE_STATE, screenTimeWasGranted: true },
    wakeEvents: wakeEvents.filter(
      ({ firedAt, dismissedAt }) => (dismissedAt ?? firedAt) < now.epochMs,
    ),
    sessions: sessions.filter(({ endedAt }) => endedAt < now.epochMs),
  };
}
