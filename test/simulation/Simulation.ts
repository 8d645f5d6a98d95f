import { getNextSystemEventDelayMs } from "../../dev/phone/system/timeline";
import { getNextFiringInstant } from "../../src/core/alarms/occurrences";
import { isRinging } from "../../src/core/alarms/ringing";
import type { ZonedInstant } from "../../src/core/time/localTime";
import type { PhoneOptions } from "../support/createPhoneSeed";
import { createTestPhone, type TestPhone } from "../support/createTestPhone";
import { HeadlessApp } from "../support/launchHeadless";
import { DAY_MS, HOUR_MS } from "../support/time";
import type { UserAction } from "./arbitraries/actions";
import type { BenignStep, Step, Wait } from "./arbitraries/steps";
import { type Observation, Observer } from "./Observer";
import type { Statistics } from "./Statistics";

/** Throws if the change from `previous` to `current` violates the invariant. */
export type Check = (previous: Observation, current: Observation) => void;
export type Invariant = (simulation: Simulation) => Check;

/** After this long, a foreground has made its device calls and its Screen Time check. */
const LAUNCH_DURATION_MS = 3_000;

/** A phone, the headless app, and what the invariants need to know about past events. */
export class Simulation {
  readonly phone: TestPhone;
  readonly app: HeadlessApp;
  readonly observer: Observer;
  current: Observation;
  /** The user's command between the previous observation and the current one. */
  action: UserAction | null = null;
  /** Whether a Stop or a foreground since the previous observation reached the app. */
  hasInteraction = false;
  /**
   * Whether a sync has completed since the last crash, lost write, refused device
   * call, or change of the clock, the zone or a permission. Until then iOS holds
   * the plan of an earlier state, and the app could not replace it.
   */
  isSynced = false;
  /** Counts the changes of the clock or the zone. */
  clockChangeCount = 0;
  /**
   * Whether the clock or the zone has changed since the app last ran and saved. The
   * app cannot date that change, so it derives the interval as if it came first.
   */
  hasUndatedClockChange = false;
  private runBeforeClockChange: ZonedInstant | null = null;
  private readonly checks: Check[];

  constructor(
    options: PhoneOptions,
    invariants: Invariant[],
    readonly statistics: Statistics,
  ) {
    this.phone = createTestPhone(options);
    this.app = new HeadlessApp(this.phone);
    this.observer = new Observer(this.phone, this.app);
    this.current = this.observer.observe();
    this.checks = invariants.map((createCheck) => createCheck(this));
  }

  get isRinging(): boolean {
    return isRinging(this.current.state);
  }

  get hasFailingDeviceCalls(): boolean {
    return this.phone.faults.failingCalls.some(
      (name) => !name.startsWith("keyValueStore"),
    );
  }

  checkInvariants(): void {
    const { observer } = this;
    const previous = this.current;
    this.current = observer.observe();
    const cannotSync =
      this.hasFailingDeviceCalls ||
      (observer.hasUnreadableKeys && this.isRinging);
    if (observer.lastRun && cannotSync) {
      this.isSynced = false;
    }
    this.statistics.add(
      this.isSynced ? "checks in sync" : "checks out of sync",
    );
    this.checks.forEach((check) => check(previous, this.current));
    this.action = null;
    this.hasInteraction = false;
    const hasRun =
      observer.lastRun && observer.lastRun !== this.runBeforeClockChange;
    if (hasRun && !observer.hasUnsavedKeys && !observer.hasUnreadableKeys) {
      this.hasUndatedClockChange = false;
    }
  }

  recordClockChange(): void {
    this.clockChangeCount += 1;
    this.hasUndatedClockChange = true;
    this.runBeforeClockChange = this.observer.lastRun;
    this.isSynced = false;
  }

  /** Checks at every system event and due instant, between which nothing changes. */
  async advanceBy(durationMs: number): Promise<void> {
    const { state } = this.phone;
    const endMs = state.epochMs + durationMs;
    // A clock set forward and back again consumes a one-time activity, and iOS still lists it.
    this.isSynced &&= !state.screenTime.activities.some(
      ({ activity, nextBoundaryMs }) =>
        activity.kind === "once" &&
        nextBoundaryMs === null &&
        activity.endMs + state.faults.callbackOffsetMs > state.epochMs,
    );
    while (state.epochMs < endMs) {
      await this.phone.advanceTo(
        Math.min(
          endMs,
          this.current.dueMs,
          state.epochMs + getNextSystemEventDelayMs(state),
        ),
      );
      this.checkInvariants();
    }
  }

  getWaitMs({ until, offsetMs }: Wait): number {
    const { now, state, dueMs } = this.current;
    // A user who hears an alarm reacts to it, instead of waiting for the next one.
    if (until === "now" || this.isRinging) {
      return Math.min(Math.abs(offsetMs), this.isRinging ? HOUR_MS : Infinity);
    }
    const targetMs =
      until === "nextFiring" ? getNextFiringInstant(state) : dueMs;
    return Math.max(0, Math.min(targetMs + offsetMs - now.epochMs, 3 * DAY_MS));
  }

  selectEvent({ event, ringingEvent, imminentEvent }: BenignStep | Step) {
    const { state, now } = this.current;
    if (this.isRinging) {
      return ringingEvent ?? event;
    }
    const isImminent = getNextFiringInstant(state) - now.epochMs <= HOUR_MS / 2;
    return (isImminent && imminentEvent) || event;
  }

  async openApp(): Promise<void> {
    const { phone, observer } = this;
    await phone.openApp();
    if (phone.appStatus === "closed") {
      this.isSynced = false;
    } else if (!observer.hasUnreadableKeys) {
      this.hasInteraction = true;
      // The first sync after a revocation still assumes the earlier grant.
      this.isSynced =
        phone.state.permissions.screenTime === "granted" || this.isSynced;
    }
    phone.crashAfterCalls(Infinity);
    this.checkInvariants();
    await this.advanceBy(LAUNCH_DURATION_MS);
    if (observer.lastRun && !observer.hasUnreadableKeys && !this.isRinging) {
      this.isSynced = !this.hasFailingDeviceCalls;
    }
  }

  async closeApp(): Promise<void> {
    this.isSynced &&=
      !this.observer.hasUnsavedKeys || this.observer.hasUnreadableKeys;
    await this.phone.closeApp();
    this.checkInvariants();
  }
}
