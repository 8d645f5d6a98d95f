import { z } from "zod/v3";

import { instantSchema } from "./fields";

export const MAX_DOCK_COUNT = 20;

export const dockSchema = z.object({
  id: z.string(),
  /** Uppercase hexadecimal. */
  tagUid: z.string(),
  name: z.string(),
  pairedAt: instantSchema,
  /** The group that a scan of this dock blocks; null selects the default group. */
  groupId: z.string().nullable(),
});

export type Dock = z.infer<typeof dockSchema>;
