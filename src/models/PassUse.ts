import { z } from "zod/v3";

import { countCharacters, instantSchema } from "./fields";

export const MIN_REASON_LENGTH = 3;
export const MAX_REASON_LENGTH = 200;

export const reasonInputSchema = z
  .string()
  .trim()
  .refine(
    (text) => countCharacters(text) >= MIN_REASON_LENGTH,
    "reasonTooShort",
  )
  .refine(
    (text) => countCharacters(text) <= MAX_REASON_LENGTH,
    "reasonTooLong",
  );

export const passUseSchema = z.object({
  id: z.string(),
  usedAt: instantSchema,
  reason: z.string(),
  targetKind: z.enum(["alarm", "block", "timer"]),
  targetId: z.string(),
  /** Logs a session that a Screen Time revocation ended. It spends no pass. */
  isRevocation: z.boolean(),
});

export type PassUse = z.infer<typeof passUseSchema>;

/** What a pass ends: all ringing occurrences, or one block or timer session. */
export type PassTarget =
  { kind: "ringing" } | { kind: "session"; sessionId: string };
