import { atom, createStore, useAtomValue } from "jotai";

import type {
  AudioPlayer,
  AudioSource,
  Playback,
} from "../core/platform/AudioPlayer";
import { AudioFile } from "./audio/AudioFile";
import { PlayingAudioFile } from "./audio/PlayingAudioFile";

interface DurationRequest {
  id: number;
  source: AudioSource;
  resolve: (durationSec: number) => void;
  reject: (error: Error) => void;
}

/** react-native-video is a view, so the methods set state that `Host` renders. */
export function createAudioPlayer(): AudioPlayer {
  const store = createStore();
  const playbackAtom = atom<(Playback & { id: number }) | null>(null);
  const durationRequestsAtom = atom<DurationRequest[]>([]);
  let nextId = 0;

  function finishPlayback(id: number, callbackName: "onEnd" | "onError") {
    const playback = store.get(playbackAtom);
    // A replaced playback can still emit an event before its view unmounts.
    if (playback?.id === id) {
      store.set(playbackAtom, null);
      playback[callbackName]?.();
    }
  }

  function Host() {
    const playback = useAtomValue(playbackAtom, { store });
    const durationRequests = useAtomValue(durationRequestsAtom, { store });

    return (
      <>
        {playback && (
          <PlayingAudioFile
            key={playback.id}
            source={playback.source}
            volume={playback.volume}
            loop={playback.loop}
            onEnd={() => finishPlayback(playback.id, "onEnd")}
            onError={() => finishPlayback(playback.id, "onError")}
          />
        )}
        {durationRequests.map(({ id, source, resolve, reject }) => (
          <AudioFile
            key={id}
            source={source}
            paused
            muted
            onLoad={resolve}
            onError={reject}
          />
        ))}
      </>
    );
  }

  return {
    Host,
    play: (playback) => store.set(playbackAtom, { ...playback, id: nextId++ }),
    setVolume: (volume) =>
      store.set(
        playbackAtom,
        (playback) => playback && { ...playback, volume },
      ),
    stop: () => store.set(playbackAtom, null),
    readDurationSec(source) {
      const id = nextId++;
      return new Promise<number>((resolve, reject) => {
        store.set(durationRequestsAtom, (requests) => [
          ...requests,
          { id, source, resolve, reject },
        ]);
      }).finally(() => {
        store.set(durationRequestsAtom, (requests) =>
          requests.filter((request) => request.id !== id),
        );
      });
    },
  };
}
