import type { AppProcess } from "../AppProcess";
import type { PhoneState } from "../PhoneState";

export interface AudibleSound {
  channel: "systemAlarm" | "app" | "notification";
  /** An alert file name or a `fileUri`; null is the system sound. */
  fileName: string | null;
  volume: number;
  loop: boolean;
}

/** Lists what the speaker plays, with the system alarm first. */
export function listAudibleSounds(
  state: PhoneState,
  process: AppProcess | null,
): AudibleSound[] {
  const sounds: AudibleSound[] = [];
  const { alert } = state.systemAlarms;
  if (alert && !alert.isMuted) {
    sounds.push({
      channel: "systemAlarm",
      fileName: alert.alarm.soundFileName,
      volume: 1,
      loop: true,
    });
  }
  const playback = process?.playback;
  const volume = (playback?.volume ?? 0) * state.settings.mediaVolume;
  if (playback && volume > 0) {
    sounds.push({
      channel: "app",
      fileName: playback.source.fileUri,
      volume,
      loop: playback.loop,
    });
  }
  const notification = state.notifications.delivered.at(-1);
  if (notification && (notification.soundEndElapsedMs ?? 0) > state.elapsedMs) {
    sounds.push({
      channel: "notification",
      fileName: notification.soundFileName,
      volume: 1,
      loop: false,
    });
  }
  return sounds;
}
