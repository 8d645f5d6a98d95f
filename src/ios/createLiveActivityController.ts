import type { LiveActivityController } from "../core/platform/LiveActivityController";
import { parseNativeJson } from "./parseNativeJson";
import nativeModule from "./specs/NativeLiveActivityController";

export function createLiveActivityController(): LiveActivityController {
  return {
    getActivities: () => parseNativeJson(nativeModule.getActivities()),
    startActivity: (content) =>
      nativeModule.startActivity(JSON.stringify(content)),
    updateActivity: (content) =>
      nativeModule.updateActivity(JSON.stringify(content)),
    endActivity: (id) => nativeModule.endActivity(id),
  };
}
