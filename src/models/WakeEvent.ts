import { z } from "zod/v3";

import { instantSchema } from "./fields";

export const wakeEventSchema = z.object({
  /** `<alarmId>@<occurrence instant>`, so an occurrence has at most one event. */
  id: z.string(),
  alarmId: z.string(),
  /** Copied from the alarm, because history outlives it. */
  label: z.string(),
  firedAt: instantSchema,
  /** Null if `method` is "missed". */
  dismissedAt: instantSchema.nullable(),
  method: z.enum(["dock", "stop", "pass", "missed"]),
  /** Whether a scan dismissed the occurrence before it rang. */
  earlyDismissal: z.boolean(),
});

export type WakeEvent = z.infer<typeof wakeEventSchema>;
