import type {
  PermissionName,
  PermissionStatus,
} from "../../../src/models/Permissions";
import type { AppProcess } from "../AppProcess";
import type { PhoneState } from "../PhoneState";

export function setPermission(
  state: PhoneState,
  name: PermissionName,
  status: PermissionStatus,
): void {
  const isRevocation =
    state.permissions[name] === "granted" && status !== "granted";
  state.permissions[name] = status;
  if (isRevocation && name === "systemAlarms") {
    state.systemAlarms.registered = [];
    state.systemAlarms.alert = null;
  }
  if (isRevocation && name === "screenTime") {
    state.screenTime.tokenGeneration += 1;
    state.screenTime.stores = {};
    state.screenTime.activities = [];
  }
}

/** iOS prompts once, except for Screen Time, which prompts again after a denial. */
export async function requestPermission(
  process: AppProcess,
  name: PermissionName,
): Promise<PermissionStatus> {
  const { state, device } = process;
  const status = state.permissions[name];
  if (
    status === "notDetermined" ||
    (status === "denied" && name === "screenTime")
  ) {
    const answer =
      state.settings.promptAnswer ??
      (await device.sheets.permission.open(name));
    setPermission(state, name, answer);
    process.reportActive();
  }
  return state.permissions[name];
}
