import { setImmediate } from "node:timers/promises";

import type { PhoneHost } from "../../dev/phone/fakes/createDependencies";
import { SimulatedPhone } from "../../dev/phone/SimulatedPhone";
import { parseValue } from "../../src/core/storage/storageFormat";
import {
  EMPTY_STATE,
  type StorageKey,
  type StoredValues,
} from "../../src/models/StoredState";
import { createPhoneSeed, type PhoneOptions } from "./createPhoneSeed";
import { InMemoryKeyValueStore } from "./InMemoryKeyValueStore";
import { type TimeInput, toEpochMs } from "./time";

/** Grants each permission prompt by default, and accepts local times as text. */
export class TestPhone extends SimulatedPhone {
  readonly storage: InMemoryKeyValueStore;

  constructor(
    options: PhoneOptions,
    createTimePicker: PhoneHost["createTimePicker"],
  ) {
    const { phoneState, storageEntries } = createPhoneSeed({
      ...options,
      settings: { promptAnswer: "granted", ...options.settings },
    });
    const storage = new InMemoryKeyValueStore(storageEntries);
    super(phoneState, {
      storage,
      createTimePicker,
      settle: () => setImmediate(),
    });
    this.storage = storage;
  }

  /** A text is a time in the phone's current zone. */
  advanceTo(time: TimeInput): Promise<void> {
    return super.advanceTo(toEpochMs(time, this.state.timeZone));
  }

  setClock(time: TimeInput): Promise<void> {
    return super.setClock(toEpochMs(time, this.state.timeZone));
  }

  /** Returns the saved value of `key`, regardless of injected faults. */
  readStored<Key extends StorageKey>(key: Key): StoredValues[Key] {
    const rawValue = this.storage.entries[key];
    return rawValue === undefined
      ? EMPTY_STATE[key]
      : parseValue(key, rawValue);
  }
}

/** Returns a phone on which the app is closed. */
export function createTestPhone(options: PhoneOptions = {}): TestPhone {
  return new TestPhone(options, () => () => null);
}
