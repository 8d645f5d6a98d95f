import { z } from "zod/v3";

import { instantSchema } from "./fields";

export const MIN_TIMER_MINUTES = 5;
export const MAX_TIMER_MINUTES = 480;
export const PAUSE_MINUTES = [5, 15, 30] as const;

const sessionBaseSchema = z.object({
  id: z.string(),
  kind: z.enum(["tap", "scheduled", "timer"]),
  /** Null for a timer that blocks nothing. */
  groupId: z.string().nullable(),
  startedAt: instantSchema,
  /** Null if the session does not end by itself. */
  plannedEnd: instantSchema.nullable(),
  /** Includes the running pause, whose `endMs` is in the future. */
  pauses: z.array(z.object({ startMs: instantSchema, endMs: instantSchema })),
});

export const activeSessionSchema = sessionBaseSchema.extend({
  state: z.literal("active"),
  /** Always false unless `kind` is "timer". */
  requireDockToCancel: z.boolean(),
  /** Always false unless `kind` is "timer". */
  ringAtEnd: z.boolean(),
});

export const endedSessionSchema = sessionBaseSchema.extend({
  state: z.literal("ended"),
  endedAt: instantSchema,
  endedBy: z.enum(["dock", "expiry", "pass", "scheduleEnd", "cancel"]),
});

export const timerOptionsSchema = z.object({
  durationMin: z.number(),
  groupId: z.string().nullable(),
  requireDockToCancel: z.boolean(),
  ringAtEnd: z.boolean(),
});

export type ActiveSession = z.infer<typeof activeSessionSchema>;
export type EndedSession = z.infer<typeof endedSessionSchema>;
export type Session = ActiveSession | EndedSession;
export type TimerOptions = z.infer<typeof timerOptionsSchema>;
