import type { AppDependencies } from "../core/platform/AppDependencies";
import { createAppLifecycle } from "./createAppLifecycle";
import { createAudioPlayer } from "./createAudioPlayer";
import { createClock } from "./createClock";
import { createDockReader } from "./createDockReader";
import { createHaptics } from "./createHaptics";
import { createKeyValueStore } from "./createKeyValueStore";
import { createLiveActivityController } from "./createLiveActivityController";
import { createLocaleSettings } from "./createLocaleSettings";
import { createNotificationScheduler } from "./createNotificationScheduler";
import { createScreenTimeGate } from "./createScreenTimeGate";
import { createSoundFileStore } from "./createSoundFileStore";
import { createSystemAlarmScheduler } from "./createSystemAlarmScheduler";
import { SpinnerTimePicker } from "./SpinnerTimePicker";

export function createIosDependencies(): AppDependencies {
  return {
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(),
    clock: createClock(),
    dockReader: createDockReader(),
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(),
    liveActivityController: createLiveActivityController(),
    localeSettings: createLocaleSettings(),
    notificationScheduler: createNotificationScheduler(),
    screenTimeGate: createScreenTimeGate(),
    soundFileStore: createSoundFileStore(),
    systemAlarmScheduler: createSystemAlarmScheduler(),
    TimePicker: SpinnerTimePicker,
  };
}
