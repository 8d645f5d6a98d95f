import { useEffect, useRef, useState } from "react";

import { DEFAULT_SOUND } from "../../src/core/sounds/builtInSounds";
import type { SimulatedPhone } from "../phone/SimulatedPhone";
import type { AudibleSound } from "../phone/system/audibleSound";
import { readPickedFile } from "./pickedFiles";

/** Returns an object URL for the picked file at `uri`, once it has loaded. */
function usePickedFileUrl(uri: string | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (uri) {
      void readPickedFile(uri).then((blob) =>
        setUrl(blob && URL.createObjectURL(blob)),
      );
    }
  }, [uri]);
  useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url]);
  return url;
}

function SoundElement({
  sound,
  pickedUri,
}: {
  sound: AudibleSound;
  pickedUri: string | undefined;
}) {
  const audioRef = useRef<HTMLAudioElement>(null);
  const pickedUrl = usePickedFileUrl(pickedUri);

  useEffect(() => {
    const audio = audioRef.current;
    if (audio) {
      audio.volume = sound.volume;
      if (audio.paused && !audio.ended) {
        // Browsers refuse to play before the first click. The next render retries.
        audio.play().catch(() => {});
      }
    }
  });

  const url = pickedUri
    ? pickedUrl
    : `/${sound.fileName ?? DEFAULT_SOUND.fileUri}`;
  return url && <audio ref={audioRef} src={url} loop={sound.loop} />;
}

/** Plays the phone's audible sounds in the browser. */
export function Speaker({ phone }: { phone: SimulatedPhone }) {
  const files = { ...phone.state.documentFiles, ...phone.state.alertFiles };
  return phone
    .listAudibleSounds()
    .map((sound) => (
      <SoundElement
        key={`${sound.channel}:${sound.fileName}`}
        sound={sound}
        pickedUri={files[sound.fileName ?? ""]?.uri}
      />
    ));
}
