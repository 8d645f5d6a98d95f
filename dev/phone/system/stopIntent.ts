import { formatLocalDateTime } from "../../../src/core/time/localTime";
import type {
  AlarmPlan,
  SystemAlarmContent,
} from "../../../src/models/AlarmPlan";
import type { PhoneState } from "../PhoneState";
import { cancelAlarm, registerAlarm } from "./alarmManager";
import { decideStop } from "./decideStop";

function removePlainNotifications(state: PhoneState, idPrefix: string): void {
  const lastRemovedId = idPrefix + formatLocalDateTime(state);
  const isKept = ({ id }: { id: string }) =>
    !id.startsWith(idPrefix) ||
    id.slice(0, lastRemovedId.length) > lastRemovedId;
  const { notifications } = state;
  notifications.pending = notifications.pending.filter(isKept);
  notifications.delivered = notifications.delivered.filter(isKept);
}

function replaceFollowUp(
  state: PhoneState,
  plan: AlarmPlan,
  atMs: number,
  { title, soundFileName, openButtonTitle, requireDock }: SystemAlarmContent,
): void {
  const { systemAlarms } = state;
  for (const { alarm } of systemAlarms.registered) {
    const plannedAlarm = plan.alarms.find(({ id }) => id === alarm.id);
    if (!plannedAlarm || plannedAlarm.role === "followUp") {
      cancelAlarm(state, alarm.id);
    }
  }
  // A counter replaces the random UUID, so that a simulation is reproducible.
  systemAlarms.followUpCount += 1;
  const serialNumber = String(systemAlarms.followUpCount).padStart(12, "0");
  registerAlarm(state, {
    id: `00000000-0000-4000-8000-${serialNumber}`,
    role: "followUp",
    schedule: { kind: "fixed", atMs },
    title,
    soundFileName,
    openButtonTitle,
    requireDock,
  });
}

/** Does what the native stop intent does, without the app's JavaScript. */
export function runStopIntent(state: PhoneState, systemAlarmId: string): void {
  const { plan, stopLog } = state.systemAlarms;
  const { endsPlainOccurrences, followUp } = decideStop(
    plan,
    stopLog,
    systemAlarmId,
    state,
  );
  if (plan && endsPlainOccurrences) {
    removePlainNotifications(state, plan.plainNotificationIdPrefix);
  }
  if (plan && followUp && state.permissions.systemAlarms === "granted") {
    replaceFollowUp(state, plan, followUp.atMs, followUp.content);
  }
  stopLog.push({
    systemAlarmId,
    stoppedAtMs: state.epochMs,
    timeZone: state.timeZone,
    endsPlainOccurrences,
  });
}
