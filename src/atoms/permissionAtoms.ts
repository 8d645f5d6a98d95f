import isEqual from "fast-deep-equal";
import { atom } from "jotai";

import { refreshState } from "../core/commands/lifecycleCommands";
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from "../models/Permissions";
import { runCommandAtom } from "./commandAtoms";
import { dependenciesAtom } from "./dependenciesAtom";
import { permissionsAtom } from "./deviceAtoms";
import { storedStateAtom } from "./stateAtoms";

const updatePermissionsAtom = atom(
  null,
  (get, set, changes: Partial<Permissions>) => {
    const permissions = { ...get(permissionsAtom), ...changes };
    if (!isEqual(permissions, get(permissionsAtom))) {
      set(permissionsAtom, permissions);
    }
  },
);

/** Reads every permission. One that fails to read keeps its previous value. */
export const readPermissionsAtom = atom(null, async (get, set) => {
  const {
    notificationScheduler,
    systemAlarmScheduler,
    screenTimeGate,
    dockReader,
  } = get(dependenciesAtom);
  const update = (changes: Partial<Permissions>) =>
    set(updatePermissionsAtom, changes);
  await Promise.allSettled([
    notificationScheduler
      .getPermission()
      .then(({ status, criticalAlertsGranted }) =>
        update({ notifications: status, criticalAlertsGranted }),
      ),
    systemAlarmScheduler
      .getAuthorizationStatus()
      .then((systemAlarms) => update({ systemAlarms })),
    dockReader
      .isSupported()
      .then((dockReadingSupported) => update({ dockReadingSupported })),
    screenTimeGate.getAuthorizationStatus().then((status) => {
      // iOS reports "notDetermined" after each launch; see confirmScreenTimeAtom.
      const isUnsettled =
        status === "notDetermined" &&
        get(storedStateAtom).activeState.screenTimeWasGranted;
      update({ screenTime: isUnsettled ? "granted" : status });
    }),
  ]);
});

/**
 * Determines whether an earlier Screen Time grant still holds, because iOS may not
 * report a revocation. While the grant holds, a new request shows no prompt.
 */
export const confirmScreenTimeAtom = atom(null, async (get, set) => {
  const { screenTimeGate } = get(dependenciesAtom);
  const readStatus = async () => {
    const status = await screenTimeGate.getAuthorizationStatus();
    const { screenTimeWasGranted } = get(storedStateAtom).activeState;
    return status === "notDetermined" && screenTimeWasGranted
      ? screenTimeGate.requestAuthorization()
      : status;
  };
  // An error says nothing about the grant, so it must not end a block.
  const screenTime = await readStatus().catch(() => null);
  if (screenTime && screenTime !== get(permissionsAtom).screenTime) {
    set(updatePermissionsAtom, { screenTime });
    await set(runCommandAtom, refreshState());
  }
});

/** Shows the system prompt if iOS still offers it. Resolves to the new status. */
export const requestPermissionAtom = atom(
  null,
  async (get, set, name: PermissionName): Promise<PermissionStatus> => {
    const { notificationScheduler, systemAlarmScheduler, screenTimeGate } =
      get(dependenciesAtom);
    const requests = {
      notifications: () => notificationScheduler.requestPermission(),
      systemAlarms: () => systemAlarmScheduler.requestAuthorization(),
      screenTime: () => screenTimeGate.requestAuthorization(),
    };
    // A failed request leaves the status as it was, which the caller then shows.
    await Promise.allSettled([requests[name]()]);
    await set(readPermissionsAtom);
    await set(runCommandAtom, refreshState());
    return get(permissionsAtom)[name];
  },
);
