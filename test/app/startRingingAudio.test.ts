import { reportInteraction } from "../../src/core/commands/lifecycleCommands";
import { DEFAULT_SOUND } from "../../src/core/sounds/builtInSounds";
import { buildAlarm, buildSound } from "../support/builders";
import { startHeadlessPhone } from "../support/startHeadlessPhone";

async function ringAlarm(alarmOverrides, faults = {}) {
  const result = await startHeadlessPhone({
    now: "05:59",
    faults,
    state: { sounds: [buildSound()], alarms: [buildAlarm(alarmOverrides)] },
  });
  await result.phone.advanceTo("06:00");
  return result;
}

test("loops the alarm's sound at full volume without a ramp", async () => {
  const { phone } = await ringAlarm({ soundId: "sound-1" });

  expect(phone.playback).toMatchObject({
    source: { fileUri: "sound-1.mp3" },
    volume: 1,
    loop: true,
  });
});

test("raises a ramped volume in steps to full within 30 seconds", async () => {
  const { phone } = await ringAlarm({ rampVolume: true });
  const volumes = [phone.playback.volume];

  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
    await phone.advanceBy(5_000);
    volumes.push(phone.playback.volume);
  }

  expect(volumes).toEqual([0.15, 0.25, 0.4, 0.55, 0.7, 0.85, 1]);
});

test("does not restart the ramp at a relaunch", async () => {
  const { phone } = await ringAlarm({ rampVolume: true });
  await phone.advanceTo("06:01");

  await phone.closeApp();
  await phone.openApp();

  expect(phone.playback.volume).toBe(1);
});

test("does not restart the sound at an interaction", async () => {
  const { phone, app } = await ringAlarm({});
  await phone.advanceTo("06:01");
  const playSpy = jest.spyOn(phone.dependencies.audioPlayer, "play");

  await app.runCommand(reportInteraction());

  expect(playSpy).not.toHaveBeenCalled();
});

test("an unplayable file is replaced by the default sound", async () => {
  const { phone } = await ringAlarm(
    { soundId: "sound-1" },
    { unplayableFileUris: ["sound-1.mp3"] },
  );

  await phone.advanceBy(1_000);

  expect(phone.playback.source.fileUri).toBe(DEFAULT_SOUND.fileUri);
});

test("retries the default sound after it failed", async () => {
  const { phone } = await ringAlarm(
    {},
    { unplayableFileUris: [DEFAULT_SOUND.fileUri] },
  );
  await phone.advanceBy(1_000);

  phone.faults.unplayableFileUris = [];
  await phone.advanceBy(2_000);

  expect(phone.isAudible("app")).toBe(true);
});
