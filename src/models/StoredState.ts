import { type ActiveState, EMPTY_ACTIVE_STATE } from "./ActiveState";
import type { Alarm } from "./Alarm";
import type { BlockGroup } from "./BlockGroup";
import type { Dock } from "./Dock";
import type { PassUse } from "./PassUse";
import type { Schedule } from "./Schedule";
import type { EndedSession } from "./Session";
import { DEFAULT_SETTINGS, type Settings } from "./Settings";
import type { Sound } from "./Sound";
import type { WakeEvent } from "./WakeEvent";

/** The value of each storage key. */
export interface StoredValues {
  docks: Dock[];
  /** Imported sounds only. */
  sounds: Sound[];
  alarms: Alarm[];
  blockGroups: BlockGroup[];
  schedules: Schedule[];
  passUses: PassUse[];
  settings: Settings;
  activeState: ActiveState;
  /** History: empty until it has loaded. No rule reads it. */
  wakeEvents: WakeEvent[];
  /** History: empty until it has loaded. No rule reads it. */
  sessions: EndedSession[];
}

export type StorageKey = keyof StoredValues;

export interface StoredState extends StoredValues {
  /** Keys whose read failed. Their values above are defaults, not the stored ones. */
  unreadableKeys: StorageKey[];
}

export const EMPTY_STATE: StoredState = {
  docks: [],
  sounds: [],
  alarms: [],
  blockGroups: [],
  schedules: [],
  passUses: [],
  settings: DEFAULT_SETTINGS,
  activeState: EMPTY_ACTIVE_STATE,
  wakeEvents: [],
  sessions: [],
  unreadableKeys: [],
};

export function updateActiveState(
  state: StoredState,
  changes: Partial<ActiveState>,
): StoredState {
  return { ...state, activeState: { ...state.activeState, ...changes } };
}
