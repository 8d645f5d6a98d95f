import { screen } from "@testing-library/react-native";

import { buildAlarm, buildSound } from "../../support/builders";
import { enterText, getButton, pressButton } from "../../support/controls";
import { listSoundFiles, openSoundLibrary } from "./support";

const state = { sounds: [buildSound()] };

async function submitName(name: string) {
  await pressButton("Rename Birds");
  await enterText("Name", name);
  await pressButton("Save");
}

async function deleteBirds() {
  await pressButton("Delete Birds");
  await pressButton("Delete");
}

test("a sound can be renamed", async () => {
  const phone = await openSoundLibrary({ state });

  await submitName("Garden");
  await phone.settle();

  expect(getButton("Play Garden")).toBeOnTheScreen();
});

test.each([
  [" ", "Enter a name."],
  ["a".repeat(41), "Use 40 characters or fewer."],
])("the name %j is refused at the field", async (name, message) => {
  const phone = await openSoundLibrary({ state });

  await submitName(name);
  await phone.settle();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("deleting a sound removes its record and its files", async () => {
  const phone = await openSoundLibrary({ state });

  await deleteBirds();
  await phone.settle();

  expect(phone.readStored("sounds")).toEqual([]);
  expect(listSoundFiles(phone)).toEqual([]);
});

test("the confirmation names only the alarms that use the sound", async () => {
  const alarms = [
    buildAlarm({ soundId: "sound-1" }),
    buildAlarm({ id: "alarm-2", hour: 8, label: "", soundId: "sound-1" }),
    buildAlarm({ id: "alarm-3", label: "Nap" }),
  ];
  await openSoundLibrary({ state: { ...state, alarms } });

  await pressButton("Delete Birds");

  expect(
    screen.getByText(
      "Morning run (6:00 AM) and Alarm (8:00 AM) will ring with First Light instead.",
    ),
  ).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the sound", async () => {
  await openSoundLibrary({ state });
  await pressButton("Delete Birds");

  await pressButton("Cancel");

  expect(getButton("Play Birds")).toBeOnTheScreen();
});

test("a deletion whose write fails keeps the files", async () => {
  const phone = await openSoundLibrary({
    state,
    faults: { unwritableKeys: ["sounds"] },
  });

  await deleteBirds();
  await phone.settle();

  expect(listSoundFiles(phone)).toHaveLength(2);
});
