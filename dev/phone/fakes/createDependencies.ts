import type { AppDependencies } from "../../../src/core/platform/AppDependencies";
import type { KeyValueStore } from "../../../src/core/platform/KeyValueStore";
import type { LocaleSettings } from "../../../src/core/platform/LocaleSettings";
import type { TimePicker } from "../../../src/core/platform/TimePicker";
import type { AppProcess } from "../AppProcess";
import { createAudioPlayer } from "./createAudioPlayer";
import { createDockReader } from "./createDockReader";
import { createKeyValueStore } from "./createKeyValueStore";
import { createLiveActivityController } from "./createLiveActivityController";
import { createNotificationScheduler } from "./createNotificationScheduler";
import { createScreenTimeGate } from "./createScreenTimeGate";
import { createSoundFileStore } from "./createSoundFileStore";
import { createSystemAlarmScheduler } from "./createSystemAlarmScheduler";

/** What differs between the browser and the test runner. */
export interface PhoneHost {
  storage: KeyValueStore;
  createTimePicker(localeSettings: LocaleSettings): TimePicker;
  /** Resolves when the app's promise callbacks have run. */
  settle(): Promise<void>;
}

export function createDependencies(
  process: AppProcess,
  host: PhoneHost,
): AppDependencies {
  const { state, device } = process;
  const localeSettings: LocaleSettings = {
    uses24HourClock: () => state.settings.uses24HourClock,
    getFirstWeekday: () => state.settings.firstWeekday,
  };
  return {
    appLifecycle: {
      isInForeground: () => process.isInForeground,
      onForeground: (listener) => process.subscribe("foreground", listener),
      openSystemSettings: () =>
        process.call("appLifecycle.openSystemSettings", () =>
          process.moveToBackground(),
        ),
    },
    audioPlayer: createAudioPlayer(process),
    clock: {
      getEpochMs: () => state.epochMs,
      getTimeZone: () => state.timeZone,
      startTimeout: (callback, delayMs) =>
        process.startTimeout(callback, delayMs),
    },
    dockReader: createDockReader(process),
    haptics: {
      trigger(kind) {
        device.lastHaptic = kind;
      },
    },
    keyValueStore: createKeyValueStore(process, host.storage),
    liveActivityController: createLiveActivityController(process),
    localeSettings,
    notificationScheduler: createNotificationScheduler(process),
    screenTimeGate: createScreenTimeGate(process),
    soundFileStore: createSoundFileStore(process),
    systemAlarmScheduler: createSystemAlarmScheduler(process),
    TimePicker: host.createTimePicker(localeSettings),
  };
}
