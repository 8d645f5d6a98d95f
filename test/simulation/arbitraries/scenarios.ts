import fc from "fast-check";

import { MAX_SLEEP_BLOCK_COUNT } from "../../../src/models/Alarm";
import { MAX_SCHEDULE_COUNT } from "../../../src/models/Schedule";
import { EDIT_LOCK_MINUTES } from "../../../src/models/Settings";
import {
  buildAlarm,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { DAY_MS, MINUTE_MS } from "../../support/time";
import {
  ALARM_IDS,
  alarmFields,
  GROUP_IDS,
  groupFields,
  oneIn,
  scheduleFields,
  type ValueOf,
} from "./records";
import { benignStep, createStep, TIME_ZONES } from "./steps";

/** Days before a DST change in each zone, a month's end and a year's end. */
const START_DATES: Record<string, string[]> = {
  "Europe/Berlin": ["2027-03-25", "2027-10-28"],
  "America/New_York": ["2027-03-11", "2027-11-04"],
  "Europe/London": ["2027-03-25", "2027-10-28"],
  "Australia/Lord_Howe": ["2027-04-01", "2027-09-30"],
  "America/Santiago": ["2027-04-01", "2027-09-02"],
  "Asia/Kathmandu": ["2027-12-29", "2028-02-26"],
};

const setup = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  dateIndex: fc.nat(1),
  startOffsetMin: fc.nat((2 * DAY_MS) / MINUTE_MS),
  alarms: fc.array(alarmFields, { minLength: 1, maxLength: 3 }),
  groups: fc.tuple(groupFields, groupFields, groupFields),
  /** Fills the schedule limit, which the activity limit is derived from. */
  extraSchedules: fc.oneof(
    {
      weight: 14,
      arbitrary: fc.constant<ValueOf<typeof scheduleFields>[]>([]),
    },
    fc.uniqueArray(scheduleFields, {
      minLength: 16,
      maxLength: 16,
      selector: ({ startMin, endMin }) => `${startMin}-${endMin}`,
    }),
  ),
  passAllowance: fc.nat(2),
  editLock: fc.constantFrom(...EDIT_LOCK_MINUTES),
  deniesSystemAlarms: oneIn(6),
  areCriticalAlertsAllowed: fc.boolean(),
});

export const scenario = fc.record({
  setup,
  callbackOffsetMs: fc.constantFrom(0, 0, -10_000, 20_000, 4 * MINUTE_MS),
  repeatsCallbacks: oneIn(3),
  /** After the steps, the app stays closed until this many week boundaries have passed. */
  closedWeekCount: fc.constantFrom(2, 3, 3),
  steps: fc.oneof(
    ...[1, 4, 15].map((weight) =>
      fc.array(createStep(weight), { maxLength: 30, size: "max" }),
    ),
  ),
});

export const benignScenario = fc.record({
  setup,
  steps: fc.array(benignStep, { maxLength: 30, size: "max" }),
});

export function createPhoneOptions(
  values: ValueOf<typeof setup>,
): PhoneOptions {
  const { timeZone, passAllowance, editLock, areCriticalAlertsAllowed } =
    values;
  const now =
    Date.parse(START_DATES[timeZone][values.dateIndex]) +
    values.startOffsetMin * MINUTE_MS;
  const alarms = values.alarms.map((fields, index) =>
    buildAlarm({
      ...fields,
      id: ALARM_IDS[index],
      sleepBlock: index < MAX_SLEEP_BLOCK_COUNT ? fields.sleepBlock : null,
      savedAt: now,
      nextFireAt: null,
    }),
  );
  const sleepBlockCount = alarms.filter((alarm) => alarm.sleepBlock).length;
  const schedules = [
    ...values.groups.flatMap((group, index) =>
      group.schedules.map((fields) => ({
        ...fields,
        groupId: GROUP_IDS[index],
      })),
    ),
    ...values.extraSchedules.map((fields) => ({
      ...fields,
      groupId: GROUP_IDS[2],
    })),
  ]
    .slice(0, MAX_SCHEDULE_COUNT - sleepBlockCount)
    .map((fields, index) => ({ ...fields, id: `schedule-${index}` }));
  return {
    now,
    timeZone,
    permissions: {
      systemAlarms: values.deniesSystemAlarms ? "denied" : "granted",
    },
    settings: { areCriticalAlertsAllowed },
    state: {
      docks: [hallDock, deskDock],
      alarms,
      blockGroups: values.groups.map(({ requireDockToUnlock }, index) =>
        buildGroup({ id: GROUP_IDS[index], requireDockToUnlock }),
      ),
      schedules,
      settings: { passAllowance, editLock },
    },
  };
}
