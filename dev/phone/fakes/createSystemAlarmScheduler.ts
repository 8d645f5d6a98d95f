import type { SystemAlarmScheduler } from "../../../src/core/platform/SystemAlarmScheduler";
import type { AppProcess } from "../AppProcess";
import { copyAsJson } from "../deviceCalls";
import { cancelAlarm, registerAlarm, stopAlarm } from "../system/alarmManager";
import { requestPermission } from "../system/permissions";

export function createSystemAlarmScheduler(
  process: AppProcess,
): SystemAlarmScheduler {
  const { state } = process;
  const { systemAlarms } = state;
  return {
    getAuthorizationStatus: () =>
      process.call(
        "systemAlarmScheduler.getAuthorizationStatus",
        () => state.permissions.systemAlarms,
      ),
    requestAuthorization: () =>
      process.call("systemAlarmScheduler.requestAuthorization", () =>
        requestPermission(process, "systemAlarms"),
      ),
    getAlarmPlan: () =>
      process.call(
        "systemAlarmScheduler.getAlarmPlan",
        () => systemAlarms.plan,
      ),
    setAlarmPlan: (plan) =>
      process.call("systemAlarmScheduler.setAlarmPlan", () => {
        systemAlarms.plan = copyAsJson(plan);
      }),
    getScheduledAlarms: () =>
      process.call("systemAlarmScheduler.getScheduledAlarms", () =>
        systemAlarms.registered.map(({ alarm: { id } }) => ({
          id,
          isAlerting: id === systemAlarms.alert?.alarm.id,
        })),
      ),
    scheduleAlarm: (alarm) =>
      process.call("systemAlarmScheduler.scheduleAlarm", async () => {
        // AlarmKit prompts at the first schedule call.
        if (state.permissions.systemAlarms === "notDetermined") {
          await requestPermission(process, "systemAlarms");
        }
        if (state.permissions.systemAlarms !== "granted") {
          throw new Error(`Alarm "${alarm.id}" was refused: unauthorized`);
        }
        registerAlarm(state, copyAsJson(alarm));
      }),
    cancelAlarm: (id) =>
      process.call("systemAlarmScheduler.cancelAlarm", () =>
        cancelAlarm(state, id),
      ),
    stopAlarm: (id) =>
      process.call("systemAlarmScheduler.stopAlarm", () =>
        stopAlarm(state, id),
      ),
    readStopLog: () =>
      process.call("systemAlarmScheduler.readStopLog", () => [
        ...systemAlarms.stopLog,
      ]),
    trimStopLog: (entryCount) =>
      process.call("systemAlarmScheduler.trimStopLog", () => {
        systemAlarms.stopLog.splice(0, entryCount);
      }),
    onStopLogged: (listener) => process.subscribe("stopLogged", listener),
  };
}
