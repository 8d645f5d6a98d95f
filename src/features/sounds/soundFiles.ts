import type { SoundFileStore } from "../../core/platform/SoundFileStore";
import {
  deleteSoundFiles,
  MAX_SOUND_DURATION_SEC,
  MAX_SOUND_SIZE_MB,
} from "../../core/sounds/importSoundFile";
import type { Sound } from "../../models/Sound";

/** Interpolated into the messages, so that each one names the limit in force. */
export const SOUND_LIMITS = {
  maxDurationSec: MAX_SOUND_DURATION_SEC,
  maxSizeMb: MAX_SOUND_SIZE_MB,
};

/** Deletes the files of a sound that has no record. A failure only wastes space. */
export function discardSoundFiles(
  sound: Sound,
  soundFileStore: SoundFileStore,
): Promise<void> {
  return deleteSoundFiles(sound, soundFileStore).catch((error) =>
    console.warn(`Failed to delete the unused file ${sound.fileUri}`, error),
  );
}
