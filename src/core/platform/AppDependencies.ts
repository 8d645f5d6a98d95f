import type { AppLifecycle } from "./AppLifecycle";
import type { AudioPlayer } from "./AudioPlayer";
import type { Clock } from "./Clock";
import type { DockReader } from "./DockReader";
import type { Haptics } from "./Haptics";
import type { KeyValueStore } from "./KeyValueStore";
import type { LiveActivityController } from "./LiveActivityController";
import type { LocaleSettings } from "./LocaleSettings";
import type { NotificationScheduler } from "./NotificationScheduler";
import type { ScreenTimeGate } from "./ScreenTimeGate";
import type { SoundFileStore } from "./SoundFileStore";
import type { SystemAlarmScheduler } from "./SystemAlarmScheduler";
import type { TimePicker } from "./TimePicker";

/** Every device capability. The entry point passes the implementations to App. */
export interface AppDependencies {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  clock: Clock;
  dockReader: DockReader;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  liveActivityController: LiveActivityController;
  localeSettings: LocaleSettings;
  notificationScheduler: NotificationScheduler;
  screenTimeGate: ScreenTimeGate;
  soundFileStore: SoundFileStore;
  systemAlarmScheduler: SystemAlarmScheduler;
  TimePicker: TimePicker;
}
