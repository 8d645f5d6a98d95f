import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { BUILT_IN_SOUNDS } from "../../src/core/sounds/builtInSounds";

const SOUNDS_DIRECTORY = join(__dirname, "../../assets/sounds");
const WAV_HEADER_SIZE_BYTES = 44;

function readWav(fileName) {
  const file = readFileSync(join(SOUNDS_DIRECTORY, fileName));
  return {
    format: {
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      bitDepth: file.readUInt16LE(34),
    },
    sampleRateHz: file.readUInt32LE(24),
    samples: Float64Array.from(
      { length: file.readUInt32LE(40) / 2 },
      (_, index) => file.readInt16LE(WAV_HEADER_SIZE_BYTES + 2 * index) / 32768,
    ),
  };
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getRmsDb(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

/** A first-order low-pass filter. */
function filterLowPass(samples, cutoffHz, sampleRateHz) {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
  let filtered = 0;
  return samples.map((sample) => (filtered += smoothing * (sample - filtered)));
}

/** Approximates a phone speaker, which reproduces about 500 Hz to 4 kHz. */
function filterSpeakerBand(samples, sampleRateHz) {
  const bass = filterLowPass(samples, 500, sampleRateHz);
  const withoutBass = samples.map((sample, index) => sample - bass[index]);
  return filterLowPass(withoutBass, 4000, sampleRateHz);
}

/** The second difference, which a discontinuity turns into a spike. */
function getCurvature(samples) {
  return samples
    .slice(2)
    .map((sample, index) => sample - 2 * samples[index + 1] + samples[index]);
}

test("the directory holds exactly the files of the catalogue", () => {
  const expectedFileNames = BUILT_IN_SOUNDS.map((sound) => sound.fileUri);

  expect(readdirSync(SOUNDS_DIRECTORY).sort()).toEqual(
    expectedFileNames.sort(),
  );
});

describe.each(BUILT_IN_SOUNDS)("$name", (sound) => {
  const { format, sampleRateHz, samples } = readWav(sound.fileUri);

  test("is 16-bit mono linear PCM, which iOS alerts can play", () => {
    expect(format).toEqual({ formatTag: 1, channelCount: 1, bitDepth: 16 });
  });

  test("lasts as long as the catalogue says", () => {
    expect(samples.length / sampleRateHz).toBe(sound.durationSec);
  });

  test("is under 30 s, above which iOS plays its default sound", () => {
    expect(samples.length / sampleRateHz).toBeLessThan(30);
  });

  test("peaks at -1 dBFS", () => {
    expect(20 * Math.log10(getPeak(samples))).toBeCloseTo(-1, 1);
  });

  test("is louder than -16 dBFS in the band of a phone speaker", () => {
    const audible = filterSpeakerBand(samples, sampleRateHz);

    expect(getRmsDb(audible)).toBeGreaterThan(-16);
  });

  test("starts near zero, so that the first playback has no click", () => {
    expect(Math.abs(samples[0])).toBeLessThan(0.05);
  });

  test("is as smooth at the loop seam as in the 2 ms around it", () => {
    const marginCount = sampleRateHz / 1000;
    const tail = samples.slice(-marginCount);
    const head = samples.slice(0, marginCount);
    const seam = Float64Array.of(...tail.slice(-2), ...head.slice(0, 2));

    expect(getPeak(getCurvature(seam))).toBeLessThanOrEqual(
      Math.max(getPeak(getCurvature(tail)), getPeak(getCurvature(head))),
    );
  });
});
