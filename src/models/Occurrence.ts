import { z } from "zod/v3";

import { instantSchema } from "./fields";

/**
 * One ring of an alarm, a timer or the test alarm. It copies what ringing needs
 * from its source, so it can be ended while the source is unreadable.
 */
export const occurrenceSchema = z.object({
  source: z.enum(["alarm", "timer", "test"]),
  /** The id of the alarm or of the timer session. */
  sourceId: z.string(),
  firedAt: instantSchema,
  /** Equals `firedAt` until the first interaction. */
  lastInteractionAt: instantSchema,
  label: z.string(),
  soundId: z.string(),
  rampVolume: z.boolean(),
  requireDock: z.boolean(),
  acceptedDockIds: z.array(z.string()),
  /** Whether the alarm already fired on this date in another time zone. */
  repeatsAfterZoneChange: z.boolean(),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;
