// An instrument maps a frequency in Hz to the samples of one note.

export const SAMPLE_RATE_HZ = 32_000;

/** Below the Nyquist frequency, so that no partial aliases. */
const MAX_PARTIAL_HZ = 9_000;

export function countSamples(durationSec) {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

/** Rises smoothly from 0 to 1 as `progress` goes from 0 to 1. */
function getFadeGain(progress) {
  return progress >= 1 ? 1 : Math.sin((Math.PI / 2) * progress) ** 2;
}

/**
 * Creates an additive synthesizer. Each partial is `[frequency ratio, amplitude,
 * decay time constant in seconds]`; a partial without a time constant sustains.
 */
function createInstrument({ partials, attackSec, durationSec, releaseSec }) {
  return (frequencyHz) => {
    const audiblePartials = partials.filter(
      ([ratio]) => ratio * frequencyHz <= MAX_PARTIAL_HZ,
    );
    return Float64Array.from(
      { length: countSamples(durationSec) },
      (_, index) => {
        const timeSec = index / SAMPLE_RATE_HZ;
        const phase = 2 * Math.PI * frequencyHz * timeSec;
        let sample = 0;
        for (const [ratio, amplitude, decaySec = Infinity] of audiblePartials) {
          sample +=
            amplitude * Math.exp(-timeSec / decaySec) * Math.sin(ratio * phase);
        }
        return (
          sample *
          getFadeGain(timeSec / attackSec) *
          getFadeGain((durationSec - timeSec) / releaseSec)
        );
      },
    );
  };
}

/** The slightly detuned partials beat against the others, like a chorus. */
export const pad = createInstrument({
  partials: [
    [1, 1],
    [1.0023, 0.35],
    [2, 0.25],
    [1.9962, 0.15],
    [3, 0.06],
  ],
  attackSec: 1.6,
  durationSec: 5.6,
  releaseSec: 2.4,
});

export const glass = createInstrument({
  partials: [
    [1, 1, 1.1],
    [1.003, 0.25, 1.3],
    [2, 0.12, 0.5],
    [3, 0.04, 0.25],
  ],
  attackSec: 0.035,
  durationSec: 4,
  releaseSec: 1,
});

export const electricPiano = createInstrument({
  partials: [
    [1, 1, 0.55],
    [2, 0.55, 0.4],
    [3, 0.2, 0.22],
    [4, 0.08, 0.12],
  ],
  attackSec: 0.006,
  durationSec: 1.6,
  releaseSec: 0.7,
});

export const celesta = createInstrument({
  partials: [
    [1, 1, 0.7],
    [2, 0.22, 0.35],
    [3, 0.08, 0.18],
    [4.1, 0.1, 0.06],
  ],
  attackSec: 0.004,
  durationSec: 2.2,
  releaseSec: 0.9,
});

/** A marimba bar is tuned so that its modes lie near 1 : 4 : 10. */
export const marimba = createInstrument({
  partials: [
    [1, 1, 0.2],
    [2, 0.08, 0.1],
    [3.98, 0.4, 0.055],
    [9.9, 0.1, 0.015],
  ],
  attackSec: 0.002,
  durationSec: 1,
  releaseSec: 0.3,
});

/** Hum, prime, tierce, quint, nominal and the upper partials of a tuned bell. */
export const bell = createInstrument({
  partials: [
    [0.5, 0.15, 1.1],
    [1, 0.8, 0.75],
    [1.004, 0.2, 0.75],
    [1.19, 0.25, 0.3],
    [1.5, 0.15, 0.3],
    [2, 1, 0.45],
    [3, 0.45, 0.22],
    [4.12, 0.25, 0.12],
    [5.4, 0.12, 0.06],
  ],
  attackSec: 0.002,
  durationSec: 3.5,
  releaseSec: 1,
});

/** The first odd harmonics of a square wave. */
export const beep = createInstrument({
  partials: [
    [1, 1],
    [2, 0.1],
    [3, 0.28],
    [5, 0.1],
  ],
  attackSec: 0.005,
  durationSec: 0.095,
  releaseSec: 0.02,
});

/** Two harmonic series a minor third apart, as in a pair of air horns. */
export const horn = createInstrument({
  partials: [1, 1.19].flatMap((ratio) =>
    [1, 0.3, 0.55, 0.15, 0.3, 0.06, 0.15].map((amplitude, index) => [
      ratio * (index + 1),
      amplitude,
    ]),
  ),
  attackSec: 0.008,
  durationSec: 0.235,
  releaseSec: 0.02,
});
