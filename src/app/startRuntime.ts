import { runCommandAtom } from "../atoms/commandAtoms";
import type { AppStore } from "../atoms/createAppStore";
import { dependenciesAtom } from "../atoms/dependenciesAtom";
import {
  confirmScreenTimeAtom,
  readPermissionsAtom,
} from "../atoms/permissionAtoms";
import { isRingingAtom } from "../atoms/stateAtoms";
import { loadLaunchStateAtom } from "../atoms/storageAtoms";
import {
  refreshState,
  reportInteraction,
} from "../core/commands/lifecycleCommands";
import type { Unsubscribe } from "../core/platform/Clock";
import { startDueInstantTimer } from "./startDueInstantTimer";
import { startHistoryWriter } from "./startHistoryWriter";
import { startRingingAudio } from "./startRingingAudio";

/** How long after a launch the Screen Time status can still read "notDetermined". */
const SCREEN_TIME_SETTLE_MS = 2_000;

/** Loads the state and keeps it current. Returns the function that stops it. */
export function startRuntime(store: AppStore): Unsubscribe {
  const {
    appLifecycle,
    clock,
    notificationScheduler,
    screenTimeGate,
    systemAlarmScheduler,
  } = store.get(dependenciesAtom);
  const loading = store.set(loadLaunchStateAtom);
  let cancelScreenTimeCheck: Unsubscribe | undefined;

  function scheduleScreenTimeCheck() {
    cancelScreenTimeCheck?.();
    cancelScreenTimeCheck = clock.startTimeout(() => {
      // The check can show a system prompt, which must not cover Ringing.
      if (store.get(isRingingAtom)) {
        scheduleScreenTimeCheck();
      } else {
        void store.set(confirmScreenTimeAtom);
      }
    }, SCREEN_TIME_SETTLE_MS);
  }

  async function refresh(isInteraction: boolean) {
    await loading;
    await store.set(readPermissionsAtom);
    await store.set(
      runCommandAtom,
      isInteraction ? reportInteraction() : refreshState(),
    );
  }

  function handleForeground() {
    void refresh(appLifecycle.isInForeground());
    scheduleScreenTimeCheck();
  }

  const subscriptions = [
    startRingingAudio(store),
    startDueInstantTimer(store),
    startHistoryWriter(store),
    appLifecycle.onForeground(handleForeground),
    systemAlarmScheduler.onStopLogged(() => refresh(false)),
    notificationScheduler.onDeliveredOrPressed(() => refresh(false)),
    screenTimeGate.onRevoked(() => {
      void refresh(false);
      scheduleScreenTimeCheck();
    }),
  ];
  handleForeground();

  return () => {
    cancelScreenTimeCheck?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
