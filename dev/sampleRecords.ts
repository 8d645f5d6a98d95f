import { getNextOccurrence } from "../src/core/time/getNextOccurrence";
import type { ZonedInstant } from "../src/core/time/localTime";
import {
  EVERY_DAY_MASK,
  WEEKDAYS_MASK,
  WEEKEND_MASK,
} from "../src/core/time/weekdays";
import type { Alarm, AlarmTime } from "../src/models/Alarm";
import type { BlockGroup } from "../src/models/BlockGroup";
import type { Schedule } from "../src/models/Schedule";
import {
  createSelection,
  SAMPLE_APPS,
  SAMPLE_WEB_DOMAINS,
} from "./phone/selections";

const GROUP_DEFAULTS = {
  denyRemoval: true,
  denyInstall: false,
  denyPurchases: false,
  denyMature: false,
  requireDockToUnlock: true,
};

export const GROUPS: BlockGroup[] = [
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

export const WORK_SCHEDULE: Schedule = {
  id: "work",
  groupId: "social",
  days: WEEKDAYS_MASK,
  startMin: 9 * 60,
  endMin: 17 * 60,
  enabled: true,
};
export const NIGHT_SCHEDULE: Schedule = {
  id: "night",
  groupId: "late-night",
  days: EVERY_DAY_MASK,
  startMin: 23 * 60,
  endMin: 7 * 60,
  enabled: true,
};

export function createAlarms(now: ZonedInstant, savedAt: number): Alarm[] {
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
