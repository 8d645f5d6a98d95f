import { millisecondsInSecond } from "date-fns/constants";

import type {
  AudioPlayer,
  AudioSource,
} from "../../../src/core/platform/AudioPlayer";
import { BUILT_IN_SOUNDS } from "../../../src/core/sounds/builtInSounds";
import type { AppProcess } from "../AppProcess";
import type { PhoneState } from "../PhoneState";

/** Returns null if the file does not load. */
function findDurationSec(
  state: PhoneState,
  { fileUri, builtIn }: AudioSource,
): number | null {
  const file = builtIn
    ? BUILT_IN_SOUNDS.find((sound) => sound.fileUri === fileUri)
    : state.documentFiles[fileUri];
  return file && !state.faults.unplayableFileUris.includes(fileUri)
    ? file.durationSec
    : null;
}

export function createAudioPlayer(process: AppProcess): AudioPlayer {
  const { state } = process;
  let cancelEndTimeout = () => {};

  function stop(): void {
    cancelEndTimeout();
    process.playback = null;
  }

  return {
    Host: () => null,
    play(playback) {
      stop();
      if (!process.isAlive) {
        return;
      }
      const currentPlayback = { ...playback };
      process.playback = currentPlayback;
      const finish = (callback?: () => void) => {
        if (process.playback === currentPlayback) {
          stop();
          callback?.();
        }
      };
      const durationSec = findDurationSec(state, playback.source);
      if (durationSec === null) {
        void Promise.resolve().then(() => finish(playback.onError));
      } else if (!playback.loop) {
        cancelEndTimeout = process.startTimeout(
          () => finish(playback.onEnd),
          durationSec * millisecondsInSecond,
        );
      }
    },
    setVolume(volume) {
      if (process.playback) {
        process.playback.volume = volume;
      }
    },
    stop,
    readDurationSec: (source) =>
      process.call("audioPlayer.readDurationSec", () => {
        const durationSec = findDurationSec(state, source);
        if (durationSec === null) {
          throw new Error(`fileUri "${source.fileUri}" did not load`);
        }
        return durationSec;
      }),
  };
}
