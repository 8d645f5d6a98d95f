import type { Playback } from "../../src/core/platform/AudioPlayer";
import type { Unsubscribe } from "../../src/core/platform/Clock";
import type { Device } from "./Device";
import type { DeviceCallName } from "./deviceCalls";
import type { PhoneState } from "./PhoneState";

type AppEvent = "foreground" | "notification" | "stopLogged" | "revoked";

interface Timeout {
  dueElapsedMs: number;
  callback: () => void;
}

/** One launch of the app. Its timeouts, listeners, audio and promises end with it. */
export class AppProcess {
  readonly state: PhoneState;
  readonly launchElapsedMs: number;
  isAlive = true;
  isInForeground = true;
  playback: Playback | null = null;
  /** Ascending by due time, then in the order of creation. */
  private timeouts: Timeout[] = [];
  private readonly subscriptions = new Set<{
    event: AppEvent;
    listener: () => void;
  }>();

  constructor(
    readonly device: Device,
    private readonly onCrash: () => void,
  ) {
    this.state = device.state;
    this.launchElapsedMs = device.state.elapsedMs;
  }

  /** iOS suspends an app in the background unless it plays audio. */
  get isExecuting(): boolean {
    return this.isAlive && (this.isInForeground || this.playback !== null);
  }

  /** Runs an asynchronous device call. It never settles once the process has ended. */
  call<Result>(
    name: DeviceCallName,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    if (this.isAlive && this.device.callsUntilCrash === 0) {
      this.onCrash();
    }
    return new Promise((resolve, reject) => {
      if (this.isAlive) {
        this.runOperation(name, operation).then(
          (result) => this.isAlive && resolve(result),
          (error) => this.isAlive && reject(error),
        );
      }
    });
  }

  subscribe(event: AppEvent, listener: () => void): Unsubscribe {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  }

  /** Calls the listeners of `event`. A suspended app misses it. */
  emit(event: AppEvent): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.event === event && this.isExecuting) {
        subscription.listener();
      }
    }
  }

  startTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const dueElapsedMs = this.state.elapsedMs + Math.max(0, Math.ceil(delayMs));
    const timeout = { dueElapsedMs, callback };
    this.timeouts.push(timeout);
    this.timeouts.sort(
      (first, second) => first.dueElapsedMs - second.dueElapsedMs,
    );
    return () => {
      this.timeouts = this.timeouts.filter((other) => other !== timeout);
    };
  }

  /** Negative if a timeout is overdue, and Infinity if none can run. */
  getNextTimeoutDelayMs(): number {
    const timeout = this.timeouts[0];
    return timeout && this.isExecuting
      ? timeout.dueElapsedMs - this.state.elapsedMs
      : Infinity;
  }

  runNextTimeout(): void {
    this.timeouts.shift()?.callback();
  }

  moveToBackground(): void {
    this.isInForeground = false;
    if (this.device.sheets.scan.isOpen) {
      this.device.sheets.scan.answer({ failure: "cancelled" });
    }
  }

  /** Also follows a system prompt or the NFC sheet, under which the app is inactive. */
  reportActive(): void {
    if (this.isInForeground) {
      this.emit("foreground");
    }
  }

  terminate(): void {
    this.isAlive = false;
    this.isInForeground = false;
    this.playback = null;
    this.device.callsUntilCrash = Infinity;
    Object.values(this.device.sheets).forEach((sheet) => sheet.reset());
  }

  private async runOperation<Result>(
    name: DeviceCallName,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const { callCounts } = this.device;
    callCounts.set(name, (callCounts.get(name) ?? 0) + 1);
    this.device.totalCallCount += 1;
    this.device.callsUntilCrash -= 1;
    if (this.state.faults.failingCalls.includes(name)) {
      throw new Error(`Simulated failure of ${name}`);
    }
    if (this.state.faults.pendingCalls.includes(name)) {
      return new Promise(() => {});
    }
    return operation();
  }
}
