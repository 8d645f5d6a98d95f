// Every effect treats its input as circular, so that the output loops seamlessly.

import { countSamples } from "./instruments.mjs";

const REVERB_DELAYS_SEC = [0.0533, 0.0617, 0.0719, 0.0793, 0.0899, 0.1013];
/** The time in which the reverberation falls by 60 dB. */
const REVERB_DECAY_SEC = 1.6;
const REVERB_DAMPING = 0.35;
const LIMITER_RELEASE_SEC = 0.08;
const LIMITER_ATTACK_SEC = 0.004;

function convertDbToGain(decibels) {
  return 10 ** (decibels / 20);
}

/** A feedback delay with a low-pass filter in its feedback path. */
function applyCombFilter(loop, delaySec) {
  const delay = countSamples(delaySec);
  const feedback = convertDbToGain((-60 * delaySec) / REVERB_DECAY_SEC);
  const output = new Float64Array(loop.length);
  let filtered = 0;
  // The second pass carries the tail of the first into the start of the loop.
  for (let step = 0; step < 2 * loop.length; step++) {
    const index = step % loop.length;
    const delayed = loop.at(index - delay) + output.at(index - delay);
    filtered += (1 - REVERB_DAMPING) * (delayed - filtered);
    output[index] = feedback * filtered;
  }
  return output;
}

export function addReverb(loop, reverbGain) {
  const echoes = REVERB_DELAYS_SEC.map((delaySec) =>
    applyCombFilter(loop, delaySec),
  );
  return loop.map((sample, index) => {
    const echoSum = echoes.reduce((sum, echo) => sum + echo[index], 0);
    return sample + (reverbGain * echoSum) / echoes.length;
  });
}

export function normalizePeak(loop, peakDb) {
  const peak = loop.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = convertDbToGain(peakDb) / peak;
  return loop.map((sample) => gain * sample);
}

/** Follows the peaks of `levels` at once, and decays with `decaySec` after them. */
function holdPeaks(levels, decaySec) {
  const decay = Math.exp(-1 / countSamples(decaySec));
  const envelope = levels.slice();
  for (let step = 0; step < 2 * envelope.length; step++) {
    const index = step % envelope.length;
    envelope[index] = Math.max(envelope[index], decay * envelope.at(index - 1));
  }
  return envelope;
}

/** Lowers the gain around each sample above full scale, which avoids clipping. */
export function limitPeaks(loop) {
  const released = holdPeaks(loop.map(Math.abs), LIMITER_RELEASE_SEC);
  // Holding in reverse starts the gain reduction ahead of each peak.
  const envelope = holdPeaks(released.reverse(), LIMITER_ATTACK_SEC).reverse();
  return loop.map((sample, index) => sample / Math.max(1, envelope[index]));
}

/** Starts the loop at a zero crossing, so that the first playback has no click. */
export function rotateToZeroCrossing(loop) {
  const offset = loop.findLastIndex(
    (sample, index) => sample >= 0 && loop.at(index - 1) < 0,
  );
  return loop.map((_, index) => loop[(index + offset) % loop.length]);
}
