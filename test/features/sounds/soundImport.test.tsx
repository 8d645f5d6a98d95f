import { screen } from "@testing-library/react-native";

import { MAX_IMPORTED_SOUND_COUNT } from "../../../src/models/Sound";
import { buildSound } from "../../support/builders";
import { buildFile } from "../../support/buildFile";
import { getButton, pressButton } from "../../support/controls";
import { importFile, listSoundFiles, openSoundLibrary } from "./support";

test("an imported sound replaces the empty state", async () => {
  const phone = await openSoundLibrary();
  expect(screen.getByText("Wake to your own sound")).toBeOnTheScreen();

  await importFile(phone, buildFile());

  expect(getButton("Play Birds")).toBeOnTheScreen();
  expect(screen.queryByText("Wake to your own sound")).toBeNull();
});

test("an import shows its progress in place of the button", async () => {
  const phone = await openSoundLibrary();
  // The record's write never completes, which holds the import in its last stage.
  phone.faults.pendingCalls = ["keyValueStore.setMany"];

  await importFile(phone, buildFile());

  expect(screen.getByText("Getting it ready to ring…")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import a sound" })).toBeNull();
});

test("cancelling the picker shows no error", async () => {
  const phone = await openSoundLibrary();

  await importFile(phone, null);

  expect(screen.queryByText("Sound not imported")).toBeNull();
});

test.each([
  [{ durationSec: 200 }, /too long: 3 min 20 s/],
  [{ sizeBytes: 11 * 1024 * 1024 }, /too large. Choose one of up to 10 MB/],
  [{ name: "Birds.ogg" }, /isn’t supported/],
  [{ durationSec: null }, /can’t be read as audio/],
])("the rejection of %j names its cause", async (overrides, message) => {
  const phone = await openSoundLibrary();

  await importFile(phone, buildFile(overrides));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a picker failure is reported as an unreadable file", async () => {
  await openSoundLibrary({
    faults: { failingCalls: ["soundFileStore.pickFile"] },
  });

  await pressButton("Import a sound");

  expect(screen.getByText(/can’t be read as audio/)).toBeOnTheScreen();
});

test("the 31st sound is refused before the picker opens", async () => {
  const sounds = Array.from({ length: MAX_IMPORTED_SOUND_COUNT }, (_, index) =>
    buildSound({ id: `sound-${index}` }),
  );
  const phone = await openSoundLibrary({ state: { sounds } });

  await pressButton("Import a sound");

  expect(screen.getByText(/up to 30 sounds of your own/)).toBeOnTheScreen();
  expect(phone.countCalls("soundFileStore.pickFile")).toBe(0);
});

test("a failed write is reported and leaves no stored file", async () => {
  const phone = await openSoundLibrary({
    faults: { unwritableKeys: ["sounds"] },
  });

  await importFile(phone, buildFile());

  expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
  expect(listSoundFiles(phone)).toEqual([]);
});

test("unreadable sounds show the banner instead of the empty state", async () => {
  await openSoundLibrary({ faults: { unreadableKeys: ["sounds"] } });

  expect(screen.getByText("Some saved data can’t be read")).toBeOnTheScreen();
  expect(screen.queryByText("Wake to your own sound")).toBeNull();
});
