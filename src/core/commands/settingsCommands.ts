import { MAX_PASS_ALLOWANCE, type Settings } from "../../models/Settings";
import type { StoredState } from "../../models/StoredState";
import { isBlockLockActive } from "../blocks/locks";
import { LOCK_KEYS } from "../storage/storageKeys";
import type { Command } from "./Command";
import { validateEditLock } from "./requireScan";

function mergeSettings(
  state: StoredState,
  changes: Partial<Settings>,
): StoredState {
  return { ...state, settings: { ...state.settings, ...changes } };
}

/** Changes the settings that no lock protects. */
export function updateSettings(
  changes: Partial<
    Pick<Settings, "appearance" | "defaultGroupId" | "onboardingCompleted">
  >,
): Command {
  return {
    mode: "edit",
    requiredKeys: ["settings"],
    applyRule: (state) => mergeSettings(state, changes),
  };
}

/** Clamps `passCount` to the range from 0 to `MAX_PASS_ALLOWANCE`. */
export function setPassAllowance(passCount: number): Command {
  const passAllowance = Math.min(Math.max(passCount, 0), MAX_PASS_ALLOWANCE);
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      const nextState = mergeSettings(state, { passAllowance });
      if (passAllowance <= state.settings.passAllowance) {
        return nextState;
      }
      if (isBlockLockActive(state, context.now)) {
        return { code: "allowanceLocked" };
      }
      return validateEditLock(state, context) ?? nextState;
    },
  };
}

export function setEditLock(editLock: Settings["editLock"]): Command {
  return {
    mode: "edit",
    requiredKeys: LOCK_KEYS,
    applyRule(state, context) {
      const nextState = mergeSettings(state, { editLock });
      return editLock < state.settings.editLock
        ? (validateEditLock(state, context) ?? nextState)
        : nextState;
    },
  };
}
