import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  importFixture,
  openSoundLibrary,
} from "../../../test/e2e/support/soundLibrary";
import { buildAlarm, buildSound } from "../../../test/support/builders";
import type { Scene } from "../Scene";

const options = {
  state: {
    sounds: [
      buildSound(),
      buildSound({ id: "sound-2", name: "Harbor bells", durationSec: 28 }),
    ],
    alarms: [buildAlarm({ soundId: "sound-1" })],
  },
};

function pressButton(name: string) {
  return async (phone: PreviewPhone) => {
    await openSoundLibrary(phone);
    await phone.screen.getByRole("button", { name }).click();
  };
}

export const scenes: Scene[] = [
  { name: "empty", prepare: openSoundLibrary },
  { name: "library", options, prepare: pressButton("Play Marimba") },
  { name: "rename", options, prepare: pressButton("Rename Birds") },
  { name: "delete", options, prepare: pressButton("Delete Birds") },
  {
    name: "too-long",
    async prepare(phone) {
      await openSoundLibrary(phone);
      await importFixture(phone, "forty-five-seconds.mp3");
      await phone.screen.getByText("Sound not imported").waitFor();
    },
  },
];
