import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import { NEXT_BUTTON_NAMES } from "../../../test/support/onboardingButtons";
import type { Scene } from "../Scene";

const STEP_NAMES = [
  "introduction",
  "tags",
  "notifications",
  "system-alarms",
  "screen-time",
  "dock-reading",
  "pairing",
];

function pressButtons(buttonNames: string[]) {
  return (phone: PreviewPhone) => phone.pressButtons(...buttonNames);
}

const state = { settings: { onboardingCompleted: false } };

export const scenes: Scene[] = [
  ...STEP_NAMES.map((name, stepIndex) => ({
    name: `${stepIndex + 1}-${name}`,
    options: { isFreshInstall: true },
    prepare: pressButtons(NEXT_BUTTON_NAMES.slice(0, stepIndex)),
  })),
  {
    name: "denied",
    options: { state, permissions: { notifications: "denied" } },
    prepare: pressButtons(Array(2).fill("Continue")),
  },
  {
    name: "unsupported",
    options: { state, settings: { isNfcSupported: false } },
    prepare: pressButtons(Array(5).fill("Continue")),
  },
  {
    name: "paired",
    options: { state },
    prepare: pressButtons(Array(6).fill("Continue")),
  },
];
