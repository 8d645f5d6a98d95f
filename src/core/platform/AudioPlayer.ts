import type { ComponentType } from "react";

import type { Sound } from "../../models/Sound";

export type AudioSource = Pick<Sound, "fileUri" | "builtIn">;

export interface Playback {
  source: AudioSource;
  /** From 0 to 1. */
  volume: number;
  loop: boolean;
  /** Called when a playback that does not loop reaches its end. */
  onEnd?: () => void;
  /** Called when the file fails to load or to play. The playback has stopped. */
  onError?: () => void;
}

/** Ignores the silent switch, plays in the background, resumes after a call. */
export interface AudioPlayer {
  /** Renders nothing visible. The app mounts it once, at the root. */
  Host: ComponentType;
  /** Replaces the current playback, whose callbacks are then never called. */
  play(playback: Playback): void;
  setVolume(volume: number): void;
  stop(): void;
  /**
   * Loads `source` without affecting the playback. Resolves to seconds, or to 0
   * if the duration is unknown. Rejects if the file does not load in time.
   */
  readDurationSec(source: AudioSource): Promise<number>;
}
