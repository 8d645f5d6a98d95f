import { v4 as generateUuid } from "uuid";

import type { Sound } from "../../models/Sound";
import type { AppDependencies } from "../platform/AppDependencies";
import type { PickedFile, SoundFileStore } from "../platform/SoundFileStore";
import { getAlertFileName } from "./builtInSounds";
import { parseSoundFileName } from "./parseSoundFileName";

export const MAX_SOUND_DURATION_SEC = 30;
export const MAX_SOUND_SIZE_MB = 10;

const MAX_SOUND_SIZE_BYTES = MAX_SOUND_SIZE_MB * 1024 * 1024;
/** Encoders pad the audio: a 30 s MP3 measures about 30.04 s. */
const DURATION_TOLERANCE_SEC = 0.5;
const SUPPORTED_EXTENSIONS = ["m4a", "mp3", "wav", "caf"];

export type ImportStage = "copying" | "checking" | "converting";

export type SoundRejection =
  /** `durationSec` is rounded to whole seconds, and is above the limit. */
  | { reason: "tooLong"; durationSec: number }
  | { reason: "tooLarge" | "unsupported" | "unreadable" };

type ImportResult = { sound: Sound } | { rejection: SoundRejection };
type Dependencies = Pick<AppDependencies, "soundFileStore" | "audioPlayer">;

/** Deletes an imported sound's file and its transcoded copy. */
export function deleteSoundFiles(
  sound: Pick<Sound, "id" | "fileUri">,
  soundFileStore: SoundFileStore,
): Promise<void> {
  return soundFileStore.deleteFiles(sound.fileUri, getAlertFileName(sound.id));
}

async function writeSoundFiles(
  file: PickedFile,
  sound: Omit<Sound, "durationSec">,
  { soundFileStore, audioPlayer }: Dependencies,
  onProgress: (stage: ImportStage) => void,
): Promise<ImportResult> {
  onProgress("copying");
  const sizeBytes = await soundFileStore.copyFile(file, sound.fileUri);
  if (sizeBytes > MAX_SOUND_SIZE_BYTES) {
    return { rejection: { reason: "tooLarge" } };
  }

  onProgress("checking");
  const measuredSec = await audioPlayer.readDurationSec(sound);
  if (measuredSec === 0) {
    return { rejection: { reason: "unreadable" } };
  }
  const roundedSec = Math.max(1, Math.round(measuredSec));
  if (measuredSec > MAX_SOUND_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    return { rejection: { reason: "tooLong", durationSec: roundedSec } };
  }

  onProgress("converting");
  await soundFileStore.transcodeFile(sound.fileUri, getAlertFileName(sound.id));
  const durationSec = Math.min(roundedSec, MAX_SOUND_DURATION_SEC);
  return { sound: { ...sound, durationSec } };
}

/**
 * Stores `file` and a transcoded copy for alerts, and resolves to the record
 * that the caller must save. A rejected import leaves no file behind.
 */
export async function importSoundFile(
  file: PickedFile,
  dependencies: Dependencies,
  onProgress: (stage: ImportStage) => void,
): Promise<ImportResult> {
  const { name, extension } = parseSoundFileName(file);
  if (!SUPPORTED_EXTENSIONS.includes(extension)) {
    return { rejection: { reason: "unsupported" } };
  }
  if (file.sizeBytes !== null && file.sizeBytes > MAX_SOUND_SIZE_BYTES) {
    return { rejection: { reason: "tooLarge" } };
  }

  const id = generateUuid();
  const fileUri = `sounds/${id}.${extension}`;
  const sound = { id, name, fileUri, builtIn: false };
  const result = await writeSoundFiles(
    file,
    sound,
    dependencies,
    onProgress,
  ).catch((): ImportResult => ({ rejection: { reason: "unreadable" } }));

  if ("rejection" in result) {
    // A failed deletion must not hide the rejection from the user.
    await deleteSoundFiles(sound, dependencies.soundFileStore).catch((error) =>
      console.warn(`Failed to delete the rejected file ${fileUri}`, error),
    );
  }
  return result;
}
