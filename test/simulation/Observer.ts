import { lastRunAtom, unsavedKeysAtom } from "../../src/atoms/stateAtoms";
import { advanceState } from "../../src/core/commands/advanceState";
import { getNextDueInstant } from "../../src/core/commands/getNextDueInstant";
import {
  areKeysReadable,
  HISTORY_KEYS,
  LAUNCH_KEYS,
} from "../../src/core/storage/storageKeys";
import type { ZonedInstant } from "../../src/core/time/localTime";
import { EMPTY_STATE, type StoredState } from "../../src/models/StoredState";
import type { TestPhone } from "../support/createTestPhone";
import type { HeadlessApp } from "../support/launchHeadless";

export interface Observation {
  now: ZonedInstant;
  /** The contents of storage, regardless of injected read failures. */
  saved: StoredState;
  /** What the app would show if it ran now and could read all of its keys. */
  state: StoredState;
  /** The next instant at which `state` changes by itself. */
  dueMs: number;
}

/** Reads the app's state from outside, without running the app or changing the phone. */
export class Observer {
  private saved = EMPTY_STATE;
  private idCount = 0;
  private readonly parsedEntries: Record<string, string> = {};
  private cache?: { source: StoredState; observation: Observation };

  constructor(
    private readonly phone: TestPhone,
    private readonly app: HeadlessApp,
  ) {}

  /** Changes with every command. Null while the app is closed or launching. */
  get lastRun(): ZonedInstant | null {
    return this.phone.appStatus === "closed"
      ? null
      : this.app.store.get(lastRunAtom);
  }

  get hasUnreadableKeys(): boolean {
    return (
      this.lastRun !== null && !areKeysReadable(this.app.state, LAUNCH_KEYS)
    );
  }

  get hasUnsavedKeys(): boolean {
    return (
      this.lastRun !== null && this.app.store.get(unsavedKeysAtom).length > 0
    );
  }

  /** Call it after an event that changes the clock or the stop log. */
  invalidate(): void {
    this.cache = undefined;
  }

  observe(): Observation {
    const { epochMs, timeZone, systemAlarms } = this.phone.state;
    const now = { epochMs, timeZone };
    const saved = this.readSavedState();
    const source =
      this.hasUnsavedKeys && !this.hasUnreadableKeys
        ? {
            ...this.app.state,
            wakeEvents: saved.wakeEvents,
            sessions: saved.sessions,
          }
        : saved;
    if (
      this.cache?.source !== source ||
      epochMs >= this.cache.observation.dueMs
    ) {
      const createId = () => `derived-${(this.idCount += 1)}`;
      // Advances incrementally, which cross-checks the app's single catch-up at launch.
      const state =
        this.cache?.source === source
          ? advanceState(this.cache.observation.state, now, [], createId)
          : advanceState(source, now, systemAlarms.stopLog, createId);
      const dueMs = getNextDueInstant(state, now);
      this.cache = { source, observation: { now, saved, state, dueMs } };
    }
    return { ...this.cache.observation, now };
  }

  /** Throws if the app has written a value that it cannot read back. */
  private readSavedState(): StoredState {
    for (const key of [...LAUNCH_KEYS, ...HISTORY_KEYS]) {
      const rawValue = this.phone.storage.entries[key];
      if (rawValue !== this.parsedEntries[key]) {
        this.parsedEntries[key] = rawValue;
        this.saved = { ...this.saved, [key]: this.phone.readStored(key) };
      }
    }
    return this.saved;
  }
}
