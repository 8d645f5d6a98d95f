import { z } from "zod/v3";

export const MAX_GROUP_COUNT = 20;

/** Per kind of item. Above this count iOS shields nothing and reports no error. */
export const MAX_SELECTION_COUNT = 50;

const selectionSchema = z.object({
  /** The system picker's opaque selection, encoded by the native module. */
  token: z.string(),
  applicationCount: z.number().int(),
  categoryCount: z.number().int(),
  webDomainCount: z.number().int(),
});

export const blockGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null after a Screen Time revocation, which invalidates every token. */
  selection: selectionSchema.nullable(),
  denyRemoval: z.boolean(),
  denyInstall: z.boolean(),
  denyPurchases: z.boolean(),
  denyMature: z.boolean(),
  requireDockToUnlock: z.boolean(),
});

export type Selection = z.infer<typeof selectionSchema>;
export type BlockGroup = z.infer<typeof blockGroupSchema>;
