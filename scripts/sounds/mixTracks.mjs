import { countSamples } from "./instruments.mjs";

const NOTE_NAMES = "C C# D D# E F F# G G# A A# B".split(" ");
const A4_FREQUENCY_HZ = 440;
const A4_MIDI_NUMBER = 69;

function getFrequencyHz(note) {
  const semitone = NOTE_NAMES.indexOf(note.slice(0, -1));
  const octave = Number(note.at(-1));
  if (semitone === -1 || Number.isNaN(octave)) {
    throw new Error(`Invalid note "${note}": expected a name such as "F#5"`);
  }
  const midiNumber = 12 * (octave + 1) + semitone;
  return A4_FREQUENCY_HZ * 2 ** ((midiNumber - A4_MIDI_NUMBER) / 12);
}

/** Returns the frequencies that start at each step of `pattern`. */
function parsePattern(pattern) {
  return pattern
    .trim()
    .split(/[\s|]+/)
    .map((step) => (step === "." ? [] : step.split("+").map(getFrequencyHz)));
}

/** Mixes one loop. A note that outlasts the loop continues at its start. */
export function mixTracks(tracks, durationSec) {
  const loop = new Float64Array(countSamples(durationSec));
  for (const { instrument, gain, pattern } of tracks) {
    const steps = parsePattern(pattern);
    steps.forEach((frequencies, stepIndex) => {
      const startIndex = Math.round((stepIndex / steps.length) * loop.length);
      for (const frequencyHz of frequencies) {
        instrument(frequencyHz).forEach((sample, offset) => {
          loop[(startIndex + offset) % loop.length] += gain * sample;
        });
      }
    });
  }
  return loop;
}
