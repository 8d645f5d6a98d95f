import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { isRingingAtom } from "../atoms/stateAtoms";
import { DEFAULT_SOUND } from "../core/sounds/builtInSounds";
import type { Sound } from "../models/Sound";
import { useDependencies } from "./useDependencies";

export type SoundPreview = ReturnType<typeof useSoundPreview>;

/**
 * Plays one sound at a time while the screen is focused. Ringing uses the same
 * player, so this never calls `play` or `stop` while anything rings.
 */
export function useSoundPreview() {
  const { t } = useTranslation();
  const { audioPlayer } = useDependencies();
  const store = useStore();
  const [playingSoundId, setPlayingSoundId] = useState<string>();
  const [failedSoundId, setFailedSoundId] = useState<string>();

  const stopPreview = useCallback(() => {
    setPlayingSoundId(undefined);
    if (!store.get(isRingingAtom)) {
      audioPlayer.stop();
    }
  }, [audioPlayer, store]);

  useFocusEffect(
    useCallback(() => {
      // Ringing replaces the playback, whose `onEnd` is then never called.
      const unsubscribe = store.sub(isRingingAtom, () =>
        setPlayingSoundId(undefined),
      );
      return () => {
        unsubscribe();
        stopPreview();
      };
    }, [stopPreview, store]),
  );

  function togglePreview(sound: Sound) {
    if (sound.id === playingSoundId || store.get(isRingingAtom)) {
      stopPreview();
      return;
    }
    setPlayingSoundId(sound.id);
    setFailedSoundId(undefined);
    audioPlayer.play({
      source: sound,
      volume: 1,
      loop: false,
      onEnd: () => setPlayingSoundId(undefined),
      onError: () => {
        setPlayingSoundId(undefined);
        setFailedSoundId(sound.id);
      },
    });
  }

  /** Returns the icon and the failure hint for the list row of `sound`. */
  function getPreviewRowProps(sound: Sound) {
    const isPlaying = sound.id === playingSoundId;
    return {
      icon: isPlaying ? "stop-circle" : "play-circle-outline",
      iconColor: isPlaying ? "primary" : undefined,
      hint:
        sound.id === failedSoundId
          ? t("sounds.preview.failed", { defaultName: DEFAULT_SOUND.name })
          : undefined,
    } as const;
  }

  return { playingSoundId, togglePreview, stopPreview, getPreviewRowProps };
}
