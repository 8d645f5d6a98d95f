import { createSelection } from "../../../dev/phone/selections";
import type { ScheduledNotification } from "../../../src/core/platform/NotificationScheduler";
import type { AlarmPlan, SystemAlarm } from "../../../src/models/AlarmPlan";
import type { GroupPlan } from "../../../src/models/BlockPlan";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { createTestPhone } from "../../support/createTestPhone";
import { MINUTE_MS, toEpochMs } from "../../support/time";

/** Returns the fakes of one launch, with no app behind them. */
export async function openFakes(options?: PhoneOptions) {
  const phone = createTestPhone(options);
  await phone.openApp();
  return { phone, ...phone.dependencies! };
}

export function buildNotification(
  overrides: Partial<ScheduledNotification> = {},
): ScheduledNotification {
  return {
    id: "first",
    fireAtMs: toEpochMs("06:00"),
    title: "Alarm",
    body: "Get up",
    soundFileName: null,
    interruptionLevel: "timeSensitive",
    presentInForeground: false,
    ...overrides,
  };
}

export function buildSystemAlarm(
  overrides: Partial<SystemAlarm> = {},
): SystemAlarm {
  return {
    id: "weekly",
    role: "occurrence",
    schedule: { kind: "weekly", hour: 6, minute: 0, weekdays: [1, 2] },
    title: "Work",
    soundFileName: "pulse.wav",
    openButtonTitle: "Scan dock",
    requireDock: true,
    ...overrides,
  };
}

export function buildAlarmPlan(alarms: SystemAlarm[]): AlarmPlan {
  return {
    alarms,
    endedThroughMs: toEpochMs("05:00"),
    ringing: null,
    followUpDelayMs: 15_000,
    missedTimeoutMs: 30 * MINUTE_MS,
    plainNotificationIdPrefix: "plain-",
  };
}

/** Shields "Chatter" on Monday from 09:00 to 17:00. */
export function buildGroupPlan(overrides: Partial<GroupPlan> = {}): GroupPlan {
  return {
    groupId: "social",
    selectionToken: createSelection({ apps: ["Chatter"] }).token,
    restrictions: {
      denyRemoval: true,
      denyInstall: false,
      denyPurchases: false,
      denyMature: false,
      requireAutomaticTime: false,
    },
    weeklyRanges: [{ startMinute: 33 * 60, endMinute: 41 * 60 }],
    blockedIntervals: [],
    releasedIntervals: [],
    pause: null,
    ...overrides,
  };
}
