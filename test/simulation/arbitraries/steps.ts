import fc from "fast-check";

import { SAMPLE_TAG_UIDS } from "../../../dev/phone/sampleTags";
import {
  HISTORY_KEYS,
  LAUNCH_KEYS,
} from "../../../src/core/storage/storageKeys";
import { PAUSE_MINUTES } from "../../../src/models/Session";
import { EDIT_LOCK_MINUTES } from "../../../src/models/Settings";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../support/time";
import {
  alarmFields,
  groupFields,
  oneIn,
  timerOptions,
  type ValueOf,
} from "./records";

export const TIME_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Europe/London",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Asia/Kathmandu",
];

const { Hall, Desk, Unknown } = SAMPLE_TAG_UIDS;

/** `index` selects the record that an action applies to. A null `tagUid` is no scan. */
function defineAction<const Name extends string, Fields>(
  weight: number,
  names: Name[],
  fields = {} as { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const target = fc.record({
    name: fc.constantFrom(...names),
    index: fc.nat(11),
    tagUid: fc.constantFrom(Hall, Hall, Desk, Unknown, null),
  });
  const arbitrary = fc
    .tuple(target, fc.record<Fields>(fields))
    .map((parts) => ({ ...parts[0], ...parts[1] }));
  return { weight, arbitrary };
}

const userAction = fc.oneof(
  defineAction(5, ["saveAlarm"], { alarm: alarmFields }),
  defineAction(3, ["saveGroup"], { group: groupFields }),
  defineAction(3, ["startTimer"], { timer: timerOptions }),
  defineAction(3, ["pauseSession"], {
    durationMin: fc.constantFrom(...PAUSE_MINUTES),
  }),
  defineAction(1, ["setPassAllowance"], { passCount: fc.nat(5) }),
  defineAction(1, ["setEditLock"], {
    editLock: fc.constantFrom(...EDIT_LOCK_MINUTES),
  }),
  defineAction(8, ["skipNextOccurrence", "dismissEarly", "stopSession"]),
  defineAction(10, [
    "toggleAlarm",
    "undoSkip",
    "blockGroup",
    "blockWithDock",
    "unblockAllWithDock",
    "spendPassOnSession",
    "startTestAlarm",
  ]),
  defineAction(5, [
    "deleteAlarm",
    "deleteGroup",
    "resumeSession",
    "cancelTestAlarm",
    "pairDock",
    "unpairDock",
  ]),
  defineAction(3, ["openApp", "retryStorage"]),
);

const ringingAction = fc.oneof(
  defineAction(4, ["dismissWithDock"]),
  defineAction(3, ["stopRinging", "spendPassOnRinging", "openApp"]),
);

const imminentAction = fc.oneof(
  defineAction(3, ["dismissEarly"]),
  defineAction(2, [
    "skipNextOccurrence",
    "toggleAlarm",
    "deleteAlarm",
    "stopSession",
  ]),
);

const sessionAction = fc.oneof(
  defineAction(3, ["stopSession", "openApp"]),
  defineAction(1, ["unpairDock"]),
);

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
    /** Every step of a command is a device call, so this places a crash between any two. */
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

export type UserAction = ValueOf<typeof userAction | typeof ringingAction>;
export type PhoneEvent = ValueOf<
  typeof systemStop | typeof benignEvent | typeof disruption
>;
export type BenignStep = ValueOf<typeof benignStep>;
export type Wait = ValueOf<typeof wait>;
export type Step = ValueOf<ReturnType<typeof createStep>>;
