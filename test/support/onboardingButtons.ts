/** The button that leaves each step of a fresh install without a prompt. */
export const NEXT_BUTTON_NAMES = [
  "Continue",
  "Continue",
  "Not now",
  "Not now",
  "Not now",
  "Continue",
];
