import {
  createPhoneState,
  type PhoneFaults,
  type PhoneSettings,
  type PhoneState,
} from "../../dev/phone/PhoneState";
import { getAlertFileName } from "../../src/core/sounds/builtInSounds";
import { serializeEntries } from "../../src/core/storage/storageFormat";
import { buildState, type StateOverrides } from "./builders";
import { buildFile } from "./buildFile";
import { type TimeInput, toZonedInstant } from "./time";

export interface PhoneOptions {
  /** Passed to `buildState`, then stored. */
  state?: StateOverrides;
  /** Defaults to Monday 2027-01-11 at 05:00. */
  now?: TimeInput;
  /** Defaults to Europe/Berlin. */
  timeZone?: string;
  /** Nothing is stored, and no permission has been requested. */
  isFreshInstall?: boolean;
  /** Each defaults to "granted". */
  permissions?: Partial<PhoneState["permissions"]>;
  settings?: Partial<PhoneSettings>;
  faults?: Partial<PhoneFaults>;
}

export interface PhoneSeed {
  phoneState: PhoneState;
  storageEntries: Record<string, string>;
}

/** Returns the initial contents of a phone. Nothing is scheduled until the first launch. */
export function createPhoneSeed(options: PhoneOptions): PhoneSeed {
  const { state, now = "05:00", timeZone, isFreshInstall } = options;
  const phoneState = createPhoneState(
    toZonedInstant(now, timeZone),
    isFreshInstall ? "notDetermined" : "granted",
  );
  Object.assign(phoneState.permissions, options.permissions);
  Object.assign(phoneState.settings, options.settings);
  Object.assign(phoneState.faults, options.faults);
  if (isFreshInstall) {
    return { phoneState, storageEntries: {} };
  }

  const screenTimeWasGranted = phoneState.permissions.screenTime === "granted";
  const { unreadableKeys, ...values } = buildState({
    ...state,
    activeState: { screenTimeWasGranted, ...state?.activeState },
  });
  phoneState.faults.unreadableKeys = [
    ...phoneState.faults.unreadableKeys,
    ...unreadableKeys,
  ];
  for (const { id, fileUri, durationSec } of values.sounds) {
    const file = buildFile({ durationSec });
    phoneState.documentFiles[fileUri] = file;
    phoneState.alertFiles[getAlertFileName(id)] = file;
  }
  return { phoneState, storageEntries: serializeEntries(values) };
}
