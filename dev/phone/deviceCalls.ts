import type { AppDependencies } from "../../src/core/platform/AppDependencies";

/** For example "screenTimeGate.applyShield". */
export type DeviceCallName = {
  [
    Name in keyof AppDependencies
  ]: `${Name}.${keyof AppDependencies[Name] & string}`;
}[Exclude<keyof AppDependencies, "TimePicker">];

/**
 * The calls that change what iOS has scheduled. Shields are not among them: every
 * sync sets them again, which repairs a lost extension callback.
 */
export const SCHEDULING_CALL_NAMES: readonly DeviceCallName[] = [
  "liveActivityController.startActivity",
  "liveActivityController.updateActivity",
  "liveActivityController.endActivity",
  "notificationScheduler.schedule",
  "notificationScheduler.cancel",
  "screenTimeGate.setBlockPlan",
  "systemAlarmScheduler.setAlarmPlan",
  "systemAlarmScheduler.scheduleAlarm",
  "systemAlarmScheduler.cancelAlarm",
  "systemAlarmScheduler.stopAlarm",
];

/** Copies `value` as a native module does, which drops what JSON cannot hold. */
export function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
