import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

/** Records cross the bridge as JSON text. See `SystemAlarmScheduler`. */
export interface Spec extends TurboModule {
  getAuthorizationStatus(): Promise<string>;
  requestAuthorization(): Promise<string>;
  getAlarmPlan(): Promise<string>;
  setAlarmPlan(planJson: string): Promise<void>;
  getScheduledAlarms(): Promise<string>;
  scheduleAlarm(alarmJson: string): Promise<void>;
  cancelAlarm(alarmId: string): Promise<void>;
  stopAlarm(alarmId: string): Promise<void>;
  readStopLog(): Promise<string>;
  trimStopLog(entryCount: number): Promise<void>;
  readonly onStopLogged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  "DaydockSystemAlarmScheduler",
);
