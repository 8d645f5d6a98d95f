import { z } from "zod/v3";

import { timerOptionsSchema } from "./Session";

export const MAX_PASS_ALLOWANCE = 5;
export const EDIT_LOCK_MINUTES = [0, 30, 60, 480] as const;

export const settingsSchema = z.object({
  passAllowance: z.number().int().min(0).max(MAX_PASS_ALLOWANCE),
  defaultGroupId: z.string().nullable(),
  /** Minutes before a dock alarm in which changes need a scan; 0 is off. */
  editLock: z.number().int().min(0),
  appearance: z.enum(["system", "light", "dark"]),
  onboardingCompleted: z.boolean(),
  /** Prefills the timer form; null until a timer has been started. */
  lastTimerOptions: timerOptionsSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  passAllowance: 3,
  defaultGroupId: null,
  editLock: 0,
  appearance: "system",
  onboardingCompleted: false,
  lastTimerOptions: null,
};
