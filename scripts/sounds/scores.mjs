import {
  beep,
  bell,
  celesta,
  electricPiano,
  glass,
  horn,
  marimba,
  pad,
} from "./instruments.mjs";

/**
 * One score per entry of src/core/sounds/builtInSounds.ts.
 *
 * The steps of a track's `pattern` divide `durationSec` evenly. A step is a note
 * ("F#5"), a chord ("D5+A5") or a rest ("."); "|" only marks a bar.
 * `limiterGainDb` is the gain ahead of the limiter, which sets the loudness.
 */
export const SCORES = [
  {
    id: "drift",
    durationSec: 16,
    reverbGain: 0.5,
    limiterGainDb: 2,
    tracks: [
      {
        instrument: pad,
        gain: 0.2,
        pattern: "D5+F#5+A5 | B4+D5+F#5 | B4+D5+G5 | C#5+E5+A5",
      },
      {
        instrument: glass,
        gain: 1,
        pattern: `
          A5 . D6 .  F#6 . .  E6 | D6 . B5 . F#5 . .  .  |
          G5 . B5 .  D6  . .  F#6 | E6 . .  C#6 A5 . .  .`,
      },
    ],
  },
  {
    id: "first-light",
    durationSec: 16,
    reverbGain: 0.3,
    limiterGainDb: 3,
    tracks: [
      {
        instrument: electricPiano,
        gain: 0.4,
        pattern: `
          C5 G5 E5 G5 C5 G5 E5 G5 | B4 G5 D5 G5 B4 G5 D5 G5 |
          A4 E5 C5 E5 A4 E5 C5 E5 | A4 F5 C5 F5 A4 F5 C5 F5 |
          C5 G5 E5 G5 C5 G5 E5 G5 | B4 G5 D5 G5 B4 G5 D5 G5 |
          A4 F5 C5 F5 A4 F5 C5 F5 | B4 G5 D5 G5 B4 G5 D5 G5`,
      },
      {
        instrument: celesta,
        gain: 1,
        pattern: `
          C6 .  .  E6 G6 . .  . | G6 . .  D6 B5 . D6 . |
          C6 .  .  E6 A6 . .  . | A6 . G6 .  F6 . .  . |
          E6 .  .  G6 C7 . .  . | B6 . .  G6 D6 . G6 . |
          A6 .  .  F6 C6 . F6 . | G6 . .  .  D6 . B5 .`,
      },
    ],
  },
  {
    id: "marimba",
    durationSec: 12,
    reverbGain: 0.2,
    limiterGainDb: 5,
    tracks: [
      {
        instrument: marimba,
        gain: 0.45,
        pattern: `
          G4 . D5+G5 . B4 . D5+G5 . | C5 . E5+G5 . G4 . E5+G5 . |
          B4 . E5+G5 . G4 . E5+G5 . | D5 . F#5+A5 . A4 . F#5+A5 . |
          G4 . D5+G5 . B4 . D5+G5 . | C5 . E5+G5 . G4 . E5+G5 . |
          D5 . F#5+A5 . A4 . F#5+A5 . | G4 . D5+G5 . D5 . F#5+A5 .`,
      },
      {
        instrument: marimba,
        gain: 1,
        pattern: `
          B5 D6 . B5 G6 .  D6 .  | E6 .  C6 E6 .  G6 E6 .  |
          B5 E6 . B5 G6 .  E6 .  | F#6 . D6 A5 .  D6 .  .  |
          B5 D6 . B5 G6 .  D6 .  | E6 .  C6 E6 .  G6 A6 .  |
          F#6 A6 . F#6 D6 . E6 F#6 | G6 . D6 B5 .  A5 .  .`,
      },
    ],
  },
  {
    id: "carillon",
    durationSec: 12,
    reverbGain: 0.3,
    limiterGainDb: 6,
    tracks: [
      {
        instrument: bell,
        gain: 1,
        // Rounds, Queens, Tittums and rounds again, on eight bells.
        pattern: `
          E6 D#6 C#6 B5  A5  G#5 F#5 E5 . . |
          E6 C#6 A5  F#5 D#6 B5  G#5 E5 . . |
          E6 A5  D#6 G#5 C#6 F#5 B5  E5 . . |
          E6 D#6 C#6 B5  A5  G#5 F#5 E5 . .`,
      },
    ],
  },
  {
    id: "pulse",
    durationSec: 8,
    reverbGain: 0.1,
    limiterGainDb: 0,
    tracks: [
      {
        instrument: beep,
        gain: 1,
        pattern: `
          E6 E6 E6 E6 .  .  . . | E6 E6 E6 E6 .  .  . . |
          A6 A6 A6 A6 .  .  . . | A6 A6 A6 A6 .  .  . . |
          E6 A6 E6 A6 E6 A6 . . | E6 A6 E6 A6 E6 A6 . . |
          A6 C#7 A6 C#7 A6 C#7 . . | A6 C#7 A6 C#7 A6 C#7 . .`,
      },
    ],
  },
  {
    id: "klaxon",
    durationSec: 8,
    reverbGain: 0.08,
    limiterGainDb: 3,
    tracks: [
      {
        instrument: horn,
        gain: 1,
        pattern: `
          A5 E5 A5 E5 A5 E5 A5 . | A5 E5 A5 E5 A5 E5 A5 . |
          C6 C6 C6 .  C6 C6 C6 . | C6 F#5 C6 F#5 C6 F#5 C6 .`,
      },
    ],
  },
];
