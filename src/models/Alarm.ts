import { z } from "zod/v3";

import { dayMaskSchema, instantSchema, minuteOfDaySchema } from "./fields";

export const MAX_ALARM_COUNT = 50;
export const MAX_SLEEP_BLOCK_COUNT = 2;
export const SLEEP_BLOCK_EXTRA_MINUTES = [0, 15, 30, 60] as const;

const sleepBlockSchema = z.object({
  groupId: z.string(),
  bedtimeMin: minuteOfDaySchema,
  /** Minutes for which the group stays shielded after the dock dismissal. */
  extraMin: z.number().int().min(0).max(60),
});

export const alarmSchema = z.object({
  id: z.string(),
  hour: z.number().int().min(0).max(23),
  minute: z.number().int().min(0).max(59),
  /** 0 means once. */
  repeatDays: dayMaskSchema,
  label: z.string(),
  soundId: z.string(),
  rampVolume: z.boolean(),
  requireDock: z.boolean(),
  /** Empty means any paired dock. */
  acceptedDockIds: z.array(z.string()),
  sleepBlock: sleepBlockSchema.nullable(),
  enabled: z.boolean(),
  /** The next occurrence that is not skipped; null while disabled. */
  nextFireAt: instantSchema.nullable(),
  /** When the alarm was last saved or enabled. */
  savedAt: instantSchema,
  /** A future occurrence that does not ring. */
  skippedOccurrenceAt: instantSchema.nullable(),
  /** Whether `skippedOccurrenceAt` was set by a dock scan, which has no undo. */
  earlyDismissal: z.boolean(),
});

export type SleepBlock = z.infer<typeof sleepBlockSchema>;
export type Alarm = z.infer<typeof alarmSchema>;
export type AlarmTime = Pick<Alarm, "hour" | "minute" | "repeatDays">;

/** The fields that the alarm editor sets. */
export type AlarmInput = Omit<
  Alarm,
  | "enabled"
  | "nextFireAt"
  | "savedAt"
  | "skippedOccurrenceAt"
  | "earlyDismissal"
>;
