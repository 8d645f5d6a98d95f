import type { SystemAlarmScheduler } from "../core/platform/SystemAlarmScheduler";
import { parseNativeJson } from "./parseNativeJson";
import nativeModule from "./specs/NativeSystemAlarmScheduler";

export function createSystemAlarmScheduler(): SystemAlarmScheduler {
  return {
    getAuthorizationStatus: () =>
      parseNativeJson(nativeModule.getAuthorizationStatus()),
    requestAuthorization: () =>
      parseNativeJson(nativeModule.requestAuthorization()),
    getAlarmPlan: () => parseNativeJson(nativeModule.getAlarmPlan()),
    setAlarmPlan: (plan) => nativeModule.setAlarmPlan(JSON.stringify(plan)),
    getScheduledAlarms: () =>
      parseNativeJson(nativeModule.getScheduledAlarms()),
    scheduleAlarm: (alarm) => nativeModule.scheduleAlarm(JSON.stringify(alarm)),
    cancelAlarm: (id) => nativeModule.cancelAlarm(id),
    stopAlarm: (id) => nativeModule.stopAlarm(id),
    readStopLog: () => parseNativeJson(nativeModule.readStopLog()),
    trimStopLog: (entryCount) => nativeModule.trimStopLog(entryCount),
    onStopLogged(listener) {
      const subscription = nativeModule.onStopLogged(listener);
      return () => subscription.remove();
    },
  };
}
