import type { ScreenTimeGate } from "../core/platform/ScreenTimeGate";
import { parseNativeJson } from "./parseNativeJson";
import nativeModule from "./specs/NativeScreenTimeGate";

export function createScreenTimeGate(): ScreenTimeGate {
  return {
    getAuthorizationStatus: () =>
      parseNativeJson(nativeModule.getAuthorizationStatus()),
    requestAuthorization: () =>
      parseNativeJson(nativeModule.requestAuthorization()),
    pickSelection: (token) =>
      parseNativeJson(nativeModule.pickSelection(token)),
    applyShield: (groupId, token, restrictions) =>
      nativeModule.applyShield(groupId, token, JSON.stringify(restrictions)),
    clearShield: (groupId) => nativeModule.clearShield(groupId),
    getBlockPlan: () => parseNativeJson(nativeModule.getBlockPlan()),
    setBlockPlan: (plan) => nativeModule.setBlockPlan(JSON.stringify(plan)),
    getActivityNames: () => parseNativeJson(nativeModule.getActivityNames()),
    onRevoked(listener) {
      const subscription = nativeModule.onRevoked(listener);
      return () => subscription.remove();
    },
  };
}
