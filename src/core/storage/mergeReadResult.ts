import type { ActiveState } from "../../models/ActiveState";
import type { StoredState } from "../../models/StoredState";
import type { ReadResult } from "./repository";

/** Alarms fire and end in memory while `activeState` is unreadable; blocks do not. */
function mergeActiveStates(
  stored: ActiveState,
  inMemory: ActiveState,
): ActiveState {
  return {
    ...stored,
    alarmsAdvancedTo: inMemory.alarmsAdvancedTo ?? stored.alarmsAdvancedTo,
    lastFirings: { ...stored.lastFirings, ...inMemory.lastFirings },
    ringingOccurrences: [
      ...stored.ringingOccurrences,
      ...inMemory.ringingOccurrences,
    ],
    sleepWindowOverrides: [
      ...stored.sleepWindowOverrides,
      ...inMemory.sleepWindowOverrides,
    ],
    pendingWakeEvents: [
      ...stored.pendingWakeEvents,
      ...inMemory.pendingWakeEvents,
    ],
  };
}

/** Adds the values of keys that `state` has not loaded yet. */
export function mergeReadResult(
  state: StoredState,
  { values, readableKeys, unreadableKeys }: ReadResult,
): StoredState {
  const readKeys = [...readableKeys, ...unreadableKeys];
  return {
    ...state,
    ...values,
    activeState: values.activeState
      ? mergeActiveStates(values.activeState, state.activeState)
      : state.activeState,
    unreadableKeys: [
      ...state.unreadableKeys.filter((key) => !readKeys.includes(key)),
      ...unreadableKeys,
    ],
  };
}
