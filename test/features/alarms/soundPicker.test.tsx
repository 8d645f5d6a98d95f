import { screen } from "@testing-library/react-native";

import { buildSound } from "../../support/builders";
import { pressButton, pressRadio } from "../../support/controls";
import { buildAlarmOptions, openStoredAlarm } from "./support";

async function openSoundPicker() {
  const phone = await openStoredAlarm(
    buildAlarmOptions({}, { state: { sounds: [buildSound()] } }),
  );
  await pressButton("Sound, First Light");
  return phone;
}

test("choosing a sound previews it", async () => {
  const phone = await openSoundPicker();

  await pressRadio("Marimba");

  expect(phone.playback?.source.fileUri).toBe("marimba.wav");
});

test("leaving the picker stops the preview", async () => {
  const phone = await openSoundPicker();
  await pressRadio("Marimba");

  await pressButton("Back");

  expect(phone.playback).toBeNull();
});

test("Save stores a chosen imported sound", async () => {
  const phone = await openSoundPicker();
  await pressRadio("Birds");
  await pressButton("Back");

  await pressButton("Save");

  expect(phone.readStored("alarms")).toMatchObject([{ soundId: "sound-1" }]);
});

test("a chosen sound that is deleted in the library falls back to the default", async () => {
  await openSoundPicker();
  await pressRadio("Birds");

  await pressButton("Sound library");
  await pressButton("Delete Birds");
  await pressButton("Delete");
  await pressButton("Back");

  expect(screen.getByRole("radio", { name: "First Light" })).toBeChecked();
});
