import fc from "fast-check";

import { SAMPLE_TAG_UIDS } from "../../../dev/phone/sampleTags";
import { PAUSE_MINUTES } from "../../../src/models/Session";
import { EDIT_LOCK_MINUTES } from "../../../src/models/Settings";
import {
  alarmFields,
  groupFields,
  timerOptions,
  type ValueOf,
} from "./records";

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

export const userAction = fc.oneof(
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

export const ringingAction = fc.oneof(
  defineAction(4, ["dismissWithDock"]),
  defineAction(3, ["stopRinging", "spendPassOnRinging", "openApp"]),
);

export const imminentAction = fc.oneof(
  defineAction(3, ["dismissEarly"]),
  defineAction(2, [
    "skipNextOccurrence",
    "toggleAlarm",
    "deleteAlarm",
    "stopSession",
  ]),
);

export const sessionAction = fc.oneof(
  defineAction(3, ["stopSession", "openApp"]),
  defineAction(1, ["unpairDock"]),
);

export type UserAction = ValueOf<typeof userAction | typeof ringingAction>;
