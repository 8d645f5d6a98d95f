import type { StoredState } from "../../models/StoredState";
import { areKeysReadable } from "../storage/storageKeys";

/** Tests whether no dock is paired. Unreadable docks are not absent docks. */
export function needsPairing(state: StoredState): boolean {
  return state.docks.length === 0 && areKeysReadable(state, ["docks"]);
}
