import type { ScanFailure } from "../../src/core/platform/DockReader";
import type { HapticKind } from "../../src/core/platform/Haptics";
import type { PermissionName } from "../../src/models/Permissions";
import type { DeviceCallName } from "./deviceCalls";
import type { PhoneState, PromptAnswer, SimulatedFile } from "./PhoneState";
import type { SelectedItems } from "./selections";
import { SystemSheet } from "./SystemSheet";

export type ScanResult = { tagUid: string } | { failure: ScanFailure };

/** The part of the phone that all launches of the app share. */
export class Device {
  readonly sheets = {
    permission: new SystemSheet<PermissionName, PromptAnswer>(),
    scan: new SystemSheet<null, ScanResult>(),
    appPicker: new SystemSheet<SelectedItems, Partial<SelectedItems> | null>(),
    filePicker: new SystemSheet<null, SimulatedFile | null>(),
  };
  readonly callCounts = new Map<DeviceCallName, number>();
  totalCallCount = 0;
  lastHaptic: HapticKind | null = null;
  /** How many more device calls take effect before the app crashes. */
  callsUntilCrash = Infinity;

  constructor(readonly state: PhoneState) {}
}
