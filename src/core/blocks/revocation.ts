import type { PermissionStatus } from "../../models/Permissions";
import { type StoredState, updateActiveState } from "../../models/StoredState";
import { createSessionPassUse } from "../passes/passes";
import { areKeysReadable, BLOCK_KEYS } from "../storage/storageKeys";
import { endSession, listBlockingSessions } from "./sessions";

/**
 * Remembers a granted status. If a remembered grant is now denied, ends every
 * blocking session and invalidates every selection.
 */
export function applyScreenTimeStatus(
  state: StoredState,
  status: PermissionStatus,
  nowMs: number,
  createId: () => string,
): StoredState {
  if (status === "granted") {
    return updateActiveState(state, { screenTimeWasGranted: true });
  }
  const isRevoked =
    status === "denied" && state.activeState.screenTimeWasGranted;
  if (!isRevoked || !areKeysReadable(state, BLOCK_KEYS)) {
    return state;
  }

  const sessions = listBlockingSessions(state);
  const passUses = sessions.map((session) => ({
    ...createSessionPassUse(session, createId(), "system", nowMs),
    isRevocation: true,
  }));
  const nextState = sessions.reduce(
    (currentState, session) => endSession(currentState, session, "pass", nowMs),
    state,
  );
  return updateActiveState(
    {
      ...nextState,
      blockGroups: state.blockGroups.map((group) => ({
        ...group,
        selection: null,
      })),
      // An unreadable log must not keep the sessions from being saved as ended.
      passUses: areKeysReadable(state, ["passUses"])
        ? [...state.passUses, ...passUses]
        : state.passUses,
    },
    {
      screenTimeWasGranted: false,
      hasRevocationWarning: state.blockGroups.length > 0,
    },
  );
}
