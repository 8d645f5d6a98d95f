import type { Sound } from "../../models/Sound";

function defineSound(id: string, name: string, durationSec: number): Sound {
  return { id, name, fileUri: `${id}.wav`, durationSec, builtIn: true };
}

export const DEFAULT_SOUND = defineSound("first-light", "First Light", 16);

/** From gentle to harsh. `npm run sounds` writes the files to assets/sounds. */
export const BUILT_IN_SOUNDS: readonly Sound[] = [
  defineSound("drift", "Drift", 16),
  DEFAULT_SOUND,
  defineSound("marimba", "Marimba", 12),
  defineSound("carillon", "Carillon", 12),
  defineSound("pulse", "Pulse", 8),
  defineSound("klaxon", "Klaxon", 8),
];

function findBuiltInSound(soundId: string): Sound | undefined {
  return BUILT_IN_SOUNDS.find((sound) => sound.id === soundId);
}

/** Returns the sound with `soundId`, or the default sound if there is none. */
export function resolveSound(
  importedSounds: readonly Sound[],
  soundId: string,
): Sound {
  return (
    findBuiltInSound(soundId) ??
    importedSounds.find((sound) => sound.id === soundId) ??
    DEFAULT_SOUND
  );
}

/** Returns the file that notifications and system alarms play for `soundId`. */
export function getAlertFileName(soundId: string): string {
  return findBuiltInSound(soundId)?.fileUri ?? `${soundId}.caf`;
}
