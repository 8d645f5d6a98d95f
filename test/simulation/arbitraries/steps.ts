import fc from "fast-check";

import {
  HISTORY_KEYS,
  LAUNCH_KEYS,
} from "../../../src/core/storage/storageKeys";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../support/time";
import {
  imminentAction,
  ringingAction,
  sessionAction,
  userAction,
} from "./actions";
import { oneIn, type ValueOf } from "./records";

export const TIME_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Europe/London",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Asia/Kathmandu",
];

const systemStop = fc.record({
  name: fc.constant("pressSystemStop"),
  skipsIntent: oneIn(4),
});

/** Events that the app is required to handle alike, whether it is open or closed. */
const benignEvent = fc.oneof(
  fc.record({ name: fc.constant("replayStopIntent") }),
  fc.record({
    name: fc.constant("setAudioSettings"),
    isSilent: fc.boolean(),
    mediaVolume: fc.constantFrom(1, 0),
  }),
);

const storageKey = fc.constantFrom(
  ...LAUNCH_KEYS,
  ...HISTORY_KEYS,
  "alarms",
  "activeState",
);

const disruption = fc.oneof(
  fc.record({
    name: fc.constant("setTimeZone"),
    timeZone: fc.constantFrom(...TIME_ZONES),
  }),
  fc.record({
    name: fc.constant("shiftClock"),
    offsetMs: fc.constantFrom(
      -10 * MINUTE_MS,
      -3 * HOUR_MS,
      -9 * DAY_MS,
      10 * MINUTE_MS,
      3 * HOUR_MS,
      40 * DAY_MS,
    ),
  }),
  fc.record({
    name: fc.constant("togglePermission"),
    permission: fc.constantFrom("notifications", "systemAlarms", "screenTime"),
  }),
  fc.record({ name: fc.constant("failReads"), key: storageKey }),
  fc.record({ name: fc.constant("failWrites"), key: storageKey }),
  fc.record({
    name: fc.constant("failDeviceCall"),
    callName: fc.constantFrom(
      "keyValueStore.setMany",
      "notificationScheduler.schedule",
      "screenTimeGate.applyShield",
      "screenTimeGate.setBlockPlan",
      "systemAlarmScheduler.scheduleAlarm",
      "systemAlarmScheduler.trimStopLog",
    ),
  }),
);

/** Most waits end next to an instant at which the state changes by itself. */
const wait = fc.oneof(
  fc.record({
    until: fc.constant("now"),
    offsetMs: fc.constantFrom(
      0,
      20 * SECOND_MS,
      2 * MINUTE_MS,
      12 * MINUTE_MS,
      25 * MINUTE_MS,
      5 * HOUR_MS,
      2 * DAY_MS,
    ),
  }),
  fc.record({
    until: fc.constantFrom("nextFiring", "nextFiring", "nextDueInstant"),
    offsetMs: fc.constantFrom(
      0,
      5 * SECOND_MS,
      MINUTE_MS,
      6 * MINUTE_MS,
      21 * MINUTE_MS,
      -10 * SECOND_MS,
      -25 * MINUTE_MS,
    ),
  }),
);

/**
 * Unless it is null, `ringingEvent` replaces `event` while anything rings, and
 * `imminentEvent` does in the half hour before.
 */
export const benignStep = fc.record({
  wait,
  event: fc.oneof({ weight: 12, arbitrary: userAction }, benignEvent),
  imminentEvent: fc.option(imminentAction, { freq: 2 }),
  ringingEvent: fc.option(fc.oneof(ringingAction, ringingAction, systemStop)),
});

/** `disruptionWeight` is relative to a weight of 15 for the user's actions. */
export function createStep(disruptionWeight: number) {
  return fc.record({
    wait,
    event: fc.oneof(
      { weight: 15, arbitrary: userAction },
      { weight: disruptionWeight, arbitrary: disruption },
      benignEvent,
    ),
    imminentEvent: fc.option(imminentAction, { freq: 2 }),
    ringingEvent: fc.option(
      fc.oneof(
        { weight: 9, arbitrary: ringingAction },
        { weight: 9, arbitrary: systemStop },
        { weight: disruptionWeight, arbitrary: disruption },
      ),
    ),
    /** Whether the injected faults end before the event. */
    clearsFaults: oneIn(3),
    /** Every step of a command is a device call, so `callCount` can crash between any two. */
    crash: fc.oneof(
      { weight: 9, arbitrary: fc.constant(null) },
      fc.record({
        during: fc.constantFrom("command", "command", "launch"),
        callCount: fc.oneof(fc.nat(12), fc.nat(80)),
      }),
    ),
    /** Follows without a wait, while a new timer runs or a new fault is in force. */
    nextAction: fc.option(sessionAction, { freq: 4 }),
    exit: fc.oneof(
      { weight: 7, arbitrary: fc.constantFrom("close", "background") },
      fc.constant("none"),
    ),
  });
}

export type PhoneEvent = ValueOf<
  typeof systemStop | typeof benignEvent | typeof disruption
>;
export type BenignStep = ValueOf<typeof benignStep>;
export type Wait = ValueOf<typeof wait>;
export type Step = ValueOf<ReturnType<typeof createStep>>;
