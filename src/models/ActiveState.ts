import { z } from "zod/v3";

import { instantSchema } from "./fields";
import { occurrenceSchema } from "./Occurrence";
import { activeSessionSchema, endedSessionSchema } from "./Session";
import { wakeEventSchema } from "./WakeEvent";

/** Everything in progress. Launch reads this record and no history. */
export const activeStateSchema = z.object({
  // Two cursors, because each stops advancing while its keys are unreadable.
  alarmsAdvancedTo: instantSchema.nullable(),
  blocksAdvancedTo: instantSchema.nullable(),

  /** The `stoppedAtMs` of the newest stop log entry that has been applied. */
  lastAppliedStopAt: instantSchema.nullable(),
  ringingOccurrences: z.array(occurrenceSchema),
  /** The test alarm, until it fires. */
  testOccurrence: occurrenceSchema.nullable(),
  /** The most recent firing of each alarm, by alarm id. */
  lastFirings: z.record(
    z.object({ firedAt: instantSchema, timeZone: z.string() }),
  ),

  sessions: z.array(activeSessionSchema),
  /** Parts of schedule windows that were ended by a scan, a pass or Stop. */
  releasedWindows: z.array(
    z.object({
      groupId: z.string(),
      startMs: instantSchema,
      endMs: instantSchema,
    }),
  ),
  /** Sleep block ends that differ from the default. Null `endMs` means no block. */
  sleepWindowOverrides: z.array(
    z.object({
      alarmId: z.string(),
      occurrenceAt: instantSchema,
      endMs: instantSchema.nullable(),
    }),
  ),
  /** Distinguishes a revocation from access that was never granted. */
  screenTimeWasGranted: z.boolean(),
  hasRevocationWarning: z.boolean(),

  // Ended records that have not been appended to their history key yet.
  pendingWakeEvents: z.array(wakeEventSchema),
  pendingSessions: z.array(endedSessionSchema),
});

export type ActiveState = z.infer<typeof activeStateSchema>;

export const EMPTY_ACTIVE_STATE: ActiveState = {
  alarmsAdvancedTo: null,
  blocksAdvancedTo: null,
  lastAppliedStopAt: null,
  ringingOccurrences: [],
  testOccurrence: null,
  lastFirings: {},
  sessions: [],
  releasedWindows: [],
  sleepWindowOverrides: [],
  screenTimeWasGranted: false,
  hasRevocationWarning: false,
  pendingWakeEvents: [],
  pendingSessions: [],
};
