import type { StoredState } from "../../models/StoredState";
import { areKeysReadable } from "../storage/storageKeys";
import { getMonthInterval } from "../time/localMonth";
import type { ZonedInstant } from "../time/localTime";
import { countRemainingPasses, PASS_KEYS } from "./passes";

export interface PassBalance {
  /** "off" means an allowance of 0, which the next month does not renew. */
  status: "available" | "exhausted" | "off" | "unreadable";
  allowance: number;
  remainingCount: number;
  renewsAt: number;
}

export function getPassBalance(
  state: StoredState,
  now: ZonedInstant,
): PassBalance {
  const allowance = state.settings.passAllowance;
  const remainingCount = countRemainingPasses(state, now);
  const balance = {
    allowance,
    remainingCount,
    renewsAt: getMonthInterval(now).endMs,
  };
  if (!areKeysReadable(state, PASS_KEYS)) {
    return { ...balance, status: "unreadable", allowance: 0 };
  }
  if (allowance === 0) {
    return { ...balance, status: "off" };
  }
  return { ...balance, status: remainingCount > 0 ? "available" : "exhausted" };
}
