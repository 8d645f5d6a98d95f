import type { Occurrence } from "../../models/Occurrence";

export const RAMP_STEP_MS = 5_000;

const RAMP_VOLUMES = [0.15, 0.25, 0.4, 0.55, 0.7, 0.85];

/** The ramp starts at `firedAt`, so reopening the app does not lower the volume. */
export function getRingingVolume(
  occurrence: Occurrence,
  nowMs: number,
): number {
  const stepIndex = Math.floor((nowMs - occurrence.firedAt) / RAMP_STEP_MS);
  return occurrence.rampVolume ? (RAMP_VOLUMES[stepIndex] ?? 1) : 1;
}
