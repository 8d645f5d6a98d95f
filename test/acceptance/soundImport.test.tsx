import { screen } from "@testing-library/react-native";

import { importFile, openSoundLibrary } from "../features/sounds/support";
import { buildFile } from "../support/buildFile";
import { loadSoundFixture } from "../support/soundFixtures";

test("check 10: a sound that is too long is rejected", async () => {
  const phone = await openSoundLibrary();

  await importFile(
    phone,
    buildFile(await loadSoundFixture("forty-five-seconds.mp3")),
  );

  expect(
    screen.getByText(
      "This sound is too long: 45 s. Choose one of up to 30 seconds.",
    ),
  ).toBeOnTheScreen();
  expect(phone.readStored("sounds")).toEqual([]);
});
