import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

/** Records cross the bridge as JSON text. See `LiveActivityController`. */
export interface Spec extends TurboModule {
  getActivities(): Promise<string>;
  startActivity(contentJson: string): Promise<void>;
  updateActivity(contentJson: string): Promise<void>;
  endActivity(activityId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  "DaydockLiveActivityController",
);
