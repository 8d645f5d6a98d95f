import { millisecondsInMinute } from "date-fns/constants";

import { isDockRequiredToEnd, isGroupLocked } from "../../../core/blocks/locks";
import { findGroupSession } from "../../../core/blocks/sessions";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";
import { useStoredState } from "../../../hooks/useStoredState";

export interface GroupSession {
  sessionId: string;
  /** "unlock" if ending the session requires a dock scan. */
  endAction: "unlock" | "stop";
  isGroupLocked: boolean;
}

/** Returns undefined while the group has no active session. */
export function useGroupSession(groupId: string): GroupSession | undefined {
  const state = useStoredState();
  const now = useCurrentInstant(millisecondsInMinute);
  const session = findGroupSession(state, groupId);
  return (
    session && {
      sessionId: session.id,
      endAction: isDockRequiredToEnd(state, session, now) ? "unlock" : "stop",
      isGroupLocked: isGroupLocked(state, groupId, now),
    }
  );
}
