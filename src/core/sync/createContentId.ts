import { v5 as createNameBasedUuid } from "uuid";

const CONTENT_NAMESPACE = "7d0c1a52-6f0e-4b7b-9c55-3f6d8a2e41b9";

/** Equal content gives an equal UUID, so a sync needs to compare only ids. */
export function createContentId(content: unknown): string {
  return createNameBasedUuid(JSON.stringify(content), CONTENT_NAMESPACE);
}
