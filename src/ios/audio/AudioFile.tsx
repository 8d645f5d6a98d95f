import { type Ref, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { DocumentDirectoryPath, MainBundlePath } from "react-native-fs";
import Video, { type ReactVideoProps, type VideoRef } from "react-native-video";

import type { AudioSource } from "../../core/platform/AudioPlayer";

/** For some broken files the library reports neither a load nor an error. */
const LOAD_TIMEOUT_MS = 10_000;

interface AudioFileProps extends Omit<
  ReactVideoProps,
  "source" | "onLoad" | "onError"
> {
  ref?: Ref<VideoRef>;
  /** Must not change: give each source its own `key`. */
  source: AudioSource;
  onLoad: (durationSec: number) => void;
  onError: (error: Error) => void;
}

/** The native side parses the URI as a URL, which cannot contain a space. */
function getAbsoluteUri({ fileUri, builtIn }: AudioSource): string {
  const directoryPath = builtIn ? MainBundlePath : DocumentDirectoryPath;
  return encodeURI(`file://${directoryPath}/${fileUri}`);
}

/** An invisible player that always calls either `onLoad` or `onError`. */
export function AudioFile({
  source,
  onLoad,
  onError,
  ...videoProps
}: AudioFileProps) {
  const [isLoaded, setIsLoaded] = useState(false);

  function reportError(detail: string) {
    onError(new Error(`Audio file ${source.fileUri} failed: ${detail}`));
  }
  const reportTimeout = useEffectEvent(() =>
    reportError(`not loaded after ${LOAD_TIMEOUT_MS} ms`),
  );

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    const timeoutId = setTimeout(reportTimeout, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  return (
    <Video
      {...videoProps}
      source={{ uri: getAbsoluteUri(source) }}
      style={styles.invisible}
      onLoad={({ duration }) => {
        setIsLoaded(true);
        onLoad(duration);
      }}
      onError={({ error }) => reportError(JSON.stringify(error))}
    />
  );
}

const styles = StyleSheet.create({
  // Not `display: "none"`, which would leave the native view unmounted.
  invisible: { position: "absolute", width: 0, height: 0 },
});
