import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { atom, useAtomValue } from "jotai";

import {
  isSyncPendingAtom,
  permissionsAtom,
  syncReportAtom,
} from "../../../atoms/deviceAtoms";
import { storedStateAtom } from "../../../atoms/stateAtoms";
import type { ScheduledAlarm } from "../../../core/alarms/occurrences";
import {
  type AlarmReadiness,
  getAlarmReadiness,
} from "../../../core/sync/alarmReadiness";
import type { ZonedInstant } from "../../../core/time/localTime";
import { useCurrentInstant } from "../../../hooks/useCurrentInstant";

const testFiringAtAtom = atom(
  (get) => get(storedStateAtom).activeState.testOccurrence?.firedAt ?? null,
);

export interface NextAlarmStatus {
  now: ZonedInstant;
  readiness: AlarmReadiness | "checking";
  hasProblem: boolean;
  /** When the pending test alarm rings; null without one. */
  testFiringAt: number | null;
}

export function useNextAlarmStatus(alarm: ScheduledAlarm): NextAlarmStatus {
  const permissions = useAtomValue(permissionsAtom);
  const syncReport = useAtomValue(syncReportAtom);
  const isSyncPending = useAtomValue(isSyncPendingAtom);
  const testFiringAt = useAtomValue(testFiringAtAtom);
  const now = useCurrentInstant(
    testFiringAt === null ? millisecondsInMinute : millisecondsInSecond,
  );
  const reportedReadiness = getAlarmReadiness(
    alarm,
    permissions,
    syncReport,
    now,
  );
  // Until the sync ends, the report describes the previous state.
  const readiness =
    isSyncPending && reportedReadiness === "notScheduled"
      ? "checking"
      : reportedReadiness;
  const hasProblem = readiness !== "ready" && readiness !== "checking";
  return { now, readiness, hasProblem, testFiringAt };
}
