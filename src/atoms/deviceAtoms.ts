import { atom } from "jotai";

import { EMPTY_SYNC_REPORT } from "../core/sync/syncDevice";
import type { Permissions } from "../models/Permissions";

export const permissionsAtom = atom<Permissions>({
  notifications: "notDetermined",
  systemAlarms: "notDetermined",
  screenTime: "notDetermined",
  criticalAlertsGranted: false,
  dockReadingSupported: true,
});

/** What iOS held, and what it refused, at the end of the latest sync. */
export const syncReportAtom = atom(EMPTY_SYNC_REPORT);

/** While true, `syncReportAtom` may describe an earlier state. */
export const isSyncPendingAtom = atom(false);

export const failedGroupIdsAtom = atom(
  (get) => get(syncReportAtom).failedGroupIds,
);

export const hasAlarmSyncFailedAtom = atom(
  (get) => get(syncReportAtom).hasAlarmSyncFailed,
);

export const hasBlockSyncFailedAtom = atom((get) => {
  const { hasPlanFailed, failedGroupIds } = get(syncReportAtom);
  return hasPlanFailed || failedGroupIds.length > 0;
});
