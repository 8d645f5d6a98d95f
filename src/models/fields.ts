import { z } from "zod/v3";

/** Maximum length of a label or a name, in Unicode code points. */
export const MAX_NAME_LENGTH = 40;

/** Counts Unicode code points, so that a surrogate pair has length 1. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.number().int();

/** Bit 0 is Sunday and bit 6 is Saturday. */
export const dayMaskSchema = z.number().int().min(0).max(127);

/** Minutes since local midnight. */
export const minuteOfDaySchema = z.number().int().min(0).max(1439);

// The messages of the input schemas are refusal codes (see Refusal.ts), so that
// a form and a command report the same violation with the same text.

export const labelInputSchema = z
  .string()
  .trim()
  .refine((text) => countCharacters(text) <= MAX_NAME_LENGTH, "nameTooLong");

export const nameInputSchema = labelInputSchema.refine(
  (text) => text.length > 0,
  "nameRequired",
);
