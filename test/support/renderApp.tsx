import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { createTimeWheel } from "../../dev/createTimeWheel";
import { InstalledApp } from "../../dev/InstalledApp";
import type { Dock } from "../../src/models/Dock";
import type { PhoneOptions } from "./createPhoneSeed";
import { TestPhone } from "./createTestPhone";
import { listWheelOptionNames } from "./listWheelOptionNames";
import { MINUTE_MS, SECOND_MS } from "./time";

const LONG_ADVANCE_STEP_COUNT = 10;

/** Wraps every action in `act`. */
export class RenderedPhone extends TestPhone {
  /**
   * React renders only when `act` ends. Advancing in steps lets effects start
   * their next timeouts, without rendering every tick of a long countdown.
   */
  async advanceBy(durationMs: number): Promise<void> {
    const stepMs =
      durationMs <= MINUTE_MS
        ? SECOND_MS
        : Math.ceil(durationMs / LONG_ADVANCE_STEP_COUNT);
    let remainingMs = durationMs;
    do {
      await super.advanceBy(Math.min(stepMs, remainingMs));
      remainingMs -= stepMs;
    } while (remainingMs > 0);
  }

  async openApp(): Promise<void> {
    await super.openApp();
    // The app mounts when the first `act` ends, and starts its work only then.
    await this.settle();
  }

  /** Presses the button that starts a scan, then holds `dock` to the phone. */
  async scanDock(
    dock: Pick<Dock, "tagUid">,
    buttonName: string | RegExp = "Scan dock",
  ): Promise<void> {
    // fireEvent would wait for an async handler, which waits for the tag.
    await userEvent.press(screen.getByRole("button", { name: buttonName }));
    if (!this.device.sheets.scan.isOpen) {
      throw new Error(`Pressing the button ${buttonName} started no scan`);
    }
    await this.presentTag(dock.tagUid);
  }

  /** Turns the visible time wheel, or the one at `wheelIndex`. `hour` is 0 to 23. */
  async pickTime(hour: number, minute: number, wheelIndex = 0): Promise<void> {
    for (const name of listWheelOptionNames(
      hour,
      minute,
      this.settings.uses24HourClock,
    )) {
      await fireEvent.press(
        screen.getAllByRole("option", { name })[wheelIndex]!,
      );
    }
  }

  protected async perform(
    action: () => void,
    durationMs?: number,
  ): Promise<void> {
    await act(() => super.perform(action, durationMs));
  }
}

/** Launches the real App on a new phone. Query it through Testing Library's `screen`. */
export async function renderApp(
  options: PhoneOptions = {},
): Promise<RenderedPhone> {
  const phone = new RenderedPhone(options, createTimeWheel);
  await render(<InstalledApp phone={phone} />);
  await phone.openApp();
  return phone;
}
