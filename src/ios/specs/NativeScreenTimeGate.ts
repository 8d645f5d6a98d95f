import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

/** Records cross the bridge as JSON text. See `ScreenTimeGate`. */
export interface Spec extends TurboModule {
  getAuthorizationStatus(): Promise<string>;
  requestAuthorization(): Promise<string>;
  pickSelection(token: string | null): Promise<string>;
  applyShield(
    groupId: string,
    token: string | null,
    restrictionsJson: string,
  ): Promise<void>;
  clearShield(groupId: string): Promise<void>;
  getBlockPlan(): Promise<string>;
  setBlockPlan(planJson: string): Promise<void>;
  getActivityNames(): Promise<string>;
  readonly onRevoked: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DaydockScreenTimeGate");
