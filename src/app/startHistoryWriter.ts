import type { AppStore } from "../atoms/createAppStore";
import { isSyncPendingAtom } from "../atoms/deviceAtoms";
import { isRingingAtom } from "../atoms/stateAtoms";
import { appendHistoryAtom, loadHistoryAtom } from "../atoms/storageAtoms";
import type { Unsubscribe } from "../core/platform/Clock";

/**
 * Loads the history and appends ended records to it. It runs after a device sync
 * and never while anything rings, so its size delays neither launch nor silence.
 */
export function startHistoryWriter(store: AppStore): Unsubscribe {
  let loading: Promise<void> | undefined;

  return store.sub(isSyncPendingAtom, async () => {
    if (!store.get(isSyncPendingAtom) && !store.get(isRingingAtom)) {
      loading ??= store.set(loadHistoryAtom);
      await loading;
      await store.set(appendHistoryAtom);
    }
  });
}
