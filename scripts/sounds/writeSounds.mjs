// Synthesizes the built-in sounds into assets/sounds. The output is deterministic.

import { mkdirSync, writeFileSync } from "node:fs";
import { URL } from "node:url";

import {
  addReverb,
  limitPeaks,
  normalizePeak,
  rotateToZeroCrossing,
} from "./effects.mjs";
import { encodeWav } from "./encodeWav.mjs";
import { SAMPLE_RATE_HZ } from "./instruments.mjs";
import { mixTracks } from "./mixTracks.mjs";
import { SCORES } from "./scores.mjs";

const OUTPUT_DIRECTORY = new URL("../../assets/sounds/", import.meta.url);
const OUTPUT_PEAK_DB = -1;

function renderScore({ tracks, durationSec, reverbGain, limiterGainDb }) {
  const mix = addReverb(mixTracks(tracks, durationSec), reverbGain);
  const limited = limitPeaks(normalizePeak(mix, limiterGainDb));
  return rotateToZeroCrossing(normalizePeak(limited, OUTPUT_PEAK_DB));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const score of SCORES) {
  const fileName = `${score.id}.wav`;
  const file = encodeWav(renderScore(score), SAMPLE_RATE_HZ);
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), file);
  console.log(`${fileName}: ${score.durationSec} s, ${file.length} bytes`);
}
