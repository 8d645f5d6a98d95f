import type { Playback } from "../../src/core/platform/AudioPlayer";
import type { ScanFailure } from "../../src/core/platform/DockReader";
import type { SystemAlarm } from "../../src/models/AlarmPlan";
import type { Restrictions } from "../../src/models/BlockPlan";
import type {
  PermissionName,
  PermissionStatus,
} from "../../src/models/Permissions";
import { type DeviceCallName, SCHEDULING_CALL_NAMES } from "./deviceCalls";
import { PhoneRuntime } from "./PhoneRuntime";
import type {
  PhoneFaults,
  PhoneSettings,
  PromptAnswer,
  SimulatedFile,
} from "./PhoneState";
import type { SelectedItems } from "./selections";
import { stopAlarm } from "./system/alarmManager";
import { type AudibleSound, listAudibleSounds } from "./system/audibleSound";
import {
  listLockScreenActivities,
  type LockScreenActivity,
} from "./system/liveActivities";
import {
  hasRestriction,
  isAppShielded,
  isWebDomainShielded,
} from "./system/managedSettings";
import { setPermission } from "./system/permissions";
import { runStopIntent } from "./system/stopIntent";
import { reportNotificationEvent } from "./system/timeline";

/** An iPhone as its user operates it. Each action resolves when the app has reacted. */
export class SimulatedPhone extends PhoneRuntime {
  /** Assign to its fields to change a setting. */
  get settings(): PhoneSettings {
    return this.state.settings;
  }

  /** Assign to its fields to inject a fault. */
  get faults(): PhoneFaults {
    return this.state.faults;
  }

  /** The in-app playback, audible or not. */
  get playback(): Playback | null {
    return this.process?.playback ?? null;
  }

  get alertingAlarm(): SystemAlarm | null {
    return this.state.systemAlarms.alert?.alarm ?? null;
  }

  async pressSystemStop({ skipsIntent = false } = {}): Promise<void> {
    const alarm = this.alertingAlarm;
    if (!alarm) {
      throw new Error("pressSystemStop requires an alerting system alarm");
    }
    await this.perform(() => {
      stopAlarm(this.state, alarm.id);
      this.state.systemAlarms.lastStoppedId = alarm.id;
      if (!skipsIntent) {
        this.runStopIntent(alarm.id);
      }
    });
  }

  /** Runs the intent of the most recent Stop now, as iOS can do hours late. */
  async replayStopIntent(): Promise<void> {
    const { lastStoppedId } = this.state.systemAlarms;
    if (lastStoppedId === null) {
      throw new Error("replayStopIntent requires an earlier pressSystemStop");
    }
    await this.perform(() => this.runStopIntent(lastStoppedId));
  }

  /** Presses the most recent notification, which opens the app. */
  async pressNotification(): Promise<void> {
    if (!this.state.notifications.delivered.pop()) {
      throw new Error("pressNotification requires a delivered notification");
    }
    await this.perform(() => {
      this.activateApp();
      if (this.process) {
        reportNotificationEvent(this.process);
      }
    });
  }

  /** Answers the open NFC sheet, or the next one. */
  presentTag(tagUid: string): Promise<void> {
    return this.perform(() => this.device.sheets.scan.answer({ tagUid }));
  }

  /** Fails the open scan, or the next one. */
  failScan(failure: ScanFailure): Promise<void> {
    return this.perform(() => this.device.sheets.scan.answer({ failure }));
  }

  /** Answers the open app picker, or the next one. Null cancels. */
  pickApps(items: Partial<SelectedItems> | null): Promise<void> {
    return this.perform(() => this.device.sheets.appPicker.answer(items));
  }

  /** Answers the open document picker, or the next one. Null cancels. */
  pickFile(file: SimulatedFile | null): Promise<void> {
    return this.perform(() => this.device.sheets.filePicker.answer(file));
  }

  /** Answers the open permission prompt, or the next one. See `settings.promptAnswer`. */
  answerPrompt(answer: PromptAnswer): Promise<void> {
    return this.perform(() => this.device.sheets.permission.answer(answer));
  }

  /** Changes a permission in iOS Settings. The app is not told. */
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.perform(() => setPermission(this.state, name, status));
  }

  /** Lifts all shields and invalidates all tokens. iOS does not always report it. */
  revokeScreenTime({ isReported = false } = {}): Promise<void> {
    return this.perform(() => {
      setPermission(this.state, "screenTime", "denied");
      if (isReported) {
        this.process?.emit("revoked");
      }
    });
  }

  listAudibleSounds(): AudibleSound[] {
    return listAudibleSounds(this.state, this.process);
  }

  /** Whether `channel` sounds now; without it, whether any channel does. */
  isAudible(channel?: AudibleSound["channel"]): boolean {
    return this.listAudibleSounds().some(
      (sound) => !channel || sound.channel === channel,
    );
  }

  isAppShielded(appName: string): boolean {
    return isAppShielded(this.state, appName);
  }

  isWebDomainShielded(webDomain: string): boolean {
    return isWebDomainShielded(this.state, webDomain);
  }

  hasRestriction(name: keyof Restrictions): boolean {
    return hasRestriction(this.state, name);
  }

  canRemoveApps(): boolean {
    return !this.hasRestriction("denyRemoval");
  }

  listLockScreenActivities(): LockScreenActivity[] {
    return listLockScreenActivities(this.state);
  }

  /** Counts over all launches, including the calls that failed. */
  countCalls(name: DeviceCallName): number {
    return this.device.callCounts.get(name) ?? 0;
  }

  countSchedulingCalls(): number {
    return SCHEDULING_CALL_NAMES.reduce(
      (total, name) => total + this.countCalls(name),
      0,
    );
  }

  private runStopIntent(systemAlarmId: string): void {
    runStopIntent(this.state, systemAlarmId);
    this.process?.emit("stopLogged");
  }
}
