import { getMinuteOfDay } from "../src/core/time/getNextOccurrence";
import {
  getLocalTime,
  resolveLocalTime,
  type ZonedInstant,
} from "../src/core/time/localTime";
import { getWeekday, hasWeekday } from "../src/core/time/weekdays";
import { EMPTY_ACTIVE_STATE } from "../src/models/ActiveState";
import type { Alarm } from "../src/models/Alarm";
import type { EndedSession } from "../src/models/Session";
import { DEFAULT_SETTINGS } from "../src/models/Settings";
import type { StoredValues } from "../src/models/StoredState";
import type { WakeEvent } from "../src/models/WakeEvent";
import { SAMPLE_TAG_UIDS } from "./phone/sampleTags";
import {
  createAlarms,
  GROUPS,
  NIGHT_SCHEDULE,
  WORK_SCHEDULE,
} from "./sampleRecords";

const HISTORY_DAY_COUNT = 30;
const PASS_DAYS_AGO = 5;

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

/** Returns two docks, four alarms, three groups and 30 days of history. */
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
