import { useEffect, useRef, useState } from "react";
import type { VideoRef } from "react-native-video";

import type { Playback } from "../../core/platform/AudioPlayer";
import { AudioFile } from "./AudioFile";

const RESUME_INTERVAL_MS = 1_000;

/** Keeps `source` playing for as long as it is mounted. */
export function PlayingAudioFile({
  source,
  volume,
  loop,
  onEnd,
  onError,
}: Required<Playback>) {
  const videoRef = useRef<VideoRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);

  // A call or unplugged headphones pause the player. The library neither resumes
  // it nor reports when the interruption ends, so retry until it plays.
  useEffect(() => {
    if (!isLoaded || isPlaying) {
      return;
    }
    const intervalId = setInterval(
      () => videoRef.current?.resume(),
      RESUME_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isLoaded, isPlaying]);

  return (
    <AudioFile
      ref={videoRef}
      source={source}
      volume={volume}
      repeat={loop}
      ignoreSilentSwitch="ignore"
      playInBackground
      playWhenInactive
      // iOS refuses to activate a non-mixable audio session in the background.
      mixWithOthers="duck"
      onLoad={() => setIsLoaded(true)}
      onPlaybackStateChanged={(state) => setIsPlaying(state.isPlaying)}
      // The library also reports the end of each repetition.
      onEnd={loop ? undefined : onEnd}
      onError={onError}
    />
  );
}
