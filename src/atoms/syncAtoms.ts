import { atom } from "jotai";

import { syncDevice } from "../core/sync/syncDevice";
import type { SyncInput } from "../core/sync/SyncInput";
import { dependenciesAtom } from "./dependenciesAtom";
import { isSyncPendingAtom, syncReportAtom } from "./deviceAtoms";
import { syncMutexAtom } from "./mutexAtoms";
import { reuseEqualValues } from "./reuseEqualValues";

const pendingSyncInputAtom = atom<SyncInput | null>(null);

/** Syncs the device. Requests that wait behind a running sync merge into one. */
export const requestSyncAtom = atom(null, (get, set, input: SyncInput) => {
  const hasInteraction =
    input.hasInteraction || get(pendingSyncInputAtom)?.hasInteraction === true;
  set(pendingSyncInputAtom, { ...input, hasInteraction });
  set(isSyncPendingAtom, true);

  return get(syncMutexAtom).runExclusive(async () => {
    const latestInput = get(pendingSyncInputAtom);
    if (latestInput) {
      set(pendingSyncInputAtom, null);
      const report = await syncDevice(get(dependenciesAtom), latestInput);
      set(syncReportAtom, reuseEqualValues(get(syncReportAtom), report));
      set(isSyncPendingAtom, get(pendingSyncInputAtom) !== null);
    }
  });
});
