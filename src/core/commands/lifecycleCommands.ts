import { updateActiveState } from "../../models/StoredState";
import { applyScreenTimeStatus } from "../blocks/revocation";
import type { Command } from "./Command";

/** Catches up with the clock and the permissions, saves, and syncs the device. */
export function refreshState(): Command {
  return {
    mode: "immediate",
    requiredKeys: [],
    applyRule: (state, { permissions, now, createId }) =>
      applyScreenTimeStatus(
        state,
        permissions.screenTime,
        now.epochMs,
        createId,
      ),
  };
}

/** For the foreground event, a scan attempt, and input on Pass Confirm. */
export function reportInteraction(): Command {
  return { ...refreshState(), isInteraction: true };
}

export function dismissRevocationWarning(): Command {
  return {
    mode: "immediate",
    requiredKeys: ["activeState"],
    applyRule: (state) =>
      updateActiveState(state, { hasRevocationWarning: false }),
  };
}
