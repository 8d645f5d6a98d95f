import fc from "fast-check";

import { DEFAULT_SOUND } from "../../../src/core/sounds/builtInSounds";
import { SLEEP_BLOCK_EXTRA_MINUTES } from "../../../src/models/Alarm";

export const ALARM_IDS = ["alarm-0", "alarm-1", "alarm-2", "alarm-3"];
export const GROUP_IDS = ["group-0", "group-1", "group-2"];

export type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** True in one of `count` cases. It shrinks to false. */
export function oneIn(count: number) {
  return fc.nat(count - 1).map((value) => value === count - 1);
}

/** Mostly times that collide with each other, with midnight and with DST changes. */
const minuteOfDay = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(360, 361, 370, 380, 385, 420) },
  { weight: 2, arbitrary: fc.constantFrom(0, 110, 120, 150, 170, 210, 1430) },
  fc.nat(1439),
);

const dayMask = fc.oneof(
  fc.constantFrom(0b1111111, 0b0111110, 0b1000001, 0b0000001),
  fc.integer({ min: 1, max: 127 }),
);

const groupId = fc.constantFrom(...GROUP_IDS);

const sleepBlock = fc.record({
  groupId,
  sleepMin: fc.constantFrom(480, 15, 90, 960),
  extraMin: fc.constantFrom(...SLEEP_BLOCK_EXTRA_MINUTES),
});

/** The fields of the alarm editor, except for the id. */
export const alarmFields = fc
  .record({
    minuteOfDay,
    repeatDays: fc.oneof({ weight: 3, arbitrary: dayMask }, fc.constant(0)),
    isPlain: oneIn(3),
    acceptedDockIds: fc.constantFrom([], ["hall"], ["desk"], ["hall", "desk"]),
    sleep: fc.option(sleepBlock, { freq: 2 }),
    rampVolume: oneIn(4),
  })
  .map(({ minuteOfDay: alarmMin, isPlain, sleep, ...fields }) => ({
    ...fields,
    hour: Math.floor(alarmMin / 60),
    minute: alarmMin % 60,
    label: "",
    soundId: DEFAULT_SOUND.id,
    requireDock: !isPlain,
    acceptedDockIds: isPlain ? [] : [...fields.acceptedDockIds],
    sleepBlock:
      sleep && !isPlain && fields.repeatDays !== 0
        ? {
            groupId: sleep.groupId,
            bedtimeMin: (alarmMin - sleep.sleepMin + 1440) % 1440,
            extraMin: sleep.extraMin,
          }
        : null,
  }));

export const scheduleFields = fc
  .record({
    days: dayMask,
    startMin: minuteOfDay,
    durationMin: fc.constantFrom(480, 15, 60, 900, 1435, 1440),
  })
  .map(({ days, startMin, durationMin }) => ({
    days,
    // Only a window from midnight to midnight lasts a whole day.
    startMin: durationMin === 1440 ? 0 : startMin,
    endMin: durationMin === 1440 ? 0 : (startMin + durationMin) % 1440,
    enabled: true,
  }));

export const groupFields = fc.record({
  requireDockToUnlock: oneIn(3).map((isOptional) => !isOptional),
  schedules: fc.array(scheduleFields, { maxLength: 2 }),
});

export const timerOptions = fc.record({
  durationMin: fc.constantFrom(25, 5, 120, 480),
  groupId: fc.option(groupId, { freq: 4 }),
  requireDockToCancel: fc.boolean(),
  ringAtEnd: fc.boolean(),
});
