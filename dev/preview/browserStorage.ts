import type { KeyValueStore } from "../../src/core/platform/KeyValueStore";
import type { PhoneState } from "../phone/PhoneState";

export const SAVED_PHONE_KEY = "daydock.phone";
export const SAVED_ENTRIES_KEY = "daydock.entries";

export interface SavedPhone {
  state: PhoneState;
  isAppOpen: boolean;
  /** The browser's time of the save. Null resumes the phone's clock where it stopped. */
  savedAtMs: number | null;
}

export function loadPhone(): SavedPhone | null {
  return JSON.parse(localStorage.getItem(SAVED_PHONE_KEY) ?? "null");
}

export function savePhone(savedPhone: SavedPhone): void {
  localStorage.setItem(SAVED_PHONE_KEY, JSON.stringify(savedPhone));
}

function loadEntries(): Record<string, string> {
  return JSON.parse(localStorage.getItem(SAVED_ENTRIES_KEY) ?? "{}");
}

export function saveEntries(entries: Record<string, string>): void {
  localStorage.setItem(SAVED_ENTRIES_KEY, JSON.stringify(entries));
}

/** Keeps all entries in one localStorage item, so that `setMany` is atomic. */
export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => loadEntries()[key] ?? null,
  setMany: async (entries) => saveEntries({ ...loadEntries(), ...entries }),
};
