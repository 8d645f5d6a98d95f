import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { Unsubscribe } from "../../src/core/platform/Clock";
import { AppProcess } from "./AppProcess";
import { Device } from "./Device";
import { createDependencies, type PhoneHost } from "./fakes/createDependencies";
import type { PhoneState } from "./PhoneState";
import { runTimeline, setWallClock } from "./system/timeline";

/** Advances the simulated time and runs the app's life cycle. */
export class PhoneRuntime {
  readonly device: Device;
  /** The fakes of the current launch; null while the app is closed. */
  dependencies: AppDependencies | null = null;
  launchCount = 0;
  protected process: AppProcess | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly state: PhoneState,
    private readonly host: PhoneHost,
  ) {
    this.device = new Device(state);
  }

  get appStatus(): "closed" | "background" | "foreground" {
    if (!this.process) {
      return "closed";
    }
    return this.process.isInForeground ? "foreground" : "background";
  }

  /** Calls `listener` each time `dependencies` changes. */
  readonly onLaunchOrExit = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Launches the app, or brings it to the foreground if it is running. */
  openApp(): Promise<void> {
    return this.perform(() => this.activateApp());
  }

  backgroundApp(): Promise<void> {
    return this.perform(() => this.process?.moveToBackground());
  }

  /** A force quit. */
  closeApp(): Promise<void> {
    return this.perform(() => this.terminateApp());
  }

  /** Lets `callCount` more device calls take effect. The one after them crashes the app. */
  crashAfterCalls(callCount: number): void {
    this.device.callsUntilCrash = callCount;
  }

  /** Lets the app's promises settle and runs what is due now. */
  settle(): Promise<void> {
    return this.perform(() => {});
  }

  /** Runs everything that is due within `durationMs`, including its last instant. */
  async advanceBy(durationMs: number): Promise<void> {
    if (!(durationMs >= 0)) {
      throw new Error(
        `durationMs must be 0 or more, got ${durationMs}. setClock sets the clock back.`,
      );
    }
    await this.perform(() => {}, durationMs);
  }

  advanceTo(epochMs: number): Promise<void> {
    return this.advanceBy(epochMs - this.state.epochMs);
  }

  /** Sets the wall clock. No time elapses, and the app is not told. */
  setClock(epochMs: number): Promise<void> {
    return this.perform(() =>
      setWallClock(this.state, { epochMs, timeZone: this.state.timeZone }),
    );
  }

  /** The app is not told. */
  setTimeZone(timeZone: string): Promise<void> {
    return this.perform(() =>
      setWallClock(this.state, { epochMs: this.state.epochMs, timeZone }),
    );
  }

  /** Runs `action`, lets the app react, then lets `durationMs` elapse. */
  protected async perform(action: () => void, durationMs = 0): Promise<void> {
    action();
    if (this.process) {
      await this.host.settle();
    }
    await runTimeline(
      this.state,
      durationMs,
      () => this.process,
      this.host.settle,
    );
  }

  protected activateApp(): void {
    if (this.process) {
      this.process.isInForeground = true;
      this.process.reportActive();
    } else {
      this.launchCount += 1;
      this.setProcess(new AppProcess(this.device, () => this.terminateApp()));
    }
  }

  private terminateApp(): void {
    if (this.process) {
      this.process.terminate();
      this.setProcess(null);
    }
  }

  private setProcess(process: AppProcess | null): void {
    this.process = process;
    this.dependencies = process && createDependencies(process, this.host);
    this.listeners.forEach((listener) => listener());
  }
}
