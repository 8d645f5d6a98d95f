import { z } from "zod/v3";

export const MAX_IMPORTED_SOUND_COUNT = 30;

export const soundSchema = z.object({
  id: z.string(),
  name: z.string(),
  /**
   * Relative to the app bundle if `builtIn`, else to the documents directory.
   * Never absolute: the container path changes when the app is updated.
   */
  fileUri: z.string(),
  durationSec: z.number().int(),
  builtIn: z.boolean(),
});

export type Sound = z.infer<typeof soundSchema>;
