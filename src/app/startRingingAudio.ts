import { atom } from "jotai";

import type { AppStore } from "../atoms/createAppStore";
import { dependenciesAtom } from "../atoms/dependenciesAtom";
import {
  importedSoundsAtom,
  isLaunchedAtom,
  ringingOccurrencesAtom,
} from "../atoms/stateAtoms";
import { getOccurrenceId, selectPrimary } from "../core/alarms/occurrences";
import { getRingingVolume, RAMP_STEP_MS } from "../core/alarms/volumeRamp";
import type { AppDependencies } from "../core/platform/AppDependencies";
import type { Unsubscribe } from "../core/platform/Clock";
import { DEFAULT_SOUND, resolveSound } from "../core/sounds/builtInSounds";
import type { Occurrence } from "../models/Occurrence";
import type { Sound } from "../models/Sound";

const PLAYBACK_RETRY_MS = 2_000;

/** What was ringing when the app closed may have ended, so this waits for the launch. */
const audibleOccurrenceAtom = atom((get) =>
  get(isLaunchedAtom) ? selectPrimary(get(ringingOccurrencesAtom)) : undefined,
);

/** Unlike the occurrence, its id does not change with an interaction. */
const audibleOccurrenceIdAtom = atom((get) => {
  const occurrence = get(audibleOccurrenceAtom);
  return occurrence && getOccurrenceId(occurrence);
});

/** Loops `sound` with the occurrence's ramp. Returns the function that stops it. */
function playOccurrence(
  { audioPlayer, clock }: AppDependencies,
  occurrence: Occurrence,
  sound: Sound,
): Unsubscribe {
  let cancelRampStep: Unsubscribe | undefined;
  let cancelRetry: Unsubscribe | undefined;
  const getVolume = () => getRingingVolume(occurrence, clock.getEpochMs());

  function play(source: Sound) {
    const playDefaultSound = () => play(DEFAULT_SOUND);
    const retryLater = () => {
      cancelRetry = clock.startTimeout(playDefaultSound, PLAYBACK_RETRY_MS);
    };
    const onError = source === DEFAULT_SOUND ? retryLater : playDefaultSound;
    audioPlayer.play({ source, volume: getVolume(), loop: true, onError });
  }

  function scheduleRampStep() {
    if (getVolume() < 1) {
      cancelRampStep = clock.startTimeout(() => {
        audioPlayer.setVolume(getVolume());
        scheduleRampStep();
      }, RAMP_STEP_MS);
    }
  }

  scheduleRampStep();
  play(sound);
  return () => {
    cancelRampStep?.();
    cancelRetry?.();
    audioPlayer.stop();
  };
}

/** Plays one sound while anything rings. It follows the state without waiting for React. */
export function startRingingAudio(store: AppStore): Unsubscribe {
  let stopPlayback: Unsubscribe | undefined;

  const unsubscribe = store.sub(audibleOccurrenceIdAtom, () => {
    const occurrence = store.get(audibleOccurrenceAtom);
    stopPlayback?.();
    stopPlayback =
      occurrence &&
      playOccurrence(
        store.get(dependenciesAtom),
        occurrence,
        resolveSound(store.get(importedSoundsAtom), occurrence.soundId),
      );
  });
  return () => {
    stopPlayback?.();
    unsubscribe();
  };
}
