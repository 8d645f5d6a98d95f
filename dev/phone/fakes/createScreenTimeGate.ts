import type { ScreenTimeGate } from "../../../src/core/platform/ScreenTimeGate";
import type { AppProcess } from "../AppProcess";
import { copyAsJson } from "../deviceCalls";
import { createSelection, decodeToken } from "../selections";
import { setBlockPlan } from "../system/activityMonitor";
import { setShieldStore } from "../system/managedSettings";
import { requestPermission } from "../system/permissions";

export function createScreenTimeGate(process: AppProcess): ScreenTimeGate {
  const { state, device } = process;
  const { screenTime } = state;
  let wasRequested = false;
  const isStatusLoaded = () =>
    wasRequested ||
    state.elapsedMs - process.launchElapsedMs >=
      state.faults.screenTimeStatusDelayMs;
  return {
    getAuthorizationStatus: () =>
      process.call("screenTimeGate.getAuthorizationStatus", () =>
        isStatusLoaded() ? state.permissions.screenTime : "notDetermined",
      ),
    requestAuthorization: () =>
      process.call("screenTimeGate.requestAuthorization", () => {
        wasRequested = true;
        return requestPermission(process, "screenTime");
      }),
    pickSelection: (token) =>
      process.call("screenTimeGate.pickSelection", async () => {
        const items = await device.sheets.appPicker.open(
          decodeToken(token, screenTime.tokenGeneration),
        );
        return items && createSelection(items, screenTime.tokenGeneration);
      }),
    applyShield: (groupId, token, restrictions) =>
      process.call("screenTimeGate.applyShield", () =>
        setShieldStore(state, groupId, {
          token,
          restrictions: { ...restrictions },
        }),
      ),
    clearShield: (groupId) =>
      process.call("screenTimeGate.clearShield", () =>
        setShieldStore(state, groupId, null),
      ),
    getBlockPlan: () =>
      process.call("screenTimeGate.getBlockPlan", () => screenTime.plan),
    setBlockPlan: (plan) =>
      process.call("screenTimeGate.setBlockPlan", () =>
        setBlockPlan(state, copyAsJson(plan)),
      ),
    getActivityNames: () =>
      process.call("screenTimeGate.getActivityNames", () =>
        screenTime.activities.map(({ activity }) => activity.name),
      ),
    onRevoked: (listener) => process.subscribe("revoked", listener),
  };
}
