import { atom } from "jotai";

import { listScheduledAlarms } from "../core/alarms/occurrences";
import { isRinging } from "../core/alarms/ringing";
import { findTimerSession } from "../core/blocks/sessions";
import { areKeysReadable } from "../core/storage/storageKeys";
import type { ZonedInstant } from "../core/time/localTime";
import { EMPTY_STATE, type StorageKey } from "../models/StoredState";

/** Only the atoms in this directory write it. An unchanged key keeps its identity. */
export const storedStateAtom = atom(EMPTY_STATE);

/** The instant that the state was last advanced to; null before the first command. */
export const lastRunAtom = atom<ZonedInstant | null>(null);

export const isLaunchedAtom = atom((get) => get(lastRunAtom) !== null);

export const isHistoryLoadedAtom = atom(false);

/** Keys that have changed in memory only. They are written with the next command. */
export const unsavedKeysAtom = atom<StorageKey[]>([]);

/** Whether the latest attempt to write `unsavedKeysAtom` failed. */
export const hasSaveFailedAtom = atom(false);

// A component reads the narrowest of these, so that other changes do not render it.

export const unreadableKeysAtom = atom(
  (get) => get(storedStateAtom).unreadableKeys,
);
export const docksAtom = atom((get) => get(storedStateAtom).docks);
export const importedSoundsAtom = atom((get) => get(storedStateAtom).sounds);
export const alarmsAtom = atom((get) => get(storedStateAtom).alarms);
export const blockGroupsAtom = atom((get) => get(storedStateAtom).blockGroups);
export const schedulesAtom = atom((get) => get(storedStateAtom).schedules);
export const settingsAtom = atom((get) => get(storedStateAtom).settings);
export const appearanceAtom = atom((get) => get(settingsAtom).appearance);

export const ringingOccurrencesAtom = atom(
  (get) => get(storedStateAtom).activeState.ringingOccurrences,
);
export const isRingingAtom = atom((get) => isRinging(get(storedStateAtom)));
export const activeSessionsAtom = atom(
  (get) => get(storedStateAtom).activeState.sessions,
);
export const timerSessionAtom = atom((get) =>
  findTimerSession(get(storedStateAtom)),
);
export const nextAlarmAtom = atom(
  (get) => listScheduledAlarms(get(alarmsAtom))[0],
);

export const needsOnboardingAtom = atom((get) => {
  const state = get(storedStateAtom);
  return (
    areKeysReadable(state, ["settings"]) && !state.settings.onboardingCompleted
  );
});

export const hasRevocationWarningAtom = atom(
  (get) => get(storedStateAtom).activeState.hasRevocationWarning,
);
