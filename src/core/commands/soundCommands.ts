import { nameInputSchema } from "../../models/fields";
import { removeById, upsertById } from "../../models/recordLists";
import { isRefusal, parseTextInput } from "../../models/Refusal";
import { MAX_IMPORTED_SOUND_COUNT, type Sound } from "../../models/Sound";
import type { Command } from "./Command";

/** Adds or renames an imported sound. The caller manages its files. */
export function saveSound(sound: Sound): Command {
  return {
    mode: "edit",
    requiredKeys: ["sounds"],
    applyRule(state) {
      const name = parseTextInput(nameInputSchema, sound.name);
      if (isRefusal(name)) {
        return name;
      }
      const sounds = upsertById(state.sounds, { ...sound, name });
      return sounds.length > MAX_IMPORTED_SOUND_COUNT
        ? { code: "soundLimitReached" }
        : { ...state, sounds };
    },
  };
}

/** Also resets the alarms that use the sound. The caller deletes its files. */
export function deleteSound(soundId: string): Command {
  return {
    mode: "edit",
    requiredKeys: ["sounds", "alarms"],
    applyRule: (state) => ({
      ...state,
      sounds: removeById(state.sounds, soundId),
    }),
  };
}
