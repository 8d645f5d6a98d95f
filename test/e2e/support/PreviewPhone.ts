import type { FrameLocator, Locator, Page } from "playwright-core";

import type { PhoneState } from "../../../dev/phone/PhoneState";
import type { SAMPLE_TAG_UIDS } from "../../../dev/phone/sampleTags";
import { isAppShielded } from "../../../dev/phone/system/managedSettings";
import {
  SAVED_ENTRIES_KEY,
  SAVED_PHONE_KEY,
} from "../../../dev/preview/browserStorage";
import { parseValue } from "../../../src/core/storage/storageFormat";
import { formatLocalDateTime } from "../../../src/core/time/localTime";
import {
  EMPTY_STATE,
  type StorageKey,
  type StoredValues,
} from "../../../src/models/StoredState";
import { listWheelOptionNames } from "../../support/listWheelOptionNames";
import { type TimeInput, toEpochMs } from "../../support/time";

/** The first load waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 100_000;

/** Operates one preview page as a user does. */
export class PreviewPhone {
  /** The phone's screen: the app and everything that iOS draws. */
  readonly screen: FrameLocator;
  readonly panel: Locator;
  /** Console errors and uncaught exceptions. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    this.screen = page.frameLocator("iframe");
    this.panel = page.getByRole("complementary");
    page.on("pageerror", (error) =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on("console", (message) => {
      if (message.type() === "error") {
        this.errors.push(message.text());
      }
    });
  }

  /** Without `url`, reloads the page. */
  async load(url = this.page.url()): Promise<void> {
    await this.page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await this.waitUntilIdle().catch((cause) => {
      throw new Error(`The preview did not start:\n${this.errors.join("\n")}`, {
        cause,
      });
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole("button", { name, exact: true });
  }

  /** Presses each named button on the phone's screen in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async openTab(name: "Home" | "Alarms" | "Blocks" | "Stats"): Promise<void> {
    await this.screen.getByRole("tab", { name }).click();
  }

  /** For example "Open app", "Leave app", "Force quit", "Next alarm" or "Sample data". */
  async pressPanelButton(name: string): Promise<void> {
    await this.panel.getByRole("button", { name, exact: true }).click();
    await this.waitUntilIdle();
  }

  /** Has a resolution of one second. An earlier time sets the clock back. */
  async advanceTo(time: TimeInput): Promise<void> {
    const { timeZone } = await this.readPhoneState();
    const dateTime = formatLocalDateTime({
      epochMs: toEpochMs(time, timeZone),
      timeZone,
    });
    // The field accepts only its normalized format, which omits zero seconds.
    await this.panel
      .getByLabel("Date and time")
      .fill(dateTime.replace(/:00$/, ""));
    await this.pressPanelButton("Go");
  }

  async advanceBy(durationMs: number): Promise<void> {
    const { epochMs } = await this.readPhoneState();
    await this.advanceTo(Math.ceil((epochMs + durationMs) / 1000) * 1000);
  }

  /** Waits for the NFC sheet, then answers it. */
  async presentTag(
    name: keyof typeof SAMPLE_TAG_UIDS | "Cancel",
  ): Promise<void> {
    await this.screen
      .getByRole("dialog", { name: "Ready to Scan" })
      .getByRole("button", { name })
      .click();
  }

  /** Turns the visible time wheel, or the one at `wheelIndex`. `hour` is 0 to 23. */
  async pickTime(hour: number, minute: number, wheelIndex = 0): Promise<void> {
    const { settings } = await this.readPhoneState();
    for (const name of listWheelOptionNames(
      hour,
      minute,
      settings.uses24HourClock,
    )) {
      await this.screen
        .getByRole("option", { name, exact: true })
        .nth(wheelIndex)
        .click();
    }
  }

  /** Waits until exactly `channels` sound, for example "app", "system alarm" or "none". */
  async waitForSound(channels: string | RegExp): Promise<void> {
    const text =
      typeof channels === "string"
        ? new RegExp(`^Sound: ${channels}$`)
        : channels;
    await this.panel.getByRole("status").filter({ hasText: text }).waitFor();
  }

  /** Can be one tick of 100 ms old. */
  async readPhoneState(): Promise<PhoneState> {
    return (await this.readLocalStorage(SAVED_PHONE_KEY)).state;
  }

  async readStored<Key extends StorageKey>(
    key: Key,
  ): Promise<StoredValues[Key]> {
    const rawValue = (await this.readLocalStorage(SAVED_ENTRIES_KEY))[key];
    return rawValue === undefined
      ? EMPTY_STATE[key]
      : parseValue(key, rawValue);
  }

  /** The app appends to its history only after it has synced the device. */
  async waitForWakeEvents(): Promise<StoredValues["wakeEvents"]> {
    await this.page.waitForFunction(
      (key) =>
        JSON.parse(localStorage.getItem(key) ?? "{}").wakeEvents?.includes(
          "firedAt",
        ),
      SAVED_ENTRIES_KEY,
    );
    return this.readStored("wakeEvents");
  }

  /** Reads the phone's state, because its Home Screen is redrawn only at the next tick. */
  async isAppShielded(appName: string): Promise<boolean> {
    return isAppShielded(await this.readPhoneState(), appName);
  }

  /** Saves a picture of the phone's screen alone. */
  async saveScreenshot(path: string): Promise<void> {
    await this.screen
      .locator("html")
      .evaluate((html) => html.ownerDocument.fonts.ready);
    await this.page
      .locator("iframe")
      .screenshot({ path, style: "iframe { border-radius: 0 !important }" });
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }

  private async readLocalStorage(key: string) {
    return JSON.parse(
      await this.page.evaluate(
        (name) => localStorage.getItem(name) ?? "{}",
        key,
      ),
    );
  }

  private async waitUntilIdle(): Promise<void> {
    await this.panel
      .locator('[aria-busy="false"]')
      .waitFor({ timeout: LOAD_TIMEOUT_MS });
  }
}
