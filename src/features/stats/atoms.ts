import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import { storedStateAtom } from "../../atoms/stateAtoms";
import { hasSameStatsRecords } from "../../core/stats/computeStats";
import { listWakeEvents } from "../../core/storage/history";

/** The stored state as of the last change to a record that the figures depend on. */
export const statsStateAtom = selectAtom(
  storedStateAtom,
  (state) => state,
  hasSameStatsRecords,
);

/** Newest first. */
export const wakeHistoryAtom = atom((get) =>
  [...listWakeEvents(get(statsStateAtom))].sort(
    (first, second) => second.firedAt - first.firedAt,
  ),
);

/** Newest first. */
export const passHistoryAtom = atom((get) =>
  [...get(statsStateAtom).passUses].sort(
    (first, second) => second.usedAt - first.usedAt,
  ),
);
