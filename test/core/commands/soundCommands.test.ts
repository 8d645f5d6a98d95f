import {
  deleteSound,
  saveSound,
} from "../../../src/core/commands/soundCommands";
import { DEFAULT_SOUND } from "../../../src/core/sounds/builtInSounds";
import { buildAlarm, buildSound } from "../../support/builders";
import { startHeadlessPhone } from "../../support/startHeadlessPhone";

test("the 31st sound is refused", async () => {
  const sounds = Array.from({ length: 30 }, (_, index) =>
    buildSound({ id: `stored-${index}` }),
  );
  const { app } = await startHeadlessPhone({ state: { sounds } });

  expect(await app.runCommand(saveSound(buildSound()))).toEqual({
    code: "soundLimitReached",
  });
});

test("deleting a sound resets its alarms to the default sound", async () => {
  const { phone, app } = await startHeadlessPhone({
    state: {
      sounds: [buildSound()],
      alarms: [buildAlarm({ soundId: "sound-1" })],
    },
  });

  await app.runCommand(deleteSound("sound-1"));

  expect(phone.readStored("alarms")).toMatchObject([
    { soundId: DEFAULT_SOUND.id },
  ]);
});
