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

function pressSoundButton(name: RegExp) {
  return async (phone: PreviewPhone) => {
    await openSoundLibrary(phone);
    await phone.pressButtons(name);
  };
}

export const scenes: Scene[] = [
  { name: "empty", prepare: openSoundLibrary },
  { name: "library", options, prepare: pressSoundButton(/^Play Marimba/) },
  { name: "rename", options, prepare: pressSoundButton(/^Rename Birds/) },
  { name: "delete", options, prepare: pressSoundButton(/^Delete Birds/) },
  {
    name: "importing",
    options: { faults: { pendingCalls: ["soundFileStore.transcodeFile"] } },
    async prepare(phone) {
      await openSoundLibrary(phone);
      await importFixture(phone, "ten-seconds.mp3");
      await phone.screen.getByText("Getting it ready to ring…").waitFor();
    },
  },
  {
    name: "too-long",
    async prepare(phone) {
      await openSoundLibrary(phone);
      await importFixture(phone, "forty-five-seconds.mp3");
      await phone.screen.getByText("Sound not imported").waitFor();
    },
  },
];
