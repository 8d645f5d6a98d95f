import { z } from "zod/v3";

import { dayMaskSchema, minuteOfDaySchema } from "./fields";

/** Includes sleep blocks. Each takes one of the 20 activities that iOS allows. */
export const MAX_SCHEDULE_COUNT = 16;
export const MIN_WINDOW_MINUTES = 15;

export const scheduleSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  /** The days on which a window starts. */
  days: dayMaskSchema,
  startMin: minuteOfDaySchema,
  /** A value below `startMin` is on the next day. 0 is the following midnight. */
  endMin: minuteOfDaySchema,
  enabled: z.boolean(),
});

export type Schedule = z.infer<typeof scheduleSchema>;
